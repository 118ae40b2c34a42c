import {useWindowDimensions} from 'react-native';

// Between the largest standard size (1.353) and the first accessibility size (1.786).
const MIN_LARGE_FONT_SCALE = 1.5;

/** Returns whether Dynamic Type is at an accessibility size, where text needs a whole line. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
