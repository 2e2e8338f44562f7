import type { TimeSpan } from '@/lib/domain/time/time-span';

import { getDayPart, hasDayPart } from '../day-parts';
import type { SunriseDay, PlaceCalendar } from '../place-calendar';
import { getCoverage, listTouchedDays } from './general-rules';
import type { DecisionReason, Occurrence } from './types';

export interface ExaminedDay {
  day: SunriseDay;
  /** The deciding part of `day`. */
  part: TimeSpan;
  /** The fraction of `part` that the tithi or nakshatra covers. */
  coverage: number;
}

/** These count from another day, so the parts of the chosen day are not evidence. */
const DERIVED_REASONS: DecisionReason[] = [
  'afterHolikaDahan',
  'fridayBeforePurnima',
  'ingressAfterPart',
  'afterSankranti',
];

/** The days between which a rule chose, in time order. */
export function listExaminedDays(
  { basis, decision }: Pick<Occurrence, 'basis' | 'decision'>,
  calendar: PlaceCalendar,
): ExaminedDay[] {
  const dates = new Set(listTouchedDays(basis.span, calendar).map(({ date }) => date));
  if (!DERIVED_REASONS.includes(decision.reason)) dates.add(decision.day.date);
  if (decision.reason === 'noSunrise') dates.add(calendar.getNextDay(decision.day).date);
  return [...dates]
    .sort()
    .map((date) => calendar.getDay(date))
    .filter((day) => hasDayPart(decision.part, day, calendar))
    .map((day) => {
      const part = getDayPart(decision.part, day, calendar);
      return { day, part, coverage: getCoverage(basis.span, part) };
    });
}
