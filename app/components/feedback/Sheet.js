import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetLayer } from '../../context/SheetStackContext';
import { colors, radii, spacing } from '../../design-system/tokens';
import { Heading, IconButton, Row } from '../base';
import { SheetScrollView } from './SheetScrollView';

export const IsInSheetContext = createContext(false);

const TALL_SNAP_POINTS = ['92%'];
// Without an axis, the sheet's drag cancels a horizontal scroll inside it on Android.
const DRAG_THRESHOLD = [-8, 8];

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={...} />}`.
 * It fits and scrolls its content. With `isTall` it has a fixed height and the content scrolls
 * itself, with a BottomSheetFlatList or BottomSheetScrollView.
 *
 * Keep a text input's state in a child of the sheet. The portal delivers props one render late,
 * and a phone then resets the input to its previous text on each keystroke.
 */
export function Sheet({ title, onClose, isTall = false, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isMountedRef = useRef(false);
  const handleBack = useEffectEvent(onClose);

  // The layout cleanup precedes the portal's own, which neither closes a sheet that has not begun
  // to open nor completes when the keyboard hides meanwhile. `dismiss` does both.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal.present();
    return () => {
      isMountedRef.current = false;
      modal.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        isTall ? styles.tall : { paddingBottom: insets.bottom + spacing.gutter },
      ]}
    >
      <Row>
        <Heading variant="heading" flex={1}>
          {title}
        </Heading>
        <IconButton icon={X} label={t('common.close')} variant="filled" onPress={onClose} />
      </Row>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      activeOffsetY={DRAG_THRESHOLD}
      failOffsetX={DRAG_THRESHOLD}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.sm}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // The modal also reports the dismissal that follows an unmount.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      {isTall ? content : <SheetScrollView>{content}</SheetScrollView>}
    </BottomSheetModal>
  );
}

/**
 * VoiceOver ignores only the siblings of a modal view, and the screens are siblings of this one.
 * TalkBack has no modal views, so each layer that a sheet covers hides itself.
 */
function Container({ children }) {
  const { isCovered } = useSheetLayer();
  return (
    <View
      accessibilityViewIsModal
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      {children}
    </View>
  );
}

function Backdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={null}
    />
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  tall: { flex: 1 },
});
