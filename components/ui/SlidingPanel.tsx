import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLayerMotion } from './layer-motion';

/** The part of a `ModalLayer` that slides in and follows a drag. */
export function SlidingPanel({
  style,
  children,
}: PropsWithChildren<{ style: ViewStyle }>): ReactElement {
  const { edge, offset, exitOffset } = useLayerMotion();
  const windowHeight = useWindowDimensions().height;
  const translation = useAnimatedStyle(() => ({
    transform: [edge === 'bottom' ? { translateY: offset.get() } : { translateX: -offset.get() }],
  }));

  function updateExitOffset({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    exitOffset.set(edge === 'bottom' ? windowHeight - layout.y : layout.width);
  }

  return (
    <Animated.View testID="sliding-panel" style={[style, translation]} onLayout={updateExitOffset}>
      {children}
    </Animated.View>
  );
}
