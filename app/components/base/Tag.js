import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones } from '../../design-system/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A status label. `isOnPhoto` gives it a white ground. */
export function Tag({ label, icon, tone = 'neutral', isOnPhoto = false, allowFontScaling, style }) {
  const { foreground, background } = tones[tone];
  const backgroundColor = isOnPhoto ? colors.surface : colors[background];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor }, style]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text
        variant="tag"
        color={foreground}
        allowFontScaling={allowFontScaling}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
