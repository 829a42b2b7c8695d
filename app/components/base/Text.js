import { Text as NativeText } from 'react-native';

import { getMaxFontScale } from '../../design-system/largeText';
import { colors, typography } from '../../design-system/tokens';

/** `variant` names a `typography` token and `color` a `colors` token. */
export function Text({ variant = 'body', color = 'text', align, flex, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { color: colors[color], textAlign: align, flex }, style]}
      {...props}
    />
  );
}

export function Caption(props) {
  return <Text variant="caption" color="secondaryText" {...props} />;
}

export function Heading(props) {
  return <Text variant="title" role="heading" {...props} />;
}
