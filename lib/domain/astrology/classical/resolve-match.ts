import { divideCircle } from '../angles';
import { createLongitudeBoundary } from '../boundaries';
import type { ChartWindow } from '../chart-window';
import { resolveSector } from '../resolve-sector';
import { listPossibleValues, mapUncertain, type Uncertain } from '../uncertainty';
import {
  getMoonTraits,
  KOOTA_IDS,
  scoreKoota,
  sumKootaPoints,
  type KootaId,
  type MatchRole,
  type MoonPair,
  type MoonTraits,
} from './kootas';

/** `min` equals `max` when the birth times leave no doubt. */
export interface PointRange {
  min: number;
  max: number;
}

export interface ResolvedMatch {
  moons: Record<MatchRole, Uncertain<MoonTraits>>;
  /** Every combination of the two Moons that the birth windows allow. */
  pairs: MoonPair[];
  kootas: { id: KootaId; points: PointRange }[];
  /** Taken over `pairs`, so it can be narrower than the sum of the kootas' ranges. */
  total: PointRange;
}

function resolveMoonTraits(chartWindow: ChartWindow): Uncertain<MoonTraits> {
  // Vashya changes at half-signs, and the other traits at signs or nakshatras.
  const boundary = createLongitudeBoundary('moon', [...divideCircle(24), ...divideCircle(27)]);
  return mapUncertain(resolveSector(chartWindow, boundary), ({ middle }) => getMoonTraits(middle));
}

function getPointRange(points: number[]): PointRange {
  return { min: Math.min(...points), max: Math.max(...points) };
}

export function resolveMatch(windows: Record<MatchRole, ChartWindow>): ResolvedMatch {
  const moons = {
    bride: resolveMoonTraits(windows.bride),
    groom: resolveMoonTraits(windows.groom),
  };
  const pairs = listPossibleValues(moons.bride).flatMap((bride) =>
    listPossibleValues(moons.groom).map((groom) => ({ bride, groom })),
  );
  return {
    moons,
    pairs,
    kootas: KOOTA_IDS.map((id) => ({
      id,
      points: getPointRange(pairs.map((pair) => scoreKoota(id, pair))),
    })),
    total: getPointRange(pairs.map(sumKootaPoints)),
  };
}
