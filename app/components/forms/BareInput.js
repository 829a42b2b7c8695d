import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { getMaxFontScale } from '../../design-system/largeText';
import { colors, typography } from '../../design-system/tokens';
import { IsInSheetContext } from '../feedback/Sheet';

/** A text input with no frame. Inside a sheet it keeps the sheet above the keyboard. */
export function BareInput({ variant = 'body', style, ...props }) {
  const NativeInput = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  // A line height shifts the text of a single-line input on iOS.
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeInput
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.brand}
      style={[font, styles.input, props.multiline && { lineHeight }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
});
