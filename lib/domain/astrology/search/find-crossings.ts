import { getSectorIndex, subtractDegrees } from '../angles';
import { type Evaluation, findRoot } from './find-root';
import { ROOT_MARGIN_MS } from './track';

interface AngleSample {
  timestamp: number;
  angle: number;
}

/** `from` and `to` are sector indexes. */
export interface SectorCrossing {
  instant: Date;
  from: number;
  to: number;
}

type AngleFunction = (timestamp: number) => number;

function findCrossingsInStep(
  getAngle: AngleFunction,
  start: AngleSample,
  end: AngleSample,
  edges: readonly number[],
): SectorCrossing[] {
  let sector = getSectorIndex(start.angle, edges);
  const endSector = getSectorIndex(end.angle, edges);
  if (sector === endSector) return [];
  // The two sides of a station: a jump there skips the sectors in between.
  if (end.timestamp - start.timestamp <= 2 * ROOT_MARGIN_MS) {
    const instant = new Date((start.timestamp + end.timestamp) / 2);
    return [{ instant, from: sector, to: endSector }];
  }

  const isForward = subtractDegrees(end.angle, start.angle) > 0;
  const crossings: SectorCrossing[] = [];
  let previous = start;
  let neighbor: AngleSample | undefined;
  while (sector !== endSector) {
    const nextSector = (sector + (isForward ? 1 : edges.length - 1)) % edges.length;
    const edge = edges[isForward ? nextSector : sector];
    const subtractEdge = ({ timestamp, angle }: AngleSample): Evaluation => ({
      timestamp,
      value: subtractDegrees(angle, edge),
    });
    const root = findRoot(
      (timestamp) => subtractDegrees(getAngle(timestamp), edge),
      subtractEdge(previous),
      subtractEdge(end),
      neighbor && subtractEdge(neighbor),
    );
    crossings.push({ instant: new Date(root), from: sector, to: nextSector });
    neighbor = previous;
    previous = { timestamp: root, angle: edge };
    sector = nextSector;
  }
  return crossings;
}

/**
 * Every crossing of `edges` (two or more, ascending), in time order.
 * The angle must be monotonic and move less than 180° between neighbouring `samples`.
 */
export function findCrossings(
  getAngle: AngleFunction,
  samples: readonly AngleSample[],
  edges: readonly number[],
): SectorCrossing[] {
  return samples
    .slice(1)
    .flatMap((end, index) => findCrossingsInStep(getAngle, samples[index], end, edges));
}
