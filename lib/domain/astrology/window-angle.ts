import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { Boundary } from './boundaries';
import { getPlacement, getPointPosition } from './cast-chart';
import type { ChartWindow } from './chart-window';
import { resolveValue } from './uncertainty';
import { getWindowLongitude } from './window-sky';
import type { ChartPoint } from './zodiac-position';

/** An angle that depends on the birth time. */
export interface WindowAngle {
  /** Degrees in [0, 360), for a birth at `timestamp` in Unix milliseconds. */
  getAngle: (timestamp: number) => number;
  /** They cover the window. In each, the angle is continuous and monotonic, and moves under 180°. */
  spans: TimeSpan[];
}

/** Spans in which each of `points` keeps its sign and direction. A polar jump changes the sign. */
export function listMonotonicSpans(
  chartWindow: ChartWindow,
  points: readonly ChartPoint[],
): TimeSpan[] {
  return resolveValue(chartWindow, (chart) =>
    points.map((point) => [
      getPointPosition(chart, point).sign,
      point !== 'ascendant' && getPlacement(chart, point).retrograde,
    ]),
  ).candidates;
}

export function createPointAngle(chartWindow: ChartWindow, point: ChartPoint): WindowAngle {
  return {
    getAngle: (timestamp) => getWindowLongitude(chartWindow, point, timestamp),
    spans: listMonotonicSpans(chartWindow, [point]),
  };
}

export function createBoundaryAngle(chartWindow: ChartWindow, boundary: Boundary): WindowAngle {
  return {
    getAngle: (timestamp) =>
      boundary.getAngle((point) => getWindowLongitude(chartWindow, point, timestamp)),
    spans: listMonotonicSpans(chartWindow, boundary.points),
  };
}
