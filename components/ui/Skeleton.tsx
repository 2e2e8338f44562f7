import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';

import { useReducedMotion } from './use-reduced-motion';

const PULSE_CONFIG = {
  duration: 700,
  useNativeDriver: Platform.OS !== 'web',
  isInteraction: false,
};

export function Skeleton({ height = 160 }: { height?: number }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.3));

  useEffect(() => {
    if (isMotionReduced) return;
    const pulse = Animated.loop(
      Animated.sequence([
        Animated.timing(opacity, { ...PULSE_CONFIG, toValue: 0.8 }),
        Animated.timing(opacity, { ...PULSE_CONFIG, toValue: 0.3 }),
      ]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={{ opacity }}>
      <View className="rounded-card bg-border" style={{ height }} />
    </Animated.View>
  );
}
