import { useWindowDimensions } from 'react-native';

import { useFontScale } from './use-font-scale';

/** The screen width, at a font scale of 1, below which two columns of text break words. */
const MIN_WIDTH_FOR_COLUMNS = 280;

/** True when text is so large for the screen that side-by-side content must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_WIDTH_FOR_COLUMNS;
}
