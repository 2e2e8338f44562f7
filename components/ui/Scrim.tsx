import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePalette } from '@/lib/platform/theme/use-palette';

import { useLayerMotion } from './layer-motion';

/** The backdrop of a `ModalLayer`. It fades as the panel leaves the screen. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const palette = usePalette();
  const { offset, exitOffset } = useLayerMotion();
  const fade = useAnimatedStyle(() => ({
    opacity: Math.max(1 - offset.get() / exitOffset.get(), 0),
  }));
  return (
    <Animated.View
      aria-hidden
      testID="scrim"
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, fade]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}
