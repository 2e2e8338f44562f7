import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/lib/platform/theme/use-palette';

const RING_RADIUS = 45;
/** The share of the ring's circumference that beads cover; the rest is gaps. */
const BEAD_COVERAGE = 0.8;

interface Props {
  beadCount: number;
  filledCount: number;
}

/** Fills its parent with a circle of beads, counted clockwise from the top. */
export function BeadRing({ beadCount, filledCount }: Props): ReactElement {
  const palette = usePalette();
  const stepRadians = (2 * Math.PI) / beadCount;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        {Array.from({ length: beadCount }, (_, index) => (
          <Circle
            key={index}
            cx={RING_RADIUS * Math.sin(index * stepRadians)}
            cy={-RING_RADIUS * Math.cos(index * stepRadians)}
            r={(RING_RADIUS * stepRadians * BEAD_COVERAGE) / 2}
            fill={index < filledCount ? palette.action : palette.fill}
            stroke={index < filledCount ? palette.action : palette.line}
            strokeWidth={0.4}
          />
        ))}
      </Svg>
    </View>
  );
}
