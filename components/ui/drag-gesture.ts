import { Keyboard } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SLIDE_TIMING, type LayerEdge, type LayerMotion } from './layer-motion';

/** Exceeds the platforms' touch slop, so that a text input that scrolls itself responds first. */
const DRAG_SLOP = 12;
/** In points per second. A faster release closes or restores the panel by its direction alone. */
const FLING_VELOCITY = 600;
/** The fraction of `exitOffset` beyond which a slower release closes the panel. */
const CLOSING_FRACTION = 1 / 3;

function createPanTowards(edge: LayerEdge): PanGesture {
  const crossAxisRange: [number, number] = [-DRAG_SLOP, DRAG_SLOP];
  return edge === 'bottom'
    ? Gesture.Pan().activeOffsetY(DRAG_SLOP).failOffsetY(-DRAG_SLOP).failOffsetX(crossAxisRange)
    : Gesture.Pan().activeOffsetX(-DRAG_SLOP).failOffsetX(DRAG_SLOP).failOffsetY(crossAxisRange);
}

/** The pan that drags a layer's panel shut. Each `GestureDetector` needs its own instance. */
export function createDragGesture({
  edge,
  isDragEnabled,
  onExit,
  offset,
  exitOffset,
  hadKeyboardAtDragStart,
  reduceMotion,
}: LayerMotion): PanGesture {
  // Users swipe down to hide the keyboard, and closing the panel would discard their input.
  function hideKeyboard(): void {
    hadKeyboardAtDragStart.set(Keyboard.isVisible());
    Keyboard.dismiss();
  }

  return createPanTowards(edge)
    .enabled(isDragEnabled)
    .onStart(() => {
      'worklet';
      scheduleOnRN(hideKeyboard);
    })
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      const distance = edge === 'bottom' ? translationY : -translationX;
      if (!hadKeyboardAtDragStart.get()) offset.set(Math.max(distance, 0));
    })
    .onEnd(({ velocityX, velocityY }, isReleased) => {
      'worklet';
      const velocity = edge === 'bottom' ? velocityY : -velocityX;
      const isPastThreshold =
        Math.abs(velocity) > FLING_VELOCITY
          ? velocity > 0
          : offset.get() > exitOffset.get() * CLOSING_FRACTION;
      if (!isReleased || !isPastThreshold || hadKeyboardAtDragStart.get()) {
        offset.set(withSpring(0, { reduceMotion }));
        return;
      }
      offset.set(
        withTiming(exitOffset.get(), { ...SLIDE_TIMING, reduceMotion }, (isFinished) => {
          if (isFinished) scheduleOnRN(onExit);
        }),
      );
    });
}
