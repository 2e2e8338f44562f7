import { millisecondsInMinute } from 'date-fns/constants';

import type { Luminaries } from '@/lib/domain/astrology/ephemeris/luminaries';
import { assertInterval } from '@/lib/domain/astrology/input-ranges';
import type { DateRange } from '@/lib/domain/time/calendar-month';
import { getSpanDuration, joinAdjacentSpans, type TimeSpan } from '@/lib/domain/time/time-span';

import { listLunarMonths } from '../lunar-months';
import type { SunriseDay, PlaceCalendar } from '../place-calendar';
import { listDaySegments, type DaySegment } from './day-segments';
import { isRuleMet, type MuhurtaRule } from './rules';

export interface AssessedDay extends SunriseDay {
  segments: DaySegment[];
  /** The spans in which every rule is met. Empty for a rejected day. */
  windows: TimeSpan[];
}

const MIN_WINDOW_MS = 5 * millisecondsInMinute;

export function isAccepted({ windows }: AssessedDay): boolean {
  return windows.length > 0;
}

/** Every day from `from` to `to` (`YYYY-MM-DD`), both included, whether accepted or rejected. */
export function assessDays(
  { from, to }: DateRange,
  rules: MuhurtaRule[],
  calendar: PlaceCalendar,
  luminaries: Luminaries = calendar.luminaries,
): AssessedDay[] {
  assertInterval(new Date(from), new Date(to));
  const span = { from: calendar.getDay(from).from, to: calendar.getDay(to).to };
  const months = listLunarMonths(span, calendar.luminaries);
  const days: AssessedDay[] = [];
  for (let day = calendar.getDay(from); day.date <= to; day = calendar.getNextDay(day)) {
    const segments = listDaySegments(day, months, calendar, luminaries);
    const windows = joinAdjacentSpans(
      segments.filter((segment) => rules.every((rule) => isRuleMet(rule, segment))),
    ).filter((windowSpan) => getSpanDuration(windowSpan) >= MIN_WINDOW_MS);
    days.push({ ...day, segments, windows });
  }
  return days;
}
