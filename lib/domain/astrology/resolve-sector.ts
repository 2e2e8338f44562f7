import type { TimeSpan } from '@/lib/domain/time/time-span';

import { getSectorIndex, normalizeDegrees } from './angles';
import type { Boundary } from './boundaries';
import { getPlacement, getPointPosition } from './cast-chart';
import { type ChartWindow, getInnerBounds } from './chart-window';
import { SiderealSky } from './ephemeris/sidereal-sky';
import { findCrossings } from './search/find-crossings';
import { resolveStepFunction, resolveValue, type Uncertain } from './uncertainty';

/** The arc between two neighbouring edges of a `Boundary`. */
export interface Sector {
  /** The index, in the boundary's `edges`, of the edge at which the arc starts. */
  index: number;
  /** The arc's midpoint in degrees: an argument for a rule that is constant on the arc. */
  middle: number;
}

function locateSector(angle: number, edges: readonly number[]): Sector {
  const index = getSectorIndex(angle, edges);
  const length = normalizeDegrees(edges[(index + 1) % edges.length] - edges[index]);
  return { index, middle: normalizeDegrees(edges[index] + length / 2) };
}

/** Spans in which each of `points` keeps its sign and direction. A polar jump changes the sign. */
function listMonotonicSpans(chartWindow: ChartWindow, { points }: Boundary): TimeSpan[] {
  return resolveValue(chartWindow, (chart) =>
    points.map((point) => [
      getPointPosition(chart, point).sign,
      point !== 'ascendant' && getPlacement(chart, point).retrograde,
    ]),
  ).candidates;
}

/** The sector of `boundary` that holds its angle, across a window. */
export function resolveSector(chartWindow: ChartWindow, boundary: Boundary): Uncertain<Sector> {
  function getAngle(timestamp: number): number {
    if (timestamp === chartWindow.instant.getTime()) {
      return boundary.getAngle((point) => getPointPosition(chartWindow.chart, point).longitude);
    }
    const sky = new SiderealSky(timestamp, chartWindow.options);
    return boundary.getAngle((point) => sky.getPointMotion(point, chartWindow).angle);
  }

  const steps = listMonotonicSpans(chartWindow, boundary).flatMap((span) => {
    const samples = getInnerBounds(span).map((timestamp) => ({
      timestamp,
      angle: getAngle(timestamp),
    }));
    const crossings = findCrossings(getAngle, samples, boundary.edges);
    return [span.from, ...crossings.map(({ instant }) => instant)];
  });
  return resolveStepFunction(chartWindow, steps, (instant) =>
    locateSector(getAngle(instant.getTime()), boundary.edges),
  );
}
