import { parseDateParts, type DateParts } from './date-input';
import type { ParseResult } from './parse-result';

const MIN_YEAR = 1800;
const MAX_YEAR = 2100;

export const FIRST_SELECTABLE_DATE = `${MIN_YEAR}-01-01`;
export const LAST_SELECTABLE_DATE = `${MAX_YEAR}-12-31`;

/** Parses a date within the date bar's range to `YYYY-MM-DD`. */
export function parseSelectableDate(parts: DateParts): ParseResult<string> {
  const result = parseDateParts(parts);
  if ('error' in result) return result;
  if (result.value < FIRST_SELECTABLE_DATE || result.value > LAST_SELECTABLE_DATE) {
    return { error: { code: 'date.outOfRange', values: { min: MIN_YEAR, max: MAX_YEAR } } };
  }
  return result;
}
