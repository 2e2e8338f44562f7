import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, Easing, Platform, type ViewStyle } from 'react-native';

import { useReducedMotion } from './use-reduced-motion';

const START_OFFSETS = { left: { x: -120, y: 0 }, bottom: { x: 0, y: 80 } };
const SLIDE_DURATION_MS = 180;

interface Props extends PropsWithChildren {
  from: keyof typeof START_OFFSETS;
  style: ViewStyle;
}

export function SlideIn({ from, style, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.ValueXY(START_OFFSETS[from]));
  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: { x: 0, y: 0 },
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [offset, isMotionReduced]);
  return (
    <Animated.View style={{ ...style, transform: offset.getTranslateTransform() }}>
      {children}
    </Animated.View>
  );
}
