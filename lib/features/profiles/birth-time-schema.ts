import * as v from 'valibot';

import { MAX_TOLERANCE_MINUTES, MIN_TOLERANCE_MINUTES } from '@/lib/contract/limits';
import { parseWholeNumber } from '@/lib/domain/input/normalize-input';
import type { ParseResult } from '@/lib/domain/input/parse-result';
import { parseTimeInput } from '@/lib/domain/input/time-input';
import { createParserSchema } from '@/lib/features/pickers/input-errors';
import type { Locale } from '@/lib/platform/i18n/locale';

import { UNKNOWN_TIME_FIELDS, type BirthTime } from './birth-time';
import type { BirthTimeInput } from './form-values';

function parseTolerance(text: string): ParseResult<number> {
  const range = { min: MIN_TOLERANCE_MINUTES, max: MAX_TOLERANCE_MINUTES };
  const minutes = parseWholeNumber(text.replace('±', ''));
  if (minutes !== null && minutes >= range.min && minutes <= range.max) return { value: minutes };
  return { error: { code: 'tolerance', values: range } };
}

export function createBirthTimeSchema(locale: Locale): v.GenericSchema<BirthTimeInput, BirthTime> {
  const clock = createParserSchema(parseTimeInput, locale);
  const tolerance = createParserSchema(parseTolerance, locale);
  const hidden = v.pipe(
    v.string(),
    v.transform(() => null),
  );
  return v.pipe(
    v.variant('certainty', [
      v.object({ certainty: v.literal('exact'), clock, tolerance: hidden }),
      v.object({ certainty: v.literal('approximate'), clock, tolerance }),
      v.object({ certainty: v.literal('unknown'), clock: hidden, tolerance: hidden }),
    ]),
    v.transform((time) => {
      if (time.certainty === 'unknown') return UNKNOWN_TIME_FIELDS;
      const [hour, minute, second] = time.clock.split(':');
      return {
        timeCertainty: time.certainty,
        birthTime: `${hour}:${minute}`,
        birthSecond: second ? Number(second) : null,
        timeToleranceMin: time.tolerance,
      };
    }),
  );
}
