import { formatCalendarDate } from '@/lib/platform/i18n/format-date';
import { i18n } from '@/lib/platform/i18n/i18n';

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

export function listMonthOptions(): { value: string; label: string }[] {
  return Array.from({ length: 12 }, (_, index) => ({
    value: String(index + 1),
    label: formatCalendarDate(`2000-${padTwoDigits(index + 1)}-01`, 'month'),
  }));
}

/** Parses a Gregorian date to `YYYY-MM-DD`. The caller checks its own range of years. */
export function parseDateParts(parts: DateParts): ParseResult<string> {
  if ([parts.day, parts.month, parts.year].some((part) => part.trim() === '')) {
    return { error: i18n.t('pickers:date.errors.incomplete') };
  }
  const day = parseWholeNumber(parts.day);
  if (day === null || day < 1 || day > 31) return { error: i18n.t('pickers:date.errors.day') };
  const year = parseWholeNumber(parts.year);
  if (year === null || year < 1000 || year > 9999) {
    return { error: i18n.t('pickers:date.errors.year') };
  }

  const month = Number(parts.month);
  const yearAndMonth = `${year}-${padTwoDigits(month)}`;
  // Day 0 of the next month is the last day of this one.
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (day > dayCount) {
    const monthName = formatCalendarDate(`${yearAndMonth}-01`, 'monthYear');
    return { error: i18n.t('pickers:date.errors.monthLength', { month: monthName, dayCount }) };
  }
  return { value: `${yearAndMonth}-${padTwoDigits(day)}` };
}
