import Slider, { type SliderProps } from '@react-native-community/slider';
import { startTransition, useEffect, useRef, type ComponentClass, type ReactElement } from 'react';
import { createAnimatedComponent, useEvent, type SharedValue } from 'react-native-reanimated';

/** What the native slider emits as its thumb moves, on iOS and on Android. */
const VALUE_EVENT_NAMES = ['onRNCSliderValueChange', 'onChange'];

const AnimatedSlider = createAnimatedComponent(
  Slider as ComponentClass<SliderProps & { onValueEvent?: unknown }>,
);

interface Props extends Omit<SliderProps, 'ref'> {
  value: number;
  /** Receives the value under the thumb. During a drag it runs ahead of `value`. */
  thumbValue: SharedValue<number>;
  onValueChange: (value: number) => void;
}

/** A drag writes `thumbValue` on the UI thread, and calls `onValueChange` in a transition. */
export function SharedValueSlider({
  value,
  thumbValue,
  onValueChange,
  ...props
}: Props): ReactElement {
  const isSlidingRef = useRef(false);
  const handleValueEvent = useEvent<{ value: number }>((event) => {
    'worklet';
    thumbValue.set(event.value);
  }, VALUE_EVENT_NAMES);

  // The native thumb also ignores `value` during a drag, when it lags behind the finger.
  useEffect(() => {
    if (!isSlidingRef.current) thumbValue.set(value);
  }, [thumbValue, value]);

  function handleSlidingStart(): void {
    isSlidingRef.current = true;
  }

  function handleSlidingComplete(finalValue: number): void {
    isSlidingRef.current = false;
    thumbValue.set(finalValue);
    onValueChange(finalValue);
  }

  return (
    <AnimatedSlider
      {...props}
      value={value}
      onValueEvent={handleValueEvent}
      onSlidingStart={handleSlidingStart}
      onValueChange={(draggedValue) => startTransition(() => onValueChange(draggedValue))}
      onSlidingComplete={handleSlidingComplete}
    />
  );
}
