import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useReducedMotion } from '@/components/ui/use-reduced-motion';
import { BREATH_PHASE_SECONDS, type BreathState } from '@/lib/features/guidance/breathing-pace';

const PHASE_END_SCALES = { inhale: 1, exhale: 0.45 };

/** Grows and shrinks with the breath. With reduced motion only the countdown changes. */
export function BreathingCircle({ breath }: { breath: BreathState | null }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(PHASE_END_SCALES.exhale));
  const phase = breath?.phase;

  useEffect(() => {
    if (!phase || isMotionReduced) {
      scale.setValue(PHASE_END_SCALES.exhale);
      return;
    }
    const animation = Animated.timing(scale, {
      toValue: PHASE_END_SCALES[phase],
      duration: BREATH_PHASE_SECONDS[phase] * millisecondsInSecond,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [phase, isMotionReduced, scale]);

  return (
    <View
      aria-hidden
      className="my-2 h-[220px] w-[220px] items-center justify-center rounded-full border border-border bg-accentTint"
    >
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]}>
        <View className="flex-1 rounded-full bg-accent" />
      </Animated.View>
      {breath ? (
        <Text variant="display" className="pt-1 text-onAccent">
          {breath.remainingPhaseSeconds}
        </Text>
      ) : (
        <Icon name="leaf-outline" size={32} color="onAccent" />
      )}
    </View>
  );
}
