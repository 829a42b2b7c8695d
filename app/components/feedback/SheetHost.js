import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { SheetStackProvider, useHasOpenSheet } from '../../context/SheetStackContext';

/** Draws every sheet above `children`, and hides `children` from TalkBack while one is open. */
export function SheetHost({ children }) {
  return (
    <SheetStackProvider>
      <BottomSheetModalProvider>
        <ScreenLayer>{children}</ScreenLayer>
      </BottomSheetModalProvider>
    </SheetStackProvider>
  );
}

function ScreenLayer({ children }) {
  const isCovered = useHasOpenSheet();
  // A flattened view would be created with each sheet, and every screen moved into it.
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
