import { createContext, use, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useReducedMotion } from './use-reduced-motion';

const ENTRY_OFFSETS = { left: 120, bottom: 80 };

export const SLIDE_TIMING = { duration: 180, easing: Easing.out(Easing.cubic) };

/** The side of the screen through which a layer's panel enters and leaves. */
export type LayerEdge = keyof typeof ENTRY_OFFSETS;

interface LayerMotionOptions {
  edge: LayerEdge;
  isDragEnabled: boolean;
  /** Called once a drag has taken the panel off the screen. */
  onExit: () => void;
}

export interface LayerMotion extends LayerMotionOptions {
  /** The panel's distance from its open position towards `edge`, in points. */
  offset: SharedValue<number>;
  /** The offset at which the panel is off the screen. */
  exitOffset: SharedValue<number>;
  hadKeyboardAtDragStart: SharedValue<boolean>;
  reduceMotion: ReduceMotion;
}

export const LayerMotionContext = createContext<LayerMotion | null>(null);

export function useLayerMotion(): LayerMotion {
  const motion = use(LayerMotionContext);
  if (!motion) throw new Error('useLayerMotion must be called inside a ModalLayer');
  return motion;
}

/** Creates the value of `LayerMotionContext`, and slides the panel in. */
export function useLayerMotionState({
  edge,
  isDragEnabled,
  onExit,
}: LayerMotionOptions): LayerMotion {
  const offset = useSharedValue(ENTRY_OFFSETS[edge]);
  const exitOffset = useSharedValue(useWindowDimensions().height);
  const hadKeyboardAtDragStart = useSharedValue(false);
  // Reanimated reads the system's setting only at launch.
  const reduceMotion = useReducedMotion() ? ReduceMotion.Always : ReduceMotion.System;
  const [exitCount, setExitCount] = useState(0);

  // `exitCount` brings the panel back when `onExit` leaves the layer mounted.
  useEffect(() => {
    offset.set(withTiming(0, { ...SLIDE_TIMING, reduceMotion }));
  }, [offset, reduceMotion, exitCount]);

  function handleExit(): void {
    setExitCount((count) => count + 1);
    onExit();
  }

  return {
    edge,
    isDragEnabled,
    onExit: handleExit,
    offset,
    exitOffset,
    hadKeyboardAtDragStart,
    reduceMotion,
  };
}
