import {
  isSupportedDate,
  MAX_SUPPORTED_YEAR,
  MIN_SUPPORTED_YEAR,
} from '@/lib/domain/time/supported-dates';

import { parseDateParts, type DateParts } from './date-input';
import type { ParseResult } from './parse-result';

/** Parses a date within the date bar's range to `YYYY-MM-DD`. */
export function parseSelectableDate(parts: DateParts): ParseResult<string> {
  const result = parseDateParts(parts);
  if ('error' in result || isSupportedDate(result.value)) return result;
  const values = { min: MIN_SUPPORTED_YEAR, max: MAX_SUPPORTED_YEAR };
  return { error: { code: 'date.outOfRange', values } };
}
