import { getSectorIndex, normalizeDegrees } from './angles';
import type { Boundary } from './boundaries';
import { type ChartWindow, getInnerBounds } from './chart-window';
import { findCrossings } from './search/find-crossings';
import { resolveStepFunction, type Uncertain } from './uncertainty';
import { createBoundaryAngle, type WindowAngle } from './window-angle';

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

/** Every instant at which the angle can change sector: its crossings, and the starts of its spans. */
export function findEdgeInstants(
  { getAngle, spans }: WindowAngle,
  edges: readonly number[],
): Date[] {
  return spans.flatMap((span) => {
    const samples = getInnerBounds(span).map((timestamp) => ({
      timestamp,
      angle: getAngle(timestamp),
    }));
    return [span.from, ...findCrossings(getAngle, samples, edges).map(({ instant }) => instant)];
  });
}

/** The instants of `findEdgeInstants` for all of `boundaries`, in no order. */
export function findBoundaryInstants(
  chartWindow: ChartWindow,
  boundaries: readonly Boundary[],
): Date[] {
  return boundaries.flatMap((boundary) =>
    findEdgeInstants(createBoundaryAngle(chartWindow, boundary), boundary.edges),
  );
}

/** The sector between `edges` (two or more, ascending) that holds `angle`, across a window. */
export function resolveAngleSector(
  chartWindow: ChartWindow,
  angle: WindowAngle,
  edges: readonly number[],
): Uncertain<Sector> {
  return resolveStepFunction(chartWindow, findEdgeInstants(angle, edges), (instant) =>
    locateSector(angle.getAngle(instant.getTime()), edges),
  );
}

/** The sector of `boundary` that holds its angle, across a window. */
export function resolveSector(chartWindow: ChartWindow, boundary: Boundary): Uncertain<Sector> {
  return resolveAngleSector(
    chartWindow,
    createBoundaryAngle(chartWindow, boundary),
    boundary.edges,
  );
}
