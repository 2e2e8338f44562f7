import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/lib/platform/theme/use-palette';

const DISC_RADIUS = 28;
const DISC_DIAMETER = DISC_RADIUS * 2;
const TITHIS_PER_MONTH = 30;

/** The lit area: down the bright edge, then back up the elliptical terminator. */
function buildLitPath(tithi: number): string {
  const elongation = ((tithi + 0.5) / TITHIS_PER_MONTH) * 2 * Math.PI;
  const isWaxing = elongation < Math.PI;
  const isCrescent = Math.cos(elongation) > 0;
  const terminatorRadius = Math.abs(Math.cos(elongation)) * DISC_RADIUS;
  const edgeSweep = isWaxing ? 1 : 0;
  const terminatorSweep = isWaxing === isCrescent ? 0 : 1;
  return [
    `M ${DISC_RADIUS} 0`,
    `A ${DISC_RADIUS} ${DISC_RADIUS} 0 0 ${edgeSweep} ${DISC_RADIUS} ${DISC_DIAMETER}`,
    `A ${terminatorRadius} ${DISC_RADIUS} 0 0 ${terminatorSweep} ${DISC_RADIUS} 0`,
  ].join(' ');
}

/** The Moon's phase in the middle of `tithi` (0 to 29). Decorative, for a hero card. */
export function TithiMoon({ tithi }: { tithi: number }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={DISC_DIAMETER} height={DISC_DIAMETER}>
        <Circle
          cx={DISC_RADIUS}
          cy={DISC_RADIUS}
          r={DISC_RADIUS - 0.5}
          fill={palette.onHero}
          fillOpacity={0.08}
          stroke={palette.onHeroAccent}
          strokeOpacity={0.6}
        />
        <Path d={buildLitPath(tithi)} fill={palette.onHeroAccent} />
      </Svg>
    </View>
  );
}
