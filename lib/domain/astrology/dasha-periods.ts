import { millisecondsInDay } from 'date-fns/constants';

import { assertInRange, assertInstant } from './input-ranges';
import { type Body, VIMSHOTTARI_SEQUENCE } from './zodiac';
import { locateInZodiac } from './zodiac-position';

export const DAYS_PER_DASHA_YEAR = 365.25;

const MILLISECONDS_PER_YEAR = DAYS_PER_DASHA_YEAR * millisecondsInDay;
const CYCLE_YEARS = 120;
const MAX_DEPTH = 3;

export interface DashaSpan {
  lord: Body;
  start: Date;
  end: Date;
  /** The next level down; empty at the deepest one. */
  periods: DashaSpan[];
}

/** A 120-year cycle, from the start of the mahadasha that runs at birth. */
export interface DashaCycle {
  firstLordIndex: number;
  /** Unix milliseconds, at or before birth. */
  start: number;
}

export function locateDashaCycle(moonLongitude: number, birth: Date): DashaCycle {
  assertInstant('birth', birth);
  const { longitude, nakshatra } = locateInZodiac(moonLongitude);
  const firstLordIndex = nakshatra % VIMSHOTTARI_SEQUENCE.length;
  const duration = VIMSHOTTARI_SEQUENCE[firstLordIndex].years * MILLISECONDS_PER_YEAR;
  const elapsed = Math.round(((longitude * 27) / 360 - nakshatra) * duration);
  // At a nakshatra's edge, rounding must not move the birth out of its lord's period.
  return { firstLordIndex, start: birth.getTime() - Math.min(Math.max(elapsed, 0), duration - 1) };
}

function dividePeriod(lordIndex: number, start: number, end: number, depth: number): DashaSpan[] {
  if (depth <= 0) return [];
  const getBoundary = (years: number): number =>
    start + Math.round(((end - start) * years) / CYCLE_YEARS);
  let elapsedYears = 0;
  return VIMSHOTTARI_SEQUENCE.map((_, offset) => {
    const index = (lordIndex + offset) % VIMSHOTTARI_SEQUENCE.length;
    const { lord, years } = VIMSHOTTARI_SEQUENCE[index];
    const periodStart = getBoundary(elapsedYears);
    elapsedYears += years;
    const periodEnd = getBoundary(elapsedYears);
    const periods = dividePeriod(index, periodStart, periodEnd, depth - 1);
    return { lord, start: new Date(periodStart), end: new Date(periodEnd), periods };
  });
}

/** Every period of a cycle at its full length, including those before birth. */
export function divideDashaCycle(cycle: DashaCycle, depth: number): DashaSpan[] {
  assertInRange('depth', depth, 1, MAX_DEPTH);
  const end = cycle.start + CYCLE_YEARS * MILLISECONDS_PER_YEAR;
  return dividePeriod(cycle.firstLordIndex, cycle.start, end, depth);
}

function clipToBirth(spans: DashaSpan[], birth: Date): DashaSpan[] {
  return spans
    .filter((span) => span.end > birth)
    .map((span) =>
      span.start < birth
        ? { ...span, start: birth, periods: clipToBirth(span.periods, birth) }
        : span,
    );
}

/**
 * The nine Vimshottari mahadashas from `birth`, for a sidereal `moonLongitude` in degrees.
 * `depth` 2 includes antardashas and 3 pratyantardashas. Periods over before birth are dropped.
 */
export function computeDashaPeriods(moonLongitude: number, birth: Date, depth = 2): DashaSpan[] {
  return clipToBirth(divideDashaCycle(locateDashaCycle(moonLongitude, birth), depth), birth);
}
