import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../design-system/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is what a screen reader says. `variant` is "plain", "filled" or "outlined". */
export function IconButton({ icon, label, variant = 'plain', color, fill, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon icon={icon} size={22} color={color} fill={fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.surfaceVariant },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
});
