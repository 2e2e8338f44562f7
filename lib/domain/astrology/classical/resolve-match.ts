import type { TimeSpan } from '@/lib/domain/time/time-span';

import { divideCircle } from '../angles';
import { createLongitudeBoundary } from '../boundaries';
import type { ChartWindow } from '../chart-window';
import { resolveSector } from '../resolve-sector';
import { listPossibleValues, mapUncertain, type Uncertain } from '../uncertainty';
import { findKootaException, type KootaException } from './koota-exceptions';
import {
  getMoonTraits,
  KOOTA_IDS,
  scoreKoota,
  sumKootaPoints,
  type KootaId,
  type MoonPair,
  type MoonTraits,
} from './kootas';
import {
  addPartnerException,
  listMangalStatuses,
  type MangalException,
  type MangalStatus,
} from './mangal-exceptions';
import type { MatchRole } from './match-roles';
import { countMetPoruthams, isPoruthamMet, PORUTHAM_IDS, type PoruthamId } from './poruthams';

/** For which of the possible birth times a condition holds. */
export type Occurrence = 'always' | 'sometimes' | 'never';

export interface ResolvedException<Id> {
  id: Id;
  isCertain: boolean;
}

export interface ResolvedKoota {
  id: KootaId;
  points: number[];
  exceptions: ResolvedException<KootaException>[];
}

export interface ResolvedMangal {
  occurrence: Occurrence;
  exceptions: ResolvedException<MangalException>[];
}

/** Each list of numbers holds every value that the birth windows allow, in ascending order. */
export interface ResolvedMatch {
  moons: Record<MatchRole, Uncertain<MoonTraits>>;
  /** Every combination of the two Moons that the birth windows allow. */
  pairs: MoonPair[];
  kootas: ResolvedKoota[];
  totals: number[];
  poruthams: { id: PoruthamId; occurrence: Occurrence }[];
  poruthamCounts: number[];
  mangal: Record<MatchRole, ResolvedMangal>;
}

/** The birth times that give `total`. A role's span is null when any of its times does. */
export type TotalSpan = Record<MatchRole, TimeSpan | null> & { total: number };

// Vashya changes at half-signs, and every other trait at an edge of a pada.
const MOON_BOUNDARY = createLongitudeBoundary('moon', [...divideCircle(24), ...divideCircle(108)]);

function resolveMoonTraits(chartWindow: ChartWindow): Uncertain<MoonTraits> {
  return mapUncertain(resolveSector(chartWindow, MOON_BOUNDARY), ({ middle }) =>
    getMoonTraits(middle),
  );
}

function listDistinctNumbers(numbers: number[]): number[] {
  return [...new Set(numbers)].sort((left, right) => left - right);
}

function getOccurrence(results: boolean[]): Occurrence {
  if (!results.includes(true)) return 'never';
  return results.includes(false) ? 'sometimes' : 'always';
}

/** `cases` holds the exceptions of each combination of birth times. */
function mergeExceptions<Id>(cases: Id[][]): ResolvedException<Id>[] {
  return [...new Set(cases.flat())].map((id) => ({
    id,
    isCertain: cases.every((ids) => ids.includes(id)),
  }));
}

function resolveKoota(id: KootaId, pairs: MoonPair[]): ResolvedKoota {
  const exceptions = pairs.map((pair) => findKootaException(id, pair));
  return {
    id,
    points: listDistinctNumbers(pairs.map((pair) => scoreKoota(id, pair))),
    exceptions: mergeExceptions(exceptions.map((exception) => (exception ? [exception] : []))),
  };
}

function compareMangal(statuses: MangalStatus[], partnerStatuses: MangalStatus[]): ResolvedMangal {
  const cases = statuses.flatMap((status) =>
    partnerStatuses.map((partner) => addPartnerException(status, partner)),
  );
  return {
    occurrence: getOccurrence(cases.map(({ isPresent }) => isPresent)),
    exceptions: mergeExceptions(cases.map(({ exceptions }) => exceptions)),
  };
}

export function resolveMatch(windows: Record<MatchRole, ChartWindow>): ResolvedMatch {
  const moons = {
    bride: resolveMoonTraits(windows.bride),
    groom: resolveMoonTraits(windows.groom),
  };
  const pairs = listPossibleValues(moons.bride).flatMap((bride) =>
    listPossibleValues(moons.groom).map((groom) => ({ bride, groom })),
  );
  const brideMangal = listMangalStatuses(windows.bride);
  const groomMangal = listMangalStatuses(windows.groom);
  return {
    moons,
    pairs,
    kootas: KOOTA_IDS.map((id) => resolveKoota(id, pairs)),
    totals: listDistinctNumbers(pairs.map(sumKootaPoints)),
    poruthams: PORUTHAM_IDS.map((id) => ({
      id,
      occurrence: getOccurrence(pairs.map((pair) => isPoruthamMet(id, pair))),
    })),
    poruthamCounts: listDistinctNumbers(pairs.map(countMetPoruthams)),
    mangal: {
      bride: compareMangal(brideMangal, groomMangal),
      groom: compareMangal(groomMangal, brideMangal),
    },
  };
}

/** In order of the bride's birth time, then the groom's. */
export function listTotalSpans({ moons }: ResolvedMatch): TotalSpan[] {
  const totalsByBride = mapUncertain(moons.bride, (bride) =>
    mapUncertain(moons.groom, (groom) => sumKootaPoints({ bride, groom })),
  );
  return totalsByBride.candidates.flatMap(({ value: totalsByGroom, ...brideSpan }) =>
    totalsByGroom.candidates.map(({ value: total, ...groomSpan }) => ({
      total,
      bride: totalsByBride.certain ? null : brideSpan,
      groom: totalsByGroom.certain ? null : groomSpan,
    })),
  );
}
