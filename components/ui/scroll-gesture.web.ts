import { PointerType, type PanGesture } from 'react-native-gesture-handler';

/** A browser yields touches to `drag` by CSS `touch-action`. A mouse is left to select text. */
export function combineWithScrolling(drag: PanGesture): PanGesture {
  return drag.onTouchesDown(({ pointerType }, stateManager) => {
    'worklet';
    if (pointerType === PointerType.MOUSE) stateManager.fail();
  });
}
