import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../design-system/tokens';
import { OfflineBanner } from '../feedback';
import { Header } from './Header';
import { ScreenScrollView } from './ScreenScrollView';
import { StickyFooter } from './StickyFooter';

/**
 * The frame of a screen: safe area, header, offline banner, scrolling content and sticky footer.
 * `header` replaces the default one, which shows `title`. A new `scrollKey` scrolls to the top.
 */
export function Screen({
  title,
  header = <Header title={title} />,
  footer,
  offlineMessage,
  isScrollable = true,
  scrollKey,
  gap = 'lg',
  onRefresh,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <OfflineBanner message={offlineMessage} />
      <View style={styles.body}>
        {isScrollable ? (
          <ScreenScrollView key={scrollKey} gap={gap} onRefresh={onRefresh}>
            {children}
          </ScreenScrollView>
        ) : (
          children
        )}
      </View>
      {Boolean(footer) && <StickyFooter>{footer}</StickyFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
});
