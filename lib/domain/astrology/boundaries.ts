import { divideCircle, normalizeDegrees } from './angles';
import type { Body } from './zodiac';
import type { ChartPoint } from './zodiac-position';

/** An angle derived from sidereal longitudes, and the values of it at which some result changes. */
export interface Boundary<Point extends ChartPoint = ChartPoint> {
  /** The points that `getAngle` reads. */
  points: readonly Point[];
  /** Returns degrees in [0, 360). */
  getAngle: (getLongitude: (point: Point) => number) => number;
  /** Two or more, ascending, in [0, 360). */
  edges: readonly number[];
}

function normalizeEdges(edges: readonly number[]): number[] {
  // 0° and 180° guarantee two sectors; a single edge would have the same sector on both sides.
  const distinctEdges = new Set([0, 180, ...edges.map(normalizeDegrees)]);
  return [...distinctEdges].sort((left, right) => left - right);
}

/** `edges` are sidereal longitudes of `point`, in any order. The signs' edges are added to them. */
export function createLongitudeBoundary(point: ChartPoint, edges: readonly number[]): Boundary {
  return {
    points: [point],
    getAngle: (getLongitude) => getLongitude(point),
    edges: normalizeEdges([...divideCircle(12), ...edges]),
  };
}

/** `orbs` are distances in longitude, on either side of `otherBody`. */
export function createSeparationBoundary(
  body: Body,
  otherBody: Body,
  orbs: readonly number[],
): Boundary {
  return {
    points: [body, otherBody],
    getAngle: (getLongitude) => normalizeDegrees(getLongitude(body) - getLongitude(otherBody)),
    edges: normalizeEdges(orbs.flatMap((orb) => [orb, -orb])),
  };
}
