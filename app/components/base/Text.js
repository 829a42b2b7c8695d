import { Text as NativeText } from 'react-native';

import {
  colors,
  MAX_DISPLAY_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
} from '../../design-system/tokens';

/** `variant` names a `typography` token and `color` a `colors` token. */
export function Text({ variant = 'body', color = 'text', align, flex, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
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
