import { millisecondsInDay } from 'date-fns/constants';

import { type DashaYearId, DEFAULT_DASHA_YEAR } from '../calculation-options';
import type { DashaLord, DashaShare, DashaSystem } from './dasha-system';

const DAYS_PER_DASHA_YEAR: Record<DashaYearId, number> = {
  julian: 365.25,
  savana: 360,
  sidereal: 365.256363,
};

export function getDashaYearDays(dashaYear: DashaYearId = DEFAULT_DASHA_YEAR): number {
  return DAYS_PER_DASHA_YEAR[dashaYear];
}

/** The periods of one chart in one system, before they are given dates. */
export interface DashaCycle<Lord extends DashaLord = DashaLord> {
  system: DashaSystem<Lord>;
  sequence: DashaShare<Lord>[];
  daysPerYear: number;
}

/** Offsets are milliseconds from the start of the cycle's first mahadasha. */
export interface CyclePeriod<Lord extends DashaLord = DashaLord> {
  lord: Lord;
  /** 0 for a mahadasha. */
  level: number;
  startOffset: number;
  endOffset: number;
}

export function sumDashaYears(shares: readonly DashaShare[]): number {
  return shares.reduce((sum, { years }) => sum + years, 0);
}

function convertToMilliseconds(years: number, { daysPerYear }: DashaCycle): number {
  return Math.round(years * daysPerYear * millisecondsInDay);
}

/** Unix milliseconds, at or before `birth`. `moonLongitude` is sidereal, in degrees. */
export function computeCycleStart(cycle: DashaCycle, moonLongitude: number, birth: Date): number {
  const duration = convertToMilliseconds(cycle.sequence[0].years, cycle);
  const elapsed = Math.round((cycle.system.getElapsedFraction?.(moonLongitude) ?? 0) * duration);
  // Clamp `elapsed` to [0, duration): at a nakshatra's edge, rounding can leave that range.
  return birth.getTime() - Math.min(Math.max(elapsed, 0), duration - 1);
}

/** The mahadashas, or the parts of `parent`, including those that end before birth. */
export function listCyclePeriods<Lord extends DashaLord>(
  cycle: DashaCycle<Lord>,
  parent?: CyclePeriod<Lord>,
): CyclePeriod<Lord>[] {
  const shares = parent ? cycle.system.listSubPeriodShares(parent.lord) : cycle.sequence;
  const totalYears = sumDashaYears(shares);
  const level = parent ? parent.level + 1 : 0;
  const start = parent?.startOffset ?? 0;
  const end = parent?.endOffset ?? convertToMilliseconds(totalYears, cycle);
  const getOffset = (years: number): number =>
    start + Math.round(((end - start) * years) / totalYears);

  let elapsedYears = 0;
  return shares.map(({ lord, years }) => {
    const startOffset = getOffset(elapsedYears);
    elapsedYears += years;
    return { lord, level, startOffset, endOffset: getOffset(elapsedYears) };
  });
}
