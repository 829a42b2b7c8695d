import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../design-system/tokens';
import { useIsOffline } from '../../hooks/network';
import { Icon, Row, Text } from '../base';

export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Row role="status" aria-live="polite" gap="sm" justify="center" style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="inverseText" />
      <Text variant="caption" color="inverseText" style={styles.message}>
        {message ?? t('common.noConnection')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexShrink: 1 },
});
