import { secondsInHour } from 'date-fns/constants';

import { MIN_BIRTH_DATE } from '@/lib/contract/records';
import { isCalendarAmbiguous, parseDateParts } from '@/lib/domain/input/date-input';
import type { ParseResult } from '@/lib/domain/input/parse-result';
import { convertToLocal } from '@/lib/domain/time/local-time';

import type { BirthDateInput } from './form-values';

/** No clock on Earth is further ahead than UTC+14. */
const MAX_CURRENT_OFFSET_SECONDS = 14 * secondsInHour;

/** Parses a birth date to a Gregorian `YYYY-MM-DD`. */
export function parseBirthDateInput(input: BirthDateInput): ParseResult<string> {
  const result = parseDateParts(input, isCalendarAmbiguous(input) ? input.calendar : 'gregorian');
  if ('error' in result) return result;
  if (result.value < MIN_BIRTH_DATE) {
    return { error: { code: 'date.tooEarly', date: MIN_BIRTH_DATE } };
  }
  // Needs no place, so it is reported at once. The form's schema then checks the birthplace's zone.
  const latestDate = convertToLocal(new Date(), MAX_CURRENT_OFFSET_SECONDS).slice(0, 10);
  return result.value > latestDate ? { error: { code: 'date.future' } } : result;
}
