import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { FontScalingContext } from './font-scaling-context';

/** The user's text size as a multiple of the default. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return use(FontScalingContext) ? fontScale : 1;
}
