import { padTwoDigits, parseWholeNumber } from './normalize-input';
import type { ParseResult } from './parse-result';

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

/** Parses a Gregorian date to `YYYY-MM-DD`. The caller checks its own range of years. */
export function parseDateParts(parts: DateParts): ParseResult<string> {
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
  // Day 0 of the next month is the last day of this one.
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (day > dayCount) {
    return {
      error: { code: 'date.monthLength', date: `${yearAndMonth}-01`, values: { dayCount } },
    };
  }
  return { value: `${yearAndMonth}-${padTwoDigits(day)}` };
}
