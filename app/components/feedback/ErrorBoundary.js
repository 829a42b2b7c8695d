import Wrench from 'lucide-react-native/icons/wrench';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../design-system/tokens';
import { i18n } from '../../i18n';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.crashReporter.recordError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.screen}>
        <EmptyState
          icon={Wrench}
          title={i18n.t('common.crashTitle')}
          message={i18n.t('common.crashMessage')}
          actionLabel={i18n.t('common.crashAction')}
          onAction={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.gutter, backgroundColor: colors.background },
});
