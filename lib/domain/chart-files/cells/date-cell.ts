import {
  parseDateParts,
  splitDate,
  type Calendar,
  type DateParts,
} from '@/lib/domain/input/date-input';
import { findMonthNumber } from '@/lib/domain/input/month-names';
import { getParsedValue } from '@/lib/domain/input/parse-result';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';

import { ChartFileError } from '../problems';
import type { DateOrder } from '../types';

const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|^\D+वार/;
/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH = '1899-12-30';

/** Numbers up to 2100 are excluded, because they can be a year alone. */
export function isSerialDate(text: string): boolean {
  return /^\d{4,5}$/.test(text) && Number(text) > 2100;
}

function splitDateTokens(text: string): string[] {
  const compactDate = /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (compactDate) return compactDate.slice(1);
  const bareDate = text.replace(WEEKDAY_PATTERN, '').replace(/(\d)(?:st|nd|rd|th)(?: of)?\b/, '$1');
  return bareDate.match(/\d+|[^\d\s.,/-]+/g) ?? [];
}

/** Unvalidated parts. `order` matters only for a numeric date that ends with the year. */
function readDateParts(text: string, order: DateOrder): DateParts | null {
  if (isSerialDate(text)) return splitDate(addCalendarDays(SERIAL_EPOCH, Number(text)));
  const tokens = splitDateTokens(text);
  if (tokens.length !== 3) return null;

  const isYearFirst = /^\d{4}$/.test(tokens[0]);
  const [first, second, year] = isYearFirst ? tokens.reverse() : tokens;
  const isNumeric = /^\d+$/.test(first + second);
  const isMonthFirst = isNumeric ? order === 'monthFirst' && !isYearFirst : /^\D/.test(first);
  const [day, monthText] = isMonthFirst ? [second, first] : [first, second];
  const month = isNumeric ? Number(monthText) : findMonthNumber(monthText);
  return month >= 1 && month <= 12 ? { day, month: String(month), year } : null;
}

function readDate(text: string, order: DateOrder, calendar?: Calendar): string | null {
  const parts = readDateParts(text, order);
  return parts && getParsedValue(parseDateParts(parts, calendar));
}

/** The order that some of `texts` require and none contradicts. */
export function detectDateOrder(texts: string[]): DateOrder | undefined {
  const requiredOrders = new Set<DateOrder>();
  for (const text of texts) {
    const isDayFirstValid = readDateParts(text, 'dayFirst') !== null;
    const isMonthFirstValid = readDateParts(text, 'monthFirst') !== null;
    const order = isDayFirstValid ? 'dayFirst' : 'monthFirst';
    if (isDayFirstValid !== isMonthFirstValid && readDate(text, order)) requiredOrders.add(order);
  }
  return requiredOrders.size === 1 ? [...requiredOrders][0] : undefined;
}

/** Parses normalised text, such as "15 jun 1990", "1990,6,15" or "33039", to a Gregorian date. */
export function parseDateCell(text: string, order?: DateOrder, calendar?: Calendar): string {
  if (text === '') throw new ChartFileError('noDate');
  const dayFirst = readDate(text, 'dayFirst', calendar);
  const monthFirst = readDate(text, 'monthFirst', calendar);
  if (dayFirst && monthFirst && dayFirst !== monthFirst) {
    if (!order) throw new ChartFileError('dateOrder', text);
    return order === 'dayFirst' ? dayFirst : monthFirst;
  }
  const date = dayFirst ?? monthFirst;
  if (date) return date;
  const hasShortYear = splitDateTokens(text).length === 3 && /\d/.test(text) && !/\d{3}/.test(text);
  throw new ChartFileError(hasShortYear ? 'twoDigitYear' : 'date', text);
}
