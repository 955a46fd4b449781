import {useWindowDimensions} from 'react-native';

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

/** Whether the system font scale is too large for two columns of text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
}
