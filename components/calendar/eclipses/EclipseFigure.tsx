import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { Eclipse } from '@/lib/domain/calendar/eclipses';
import { usePalette } from '@/lib/platform/theme/use-palette';

const SIZE = 64;
const DISC_RADIUS = 18;

/** The Moon in front of the Sun, or the Earth's shadow on the Moon. */
const SHADOWS: Record<Eclipse['type'], { cx: number; cy: number; r: number }> = {
  penumbral: { cx: 10, cy: -10, r: 22 },
  partial: { cx: 11, cy: -9, r: DISC_RADIUS },
  annular: { cx: 0, cy: 0, r: DISC_RADIUS - 3 },
  hybrid: { cx: 0, cy: 0, r: DISC_RADIUS - 1.5 },
  total: { cx: 0, cy: 0, r: DISC_RADIUS - 0.5 },
};

/** Decorative. Large text takes its room. */
export function EclipseFigure({
  eclipse: { kind, type },
}: {
  eclipse: Eclipse;
}): ReactElement | null {
  const { heroEnd, onHero, onHeroAccent, action } = usePalette();
  if (useIsLargeText()) return null;
  const isSolar = kind === 'solar';
  const moonColor = type === 'total' ? action : onHero;
  const lunarShadowOpacity = type === 'partial' ? 0.85 : 0.3;
  return (
    <View aria-hidden className="overflow-hidden rounded-card bg-heroEnd">
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {isSolar && <Circle r={DISC_RADIUS + 5} fill={onHeroAccent} fillOpacity={0.16} />}
        <Circle r={DISC_RADIUS} fill={isSolar ? onHeroAccent : moonColor} />
        <Circle {...SHADOWS[type]} fill={heroEnd} fillOpacity={isSolar ? 1 : lunarShadowOpacity} />
      </Svg>
    </View>
  );
}
