import { createLuminaries } from '@/lib/domain/astrology/ephemeris/luminaries';
import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { MonthReckoning } from './customs';
import {
  computeLunarMonth,
  getLunarDate,
  getMonthIndex,
  listRegularIndexes,
  type LunarMonth,
  type NamedLunarDate,
} from './lunar-months';
import { SHRADDHA_RULE, SUNRISE_RULE } from './observances/definitions';
import { findObservanceHour } from './observances/observance-hour';
import { findTithiDay } from './observances/tithi-day';
import type { Occurrence } from './observances/types';
import type { PlaceCalendar } from './place-calendar';
import { findTithiEnd } from './sky-spans';

/** The amanta month and the tithi of an event, which recur every year. */
export interface YearlyTithi extends NamedLunarDate {
  /** The event's own lunation. Null when its year is unknown. */
  lunation: number | null;
}

export interface AnniversaryOccurrence extends Occurrence {
  /** True when the year has both an adhika and a regular month of the event's name. */
  isMonthDoubled: boolean;
}

/** The first anniversary is 12 or 13 lunations after the event, or 11 across a kshaya month. */
const FIRST_ANNIVERSARY_LUNATIONS = { min: 11, max: 13 };
/** Greater than the root finder's error, so that the next lookup is inside the next tithi. */
const BOUNDARY_STEP_MS = 1000;

/** Every tithi that an event in `span` can have, in time order, each with the instant it ends. */
export function listPossibleTithis(span: TimeSpan): { yearlyTithi: YearlyTithi; end: Date }[] {
  const luminaries = createLuminaries();
  const tithis = [];
  let instant = span.from;
  do {
    const { month, tithi } = getLunarDate(instant, luminaries);
    const { index, isAdhika, kshayaIndex, lunation } = month;
    const end = findTithiEnd(lunation, tithi, luminaries);
    tithis.push({ yearlyTithi: { month: { index, isAdhika, kshayaIndex }, tithi, lunation }, end });
    instant = new Date(end.getTime() + BOUNDARY_STEP_MS);
  } while (instant < span.to);
  return tithis;
}

/** `month` (0 to 11) is the month's name in `reckoning`, and `tithi` runs from 1 to 30. */
export function convertToYearlyTithi(date: {
  month: number;
  isAdhika: boolean;
  tithi: number;
  reckoning: MonthReckoning;
}): YearlyTithi {
  const { isAdhika, tithi, reckoning } = date;
  const month = { index: date.month, isAdhika, kshayaIndex: null };
  const isRenamed = getMonthIndex({ month, tithi }, reckoning) !== month.index;
  const index = isRenamed ? (month.index + 11) % 12 : month.index;
  return { month: { ...month, index }, tithi, lunation: null };
}

/**
 * The anniversary that `month` keeps, or null. A shraddha follows aparahna, and the others sunrise.
 * Of a doubled month the regular one keeps it, except for an adhika event and a first shraddha.
 */
export function findAnniversary(
  { month: eventMonth, tithi, lunation }: YearlyTithi,
  { isShraddha }: { isShraddha: boolean },
  month: LunarMonth,
  calendar: PlaceCalendar,
): AnniversaryOccurrence | null {
  const indexes = month.isAdhika ? [month.index] : listRegularIndexes(month);
  const elapsedLunations = lunation === null ? Infinity : month.lunation - lunation;
  if (!indexes.includes(eventMonth.index)) return null;
  if (elapsedLunations < FIRST_ANNIVERSARY_LUNATIONS.min) return null;

  const isMonthDoubled = [month, computeLunarMonth(month.lunation - 1, calendar.luminaries)].some(
    ({ index, isAdhika }) => isAdhika && index === eventMonth.index,
  );
  const prefersAdhika =
    eventMonth.isAdhika || (isShraddha && elapsedLunations <= FIRST_ANNIVERSARY_LUNATIONS.max);
  if (isMonthDoubled && month.isAdhika !== prefersAdhika) return null;

  const rule = isShraddha ? SHRADDHA_RULE : SUNRISE_RULE;
  const { basis, decision } = findTithiDay({ month, tithi }, rule, calendar);
  const hour = isShraddha ? findObservanceHour('aparahna', basis, decision.day, calendar) : null;
  return { basis, decision, hour, isMonthDoubled };
}
