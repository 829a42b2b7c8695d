import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../design-system/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 38;
const HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

/** With `isSelected` (true or false) it is one choice of a group; without, an action. */
export function Chip({ label, icon, isSelected, ...props }) {
  const color = isSelected ? 'selectedText' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant={isSelected ? 'captionStrong' : 'label'} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Scrolls chips from edge to edge of a container that has the screen's gutter. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selectedBorder },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: HIT_SLOP },
});
