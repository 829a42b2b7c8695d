import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../design-system/tokens';
import { Icon, Row, Text } from '../base';
import { BareInput } from './BareInput';

/** A framed text input, for use outside a form or inside a Field. */
export function Input({ icon, suffix, trailing, hasError, onBlur, style, inputStyle, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row gap="sm" style={[getFrameStyle({ isFocused, hasError }), style]}>
      {icon && <Icon icon={icon} color="secondaryText" />}
      <BareInput
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
        {...props}
      />
      {Boolean(suffix) && <Text color="secondaryText">{suffix}</Text>}
      {trailing}
    </Row>
  );
}

export function getFrameStyle({ isFocused, hasError }) {
  return [styles.frame, isFocused && styles.focused, hasError && styles.invalid];
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
  input: { flex: 1, alignSelf: 'stretch' },
  multiline: { minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
