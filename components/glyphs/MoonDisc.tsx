import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette, useResolvedColorScheme } from '@/lib/platform/theme/use-palette';

const RADIUS = 28;
const HALO_RADIUS = 33;
const VIEW_BOX = `${-HALO_RADIUS} ${-HALO_RADIUS} ${HALO_RADIUS * 2} ${HALO_RADIUS * 2}`;

const CRATERS = [
  { cx: -9, cy: -11, r: 7 },
  { cx: 7, cy: -8, r: 4.5 },
  { cx: 16, cy: 2, r: 3.5 },
  { cx: -14, cy: 6, r: 4.5 },
  { cx: 1, cy: 16, r: 2.5 },
];

/** The lit area: down the bright edge, then back up the elliptical terminator. */
function buildLitPath(elongation: number): string {
  const cosine = Math.cos((elongation * Math.PI) / 180);
  const isWaxing = elongation < 180;
  const isCrescent = cosine > 0;
  const edgeSweep = isWaxing ? 1 : 0;
  const terminatorSweep = isWaxing === isCrescent ? 0 : 1;
  return [
    `M 0 ${-RADIUS}`,
    `A ${RADIUS} ${RADIUS} 0 0 ${edgeSweep} 0 ${RADIUS}`,
    `A ${Math.abs(cosine) * RADIUS} ${RADIUS} 0 0 ${terminatorSweep} 0 ${-RADIUS}`,
  ].join(' ');
}

interface Props {
  /** Degrees east of the Sun: 0 at new Moon and 180 at full. */
  elongation: number;
  size: number;
}

/** The Moon's phase with north up. Decorative, in the colours of a hero card. */
export function MoonDisc({ elongation, size }: Props): ReactElement {
  const { onHero, onHeroAccent, heroEnd } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle r={HALO_RADIUS} fill={onHeroAccent} fillOpacity={0.07} />
        <Circle r={RADIUS} fill={onHero} fillOpacity={0.08} />
        <Path d={buildLitPath(elongation)} fill={onHeroAccent} />
        {CRATERS.map((crater) => (
          <Circle key={crater.cx} {...crater} fill={heroEnd} fillOpacity={0.16} />
        ))}
      </Svg>
    </View>
  );
}

/** The same phase at the size of an icon, for a card. Decorative. */
export function SmallMoonDisc({ elongation, size }: Props): ReactElement {
  const { onHeroAccent, heroStart, page, line } = usePalette();
  const unlitColor = useResolvedColorScheme() === 'dark' ? page : heroStart;
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Circle r={RADIUS + 2} fill={unlitColor} stroke={line} strokeWidth={4} />
      <Path d={buildLitPath(elongation)} fill={onHeroAccent} />
    </Svg>
  );
}
