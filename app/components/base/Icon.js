import { memo } from 'react';

import { colors, sizes } from '../../design-system/tokens';

/**
 * `icon` is a Lucide component; `color` and `fill` name `colors` tokens.
 * Memoized, because each path of an icon is a native view.
 */
export const Icon = memo(function Icon({
  icon: LucideIcon,
  size = 20,
  color = 'text',
  fill = 'transparent',
}) {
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
});
