import { addCalendarDays } from '@/lib/domain/time/calendar-date';

import { padTwoDigits, parseWholeNumber } from './normalize-input';
import type { ParseResult } from './parse-result';

export const CALENDARS = ['gregorian', 'julian'] as const;
export type Calendar = (typeof CALENDARS)[number];

/** Greece, the last country with a civil Julian calendar, left it during 1923. */
const FIRST_GREGORIAN_ONLY_YEAR = 1924;

/** `day` and `year` are as typed. `month` is "1" to "12", or empty before one is chosen. */
export interface DateParts {
  day: string;
  month: string;
  year: string;
}

export const EMPTY_DATE_PARTS: DateParts = { day: '', month: '', year: '' };

/** Splits a `YYYY-MM-DD` date. */
export function splitDate(date: string): DateParts {
  const [year, month, day] = date.split('-').map((part) => String(Number(part)));
  return { day, month, year };
}

/** True for a four-digit year in which a record can be dated in the Julian calendar (Old Style). */
export function isCalendarAmbiguous(parts: DateParts): boolean {
  const year = parseWholeNumber(parts.year);
  return year !== null && year >= 1000 && year < FIRST_GREGORIAN_ONLY_YEAR;
}

function countMonthDays(year: number, month: number, calendar: Calendar): number {
  if (calendar === 'julian' && month === 2 && year % 4 === 0) return 29;
  // Day 0 of the next month is the last day of this one.
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** How far a Julian month lags the Gregorian one: 12 days until February 1900, then 13. */
function countJulianLagDays(year: number, month: number): number {
  const century = Math.floor((month > 2 ? year : year - 1) / 100);
  return century - Math.floor(century / 4) - 2;
}

/** Parses a date of `calendar` to a Gregorian `YYYY-MM-DD`. The caller checks its range of years. */
export function parseDateParts(
  parts: DateParts,
  calendar: Calendar = 'gregorian',
): ParseResult<string> {
  if ([parts.day, parts.month, parts.year].some((part) => part.trim() === '')) {
    return { error: { code: 'date.incomplete' } };
  }
  const day = parseWholeNumber(parts.day);
  if (day === null || day < 1 || day > 31) return { error: { code: 'date.day' } };
  const year = parseWholeNumber(parts.year);
  if (year === null || year < 1000 || year > 9999) {
    return { error: { code: 'date.year' } };
  }

  const month = Number(parts.month);
  const yearAndMonth = `${year}-${padTwoDigits(month)}`;
  const dayCount = countMonthDays(year, month, calendar);
  if (day > dayCount) {
    return {
      error: { code: 'date.monthLength', date: `${yearAndMonth}-01`, values: { dayCount } },
    };
  }
  const lagDays = calendar === 'julian' ? countJulianLagDays(year, month) : 0;
  return { value: addCalendarDays(`${yearAndMonth}-01`, day - 1 + lagDays) };
}
