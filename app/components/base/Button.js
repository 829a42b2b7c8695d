import { use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../design-system/tokens';
import { IsSizedByLabelContext } from './ButtonRow';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'inverseText',
  secondary: 'text',
  outlined: 'text',
  danger: 'inverseText',
  link: 'link',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  flex,
  style,
  ...props
}) {
  const isSizedByLabel = use(IsSizedByLabelContext);
  const isLink = variant === 'link';
  const labelColor = isDisabled ? 'secondaryText' : LABEL_COLORS[variant];
  return (
    <Touchable
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && !isLink && styles.disabled,
        isSizedByLabel ? styles.sizedByLabel : { flex },
        style,
      ]}
      {...props}
    >
      {variant === 'primary' && !isDisabled && (
        <Gradient variant="button" style={StyleSheet.absoluteFill} />
      )}
      <Row gap="sm" justify="center" style={isLoading && styles.hidden}>
        {icon && <Icon icon={icon} size={isLink && isCompact ? 16 : 18} color={labelColor} />}
        <Text
          variant={isLink && isCompact ? 'captionStrong' : 'bodyStrong'}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  sizedByLabel: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.surfaceVariant },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  danger: { backgroundColor: colors.error },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  disabled: { backgroundColor: colors.border, borderWidth: 0 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
