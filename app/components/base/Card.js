import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { Touchable } from './Touchable';

/** A bordered white card. With `onPress` it is a button, and must then hold no other button. */
export function Card({ gap = 'md', isSelected = false, onPress, style, ...props }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, { gap: spacing[gap] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.selectedBorder },
});
