import { millisecondsInDay, secondsInHour } from 'date-fns/constants';

import type { OffsetKind } from './types';

/** A span with one offset. `start` (inclusive) and `end` are epoch milliseconds, or infinite. */
export interface ZonePeriod {
  start: number;
  end: number;
  seconds: number;
  abbreviation: string;
}

const INDIAN_STANDARD_TIME_START = Date.UTC(1906, 0, 1);
const SECOND_WORLD_WAR = { start: Date.UTC(1939, 8, 1), end: Date.UTC(1945, 11, 31) };
const MAX_SEASON_MILLISECONDS = 300 * millisecondsInDay;
const MAX_ADVANCE_SECONDS = 2 * secondsInHour;
/** With double summer time, the nearest standard time is up to three periods away. */
const NEIGHBOR_COUNT = 3;

/** North American war and peace time, such as EWT and EPT. */
const WAR_TIME_PATTERN = /^[A-Z][WP]T$/;
const SOUTH_ASIAN_WAR_TIME = '+0630';
const DAYLIGHT_SAVING_PATTERN = /DT$|^[CEW]EST$|^MSD$/;
const STANDARD_TIME_PATTERN = /^[CEMP]ST$|^[CEW]ET$|^MSK$/;

/** True if the clocks were put forward and then back to the offset that they had before. */
function isTemporaryAdvance(periods: ZonePeriod[], index: number): boolean {
  const isBehind = (neighbor: ZonePeriod): boolean => {
    const advance = periods[index].seconds - neighbor.seconds;
    return neighbor.abbreviation !== 'LMT' && advance > 0 && advance <= MAX_ADVANCE_SECONDS;
  };
  const earlier = periods.slice(Math.max(0, index - NEIGHBOR_COUNT), index).filter(isBehind);
  const next = periods.slice(index + 1, index + 1 + NEIGHBOR_COUNT).find(isBehind);
  return next !== undefined && next.seconds === earlier.at(-1)?.seconds;
}

/**
 * The zone data has no daylight-saving flag, so the kind is inferred from the abbreviation and the
 * neighbouring periods. Only `localMeanTime` affects an offset; the other kinds are labels.
 */
export function classifyPeriod(zoneId: string, periods: ZonePeriod[], index: number): OffsetKind {
  const { start, end, seconds, abbreviation } = periods[index];
  // Before 1906 the data for India holds railway time, which towns did not keep.
  const isRailwayTime = zoneId === 'Asia/Kolkata' && end <= INDIAN_STANDARD_TIME_START;
  if (abbreviation === 'LMT' || isRailwayTime) return 'localMeanTime';
  if (WAR_TIME_PATTERN.test(abbreviation)) return 'warTime';
  if (STANDARD_TIME_PATTERN.test(abbreviation)) return 'standard';

  if (isTemporaryAdvance(periods, index)) {
    const isSeasonal = end - start <= MAX_SEASON_MILLISECONDS;
    const isDuringWar = start >= SECOND_WORLD_WAR.start && end <= SECOND_WORLD_WAR.end;
    if (isDuringWar && (!isSeasonal || abbreviation === SOUTH_ASIAN_WAR_TIME)) return 'warTime';
    if (isSeasonal) return 'daylightSaving';
  }
  if (DAYLIGHT_SAVING_PATTERN.test(abbreviation)) return 'daylightSaving';
  return seconds % 60 === 0 ? 'standard' : 'legalMeanTime';
}
