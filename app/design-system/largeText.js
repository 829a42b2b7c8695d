import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.1;

/** Whether the phone enlarges text enough that a layout in columns needs more room. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
