import { colors, sizes } from '../../design-system/tokens';

/** `icon` is a Lucide component; `color` and `fill` name `colors` tokens. */
export function Icon({ icon: LucideIcon, size = 20, color = 'text', fill = 'transparent' }) {
  return (
    <LucideIcon
      aria-hidden
      size={size}
      color={colors[color]}
      fill={colors[fill]}
      strokeWidth={sizes.iconStroke}
      style={{ flexShrink: 0 }}
    />
  );
}
