import Slider from '@react-native-community/slider';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useSharedValue } from 'react-native-reanimated';

import { MinuteCursor } from '@/components/explorer/MinuteCursor';
import { SharedValueSlider } from '@/components/explorer/SharedValueSlider';

const TWO_HOUR_WINDOW = {
  from: new Date('2000-01-01T05:00Z'),
  instant: new Date('2000-01-01T06:00Z'),
  to: new Date('2000-01-01T07:00Z'),
};
const LAST_MINUTE = 120;
/** Two points a minute. */
const TRACK_WIDTH = 240;

const handleChange = jest.fn();

function Scrubber({ minute }) {
  const thumbMinute = useSharedValue(minute);
  return (
    <>
      <SharedValueSlider
        value={minute}
        maximumValue={LAST_MINUTE}
        thumbValue={thumbMinute}
        onValueChange={handleChange}
      />
      <MinuteCursor
        chartWindow={TWO_HOUR_WINDOW}
        lastMinute={LAST_MINUTE}
        thumbMinute={thumbMinute}
      />
    </>
  );
}

/** An event as React receives it, on the JavaScript thread. */
function fireSliderEvent(eventName, value) {
  fireEvent(screen.UNSAFE_getByType('RNCSlider'), eventName, { nativeEvent: { value } });
}

/** Under Jest, Reanimated passes a worklet's listeners as props, by their event names. */
function fireWorkletEvent(eventName, value) {
  screen.UNSAFE_getByType(Slider).props[eventName]({ nativeEvent: { value } });
}

function expectCursorOffset(translateX) {
  act(() => jest.advanceTimersByTime(100));
  expect(screen.getByTestId('minute-cursor')).toHaveAnimatedStyle({ transform: [{ translateX }] });
}

beforeEach(() => {
  jest.useFakeTimers();
  handleChange.mockClear();
  render(<Scrubber minute={60} />);
  fireEvent(screen.getByTestId('minute-cursor'), 'layout', {
    nativeEvent: { layout: { width: TRACK_WIDTH } },
  });
});

test('the cursor follows the value', () => {
  expectCursorOffset(120);
  screen.rerender(<Scrubber minute={30} />);
  expectCursorOffset(60);
});

// The names are those in the slider's RNCSliderComponentView.mm and ReactSliderEvent.java.
test.each(['onRNCSliderValueChange', 'onChange'])(
  'the native event %s moves the cursor without React',
  (eventName) => {
    fireWorkletEvent(eventName, 90);
    expectCursorOffset(180);
    expect(handleChange).not.toHaveBeenCalled();
  },
);

test('a value that lags behind a drag does not pull the cursor back', () => {
  fireSliderEvent('onRNCSliderSlidingStart', 60);
  fireWorkletEvent('onChange', 90);
  screen.rerender(<Scrubber minute={75} />);
  expectCursorOffset(180);
});

test('releasing the thumb reports its final value', () => {
  fireSliderEvent('onRNCSliderSlidingComplete', 90);
  expect(handleChange).toHaveBeenLastCalledWith(90);
});

test('releasing the thumb moves the cursor even if the worklet received no event', () => {
  fireSliderEvent('onRNCSliderSlidingStart', 60);
  fireSliderEvent('onRNCSliderSlidingComplete', 90);
  expectCursorOffset(180);
});

test('the cursor follows the value again after a drag', () => {
  fireSliderEvent('onRNCSliderSlidingStart', 60);
  fireSliderEvent('onRNCSliderSlidingComplete', 90);
  screen.rerender(<Scrubber minute={0} />);
  expectCursorOffset(0);
});
