import { secondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { MAX_TOLERANCE_MINUTES, MIN_TOLERANCE_MINUTES } from '@/lib/contract/limits';
import { MIN_BIRTH_DATE, type BirthProfile } from '@/lib/contract/records';
import { parseDateParts, type DateParts } from '@/lib/domain/input/date-input';
import { parseWholeNumber } from '@/lib/domain/input/normalize-input';
import { parseOffsetInput } from '@/lib/domain/input/offset-input';
import type { ParseResult } from '@/lib/domain/input/parse-result';
import { parseTimeInput } from '@/lib/domain/input/time-input';
import { convertToLocal, getBirthLocalTime } from '@/lib/domain/time/local-time';
import type { BorderZone, OffsetChoices, UtcOffset } from '@/lib/domain/zones';
import { createParserSchema } from '@/lib/features/pickers/input-errors';
import { createPlaceSchema } from '@/lib/features/pickers/place-schema';
import type { Zones } from '@/lib/features/pickers/use-zones';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { BirthTime } from './birth-time';
import type { BirthFormValues, BirthTimeInput } from './form-values';

/** No clock on Earth is further ahead than UTC+14. */
const MAX_CURRENT_OFFSET_SECONDS = 14 * secondsInHour;

export type BirthInput = Pick<BirthFormValues, 'date' | 'time' | 'place' | 'offset'>;

/** A birth whose fields are each valid, with the questions that they raise together. */
export interface ParsedBirth {
  fields: Omit<BirthProfile, 'id' | 'name' | 'utcOffsetMin' | 'createdAt' | 'updatedAt'>;
  /** The zones to choose from near a border, or an empty list. */
  borderZones: BorderZone[];
  needsZoneChoice: boolean;
  offsetChoices: OffsetChoices;
  /** Null while `offsetChoices` is ambiguous and the user has not chosen. */
  offset: UtcOffset | null;
}

function parseDateInRange(parts: DateParts): ParseResult<string> {
  const result = parseDateParts(parts);
  if ('error' in result) return result;
  if (result.value < MIN_BIRTH_DATE) {
    return { error: { code: 'date.tooEarly', date: MIN_BIRTH_DATE } };
  }
  // Needs no place, so it is reported at once. The form's schema then checks the birthplace's zone.
  const latestDate = convertToLocal(new Date(), MAX_CURRENT_OFFSET_SECONDS).slice(0, 10);
  return result.value > latestDate ? { error: { code: 'date.future' } } : result;
}

function parseTolerance(text: string): ParseResult<number> {
  const range = { min: MIN_TOLERANCE_MINUTES, max: MAX_TOLERANCE_MINUTES };
  const minutes = parseWholeNumber(text.replace('±', ''));
  if (minutes !== null && minutes >= range.min && minutes <= range.max) return { value: minutes };
  return { error: { code: 'tolerance', values: range } };
}

function createBirthTimeSchema(locale: Locale): z.ZodType<BirthTime, BirthTimeInput> {
  const clockSchema = createParserSchema(parseTimeInput, locale);
  const toleranceSchema = createParserSchema(parseTolerance, locale);
  const hiddenSchema = z.string().transform(() => null);
  return z
    .discriminatedUnion('certainty', [
      z.object({ certainty: z.literal('exact'), clock: clockSchema, tolerance: hiddenSchema }),
      z.object({
        certainty: z.literal('approximate'),
        clock: clockSchema,
        tolerance: toleranceSchema,
      }),
      z.object({ certainty: z.literal('unknown'), clock: hiddenSchema, tolerance: hiddenSchema }),
    ])
    .transform(({ certainty, clock, tolerance }) => ({
      timeCertainty: certainty,
      birthTime: clock,
      timeToleranceMin: tolerance,
    }));
}

export function createBirthSchema(
  zones: Zones,
  locale: Locale,
): z.ZodType<ParsedBirth, BirthInput> {
  return z
    .object({
      date: createParserSchema(parseDateInRange, locale),
      time: createBirthTimeSchema(locale),
      place: createPlaceSchema(zones, locale),
      offset: createParserSchema(parseOffsetInput, locale),
    })
    .transform(({ date, time, place: { zoneSource, ...place }, offset: offsetOverrideSec }) => {
      const { latitude, longitude, timeZoneId: zone } = place;
      const localTime = {
        local: getBirthLocalTime(date, time.birthTime),
        zone,
        latitude,
        longitude,
      };
      const isOffsetAutomatic = zoneSource === 'automatic' && offsetOverrideSec === null;
      const borderZones =
        isOffsetAutomatic || zoneSource === 'border' ? zones.listBorderZones(localTime) : [];
      const offsetChoices = zones.listOffsetChoices(localTime);
      return {
        fields: { birthDate: date, ...time, ...place, offsetOverrideSec },
        borderZones,
        needsZoneChoice: isOffsetAutomatic && borderZones.length > 0,
        offsetChoices,
        offset: zones.selectOffset(offsetChoices.offsets, offsetOverrideSec),
      };
    });
}
