import clamp from 'lodash/clamp';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE, spacing } from '../../design-system/tokens';
import { useRefreshControl } from '../../hooks/refreshControl';
import { ScrollToViewContext, useScrollToView } from '../../hooks/scrollToView';

// Keeps a focused input and its error clear of the sticky footer, at a font scale of 1.
const KEYBOARD_CLEARANCE = 120;

export function ScreenScrollView({ gap, onRefresh, children }) {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_CLEARANCE * clamp(fontScale, 1, MAX_FONT_SCALE)}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { gap: spacing[gap], paddingBottom: insets.bottom + spacing.xl }]}
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
