import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Whether the phone's text size is too large for texts to share a line. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
