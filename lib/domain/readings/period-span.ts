import { UTCDateMini } from '@date-fns/utc/date/mini';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import type { LocalClock } from '@/lib/domain/time/local-clock';
import { isSupportedDate } from '@/lib/domain/time/supported-dates';
import type { TimeSpan } from '@/lib/domain/time/time-span';

export const READING_PERIODS = ['day', 'week', 'month'] as const;
export type ReadingPeriod = (typeof READING_PERIODS)[number];

/** Dates are `YYYY-MM-DD`, and both belong to the period. */
export interface PeriodDates {
  firstDate: string;
  lastDate: string;
  /** `firstDate`, or `YYYY-MM` for a month. */
  dateKey: string;
}

/** From local midnight on `firstDate` to local midnight after `lastDate`. */
export interface PeriodSpan extends PeriodDates, TimeSpan {}

const DATE_PATTERN = 'yyyy-MM-dd';

const PERIOD_RULES = {
  day: { getStart: startOfDay, getEnd: endOfDay, keyPattern: DATE_PATTERN },
  week: { getStart: startOfISOWeek, getEnd: endOfISOWeek, keyPattern: DATE_PATTERN },
  month: { getStart: startOfMonth, getEnd: endOfMonth, keyPattern: 'yyyy-MM' },
};

/** The day, Monday-based week or month that contains `date`. */
export function getPeriodDates(period: ReadingPeriod, date: string): PeriodDates {
  const { getStart, getEnd, keyPattern } = PERIOD_RULES[period];
  const start: Date = getStart(new UTCDateMini(date));
  return {
    firstDate: lightFormat(start, DATE_PATTERN),
    lastDate: lightFormat(getEnd(start), DATE_PATTERN),
    dateKey: lightFormat(start, keyPattern),
  };
}

export function isSamePeriod(period: ReadingPeriod, date: string, otherDate: string): boolean {
  return getPeriodDates(period, date).dateKey === getPeriodDates(period, otherDate).dateKey;
}

export function getPeriodSpan(period: ReadingPeriod, date: string, clock: LocalClock): PeriodSpan {
  const dates = getPeriodDates(period, date);
  return {
    ...dates,
    from: clock.convertToInstant(`${dates.firstDate}T00:00`),
    to: clock.convertToInstant(`${addCalendarDays(dates.lastDate, 1)}T00:00`),
  };
}

/** A date in the period before or after that of `date`, or null outside the supported range. */
export function getAdjacentDate(
  { period, date }: { period: ReadingPeriod; date: string },
  direction: 'previous' | 'next',
): string | null {
  const { firstDate, lastDate } = getPeriodDates(period, date);
  const adjacentDate =
    direction === 'previous' ? addCalendarDays(firstDate, -1) : addCalendarDays(lastDate, 1);
  return isSupportedDate(adjacentDate) ? adjacentDate : null;
}
