import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { ScrollToViewContext, useScrollToView } from '../../hooks/scrollToView';

/** Scrolls a sheet's content to its first invalid field, and to the focused input. */
export function SheetScrollView({ children }) {
  const { scrollViewRef, contentRef, scrollToView } = useScrollToView();

  // The keyboard shortens a long sheet, and iOS does not keep the focused input visible.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) scrollToView(input);
    });
    return () => subscription.remove();
  }, [scrollToView]);

  return (
    <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </BottomSheetScrollView>
  );
}
