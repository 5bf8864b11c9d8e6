import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Returns true when the system font scale calls for stacking what normally sits side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
