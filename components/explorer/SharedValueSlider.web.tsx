import Slider from '@react-native-community/slider';
import { useLayoutEffect, type ReactElement } from 'react';

import type { SharedValueSliderProps } from './SharedValueSlider';

/** A browser has no UI thread, so `thumbValue` follows `value`. */
export function SharedValueSlider({
  value,
  thumbValue,
  ...props
}: SharedValueSliderProps): ReactElement {
  useLayoutEffect(() => thumbValue.set(value), [thumbValue, value]);
  return <Slider {...props} value={value} />;
}
