import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '../../theme';

/** Whether the system's text size is so large that text needs a line's full width. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.compact;
}
