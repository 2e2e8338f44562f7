import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

/** Makes the native scrolling wait until `drag` has failed, so that only one of them moves. */
export function combineWithScrolling(drag: PanGesture): ComposedGesture {
  return Gesture.Exclusive(drag, Gesture.Native().shouldCancelWhenOutside(false));
}
