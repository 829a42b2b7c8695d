import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../design-system/tokens';

/** `gap` names a `spacing` token. */
export function Column({ gap, align, justify, flex, style, ...props }) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify, flex }, style]}
      {...props}
    />
  );
}

export function Row({ gap = 'md', align = 'center', wrap = false, style, ...props }) {
  return (
    <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});
