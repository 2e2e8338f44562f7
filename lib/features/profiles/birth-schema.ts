import * as v from 'valibot';

import type { BirthProfile } from '@/lib/contract/records';
import { parseOffsetInput } from '@/lib/domain/input/offset-input';
import { getBirthLocalTime } from '@/lib/domain/time/local-time';
import { createParserSchema } from '@/lib/features/pickers/input-errors';
import { createPlaceSchema } from '@/lib/features/pickers/place-schema';
import type { Zones } from '@/lib/features/pickers/use-zones';
import type { Locale } from '@/lib/platform/i18n/locale';

import { parseBirthDateInput } from './birth-date-input';
import { createBirthTimeSchema } from './birth-time-schema';
import type { BirthFormValues } from './form-values';
import { decideOffset, type OffsetDecision } from './offset-decision';

export type BirthInput = Pick<BirthFormValues, 'date' | 'time' | 'place' | 'offset'>;

/** A birth whose fields are each valid, with the questions that they raise together. */
export interface ParsedBirth extends Omit<OffsetDecision, keyof BirthProfile> {
  fields: Omit<BirthProfile, 'id' | 'name' | 'utcOffsetMin' | 'createdAt' | 'updatedAt'>;
}

export function createBirthSchema(
  zones: Zones,
  locale: Locale,
): v.GenericSchema<BirthInput, ParsedBirth> {
  return v.pipe(
    v.object({
      date: createParserSchema(parseBirthDateInput, locale),
      time: createBirthTimeSchema(locale),
      place: createPlaceSchema(zones, locale),
      offset: v.object({
        text: createParserSchema(parseOffsetInput, locale),
        isUnsure: v.boolean(),
        answeredOffsets: v.nullable(v.array(v.number())),
      }),
    }),
    v.transform(({ date, time, place: { zoneSource, ...place }, offset }) => {
      const { latitude, longitude, timeZoneId: zone } = place;
      const local = getBirthLocalTime(date, time.birthTime);
      const { offsetOverrideSec, possibleOffsetsSec, ...questions } = decideOffset(
        { local, zone, latitude, longitude },
        zoneSource,
        { ...offset, seconds: offset.text },
        zones,
      );
      const fields = { birthDate: date, ...time, ...place, offsetOverrideSec, possibleOffsetsSec };
      return { fields, ...questions };
    }),
  );
}
