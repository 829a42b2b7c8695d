import { useWindowDimensions } from 'react-native';

import { MAX_DISPLAY_FONT_SCALE, MAX_FONT_SCALE } from './tokens';

const LARGE_FONT_SCALE = 1.1;

/** Whether the phone enlarges text enough that a layout in columns needs more room. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/** `variant` names a `typography` token. */
export function getMaxFontScale(variant) {
  return variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE;
}
