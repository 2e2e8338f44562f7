import { z } from 'zod';

import { anniversarySchema, MAX_NAME_LENGTH, type Anniversary } from '@/lib/contract/records';
import { MONTH_RECKONINGS, type MonthReckoning } from '@/lib/domain/calendar/customs';
import { TITHIS_PER_PAKSHA } from '@/lib/domain/calendar/sky-spans';
import { EMPTY_DATE_PARTS, splitDate, type DateParts } from '@/lib/domain/input/date-input';
import { normalizeLabelText } from '@/lib/domain/input/normalize-input';
import type { ParseResult } from '@/lib/domain/input/parse-result';
import { parseSelectableDate } from '@/lib/domain/input/selectable-date';
import { parseTimeInput } from '@/lib/domain/input/time-input';
import { listZoneChoices } from '@/lib/features/panchanga/place-form';
import { createParserSchema } from '@/lib/features/pickers/input-errors';
import {
  createPlaceInput,
  EMPTY_PLACE_INPUT,
  type PlaceInput,
} from '@/lib/features/pickers/place-input';
import { createPlaceSchema } from '@/lib/features/pickers/place-schema';
import type { Zones } from '@/lib/features/pickers/use-zones';
import type { Locale } from '@/lib/platform/i18n/locale';

import { getNumberInPaksha, getPaksha } from '../lunar-date-text';

export const PAKSHA_OFFSETS = { waxing: 0, waning: TITHIS_PER_PAKSHA };

/** Holds the fields of both kinds, so that switching `kind` loses no input. */
export interface OriginValues {
  kind: Anniversary['origin']['kind'];
  date: DateParts;
  time: string;
  place: PlaceInput;
  reckoning: MonthReckoning;
  month: number | null;
  isAdhika: boolean;
  paksha: keyof typeof PAKSHA_OFFSETS | null;
  /** 1 to 15. */
  tithiInPaksha: number | null;
}

export type AnniversaryFields = Pick<Anniversary, 'name' | 'occasion' | 'origin'>;
export type AnniversaryValues = Omit<AnniversaryFields, 'origin'> & { origin: OriginValues };

function convertToOriginValues(origin: Anniversary['origin']): Partial<OriginValues> {
  if (origin.kind === 'civil') {
    const { kind, date, time, place } = origin;
    return { kind, date: splitDate(date), time: time ?? '', place: createPlaceInput(place) };
  }
  const { tithi, ...fields } = origin;
  return { ...fields, paksha: getPaksha(tithi), tithiInPaksha: getNumberInPaksha(tithi) };
}

export function createAnniversaryValues(
  anniversary: Anniversary | null,
  reckoning: MonthReckoning,
): AnniversaryValues {
  return {
    name: anniversary?.name ?? '',
    occasion: anniversary?.occasion ?? 'shraddha',
    origin: {
      kind: 'civil',
      date: EMPTY_DATE_PARTS,
      time: '',
      place: EMPTY_PLACE_INPUT,
      reckoning,
      month: null,
      isAdhika: false,
      paksha: null,
      tithiInPaksha: null,
      ...(anniversary && convertToOriginValues(anniversary.origin)),
    },
  };
}

/** Empty text is an unknown time. Seconds are dropped. */
function parseOptionalTime(text: string): ParseResult<string | null> {
  if (text.trim() === '') return { value: null };
  const result = parseTimeInput(text);
  return 'value' in result ? { value: result.value.slice(0, 'HH:mm'.length) } : result;
}

export function createOriginSchema(
  zones: Zones,
  locale: Locale,
): z.ZodType<Anniversary['origin'], OriginValues> {
  const { t } = locale;
  const civilSchema = z.object({
    kind: z.literal('civil'),
    date: createParserSchema(parseSelectableDate, locale),
    time: createParserSchema(parseOptionalTime, locale),
    place: createPlaceSchema(zones, locale),
  });
  const lunarSchema = z.object({
    kind: z.literal('lunar'),
    reckoning: z.enum(MONTH_RECKONINGS),
    month: z.number(t('familyDates:errors.month')),
    isAdhika: z.boolean(),
    paksha: z.enum(['waxing', 'waning'], t('familyDates:errors.paksha')),
    tithiInPaksha: z.number(t('familyDates:errors.tithi')),
  });
  // Parsing with the record's schema drops the fields that only the form has.
  const { origin: storedSchema } = anniversarySchema.shape;
  return z
    .preprocess(
      (values: OriginValues) => values,
      z.discriminatedUnion('kind', [civilSchema, lunarSchema]),
    )
    .transform((origin, context) => {
      if (origin.kind === 'lunar') {
        return storedSchema.parse({
          ...origin,
          tithi: PAKSHA_OFFSETS[origin.paksha] + origin.tithiInPaksha,
        });
      }
      const { date, place } = origin;
      if (place.zoneSource === 'automatic' && listZoneChoices(place, date, zones).length > 0) {
        const message = t('pickers:zone.errors.border');
        context.issues.push({
          code: 'custom',
          path: ['place', 'zoneSource'],
          message,
          input: place,
        });
      }
      return storedSchema.parse(origin);
    });
}

export function createAnniversaryFormSchema(
  zones: Zones,
  locale: Locale,
): z.ZodType<AnniversaryFields, AnniversaryValues> {
  const { t } = locale;
  return z.object({
    name: z
      .string()
      .overwrite(normalizeLabelText)
      .min(1, t('profiles:errors.nameEmpty'))
      .max(MAX_NAME_LENGTH, t('profiles:errors.nameTooLong', { max: MAX_NAME_LENGTH })),
    occasion: anniversarySchema.shape.occasion,
    origin: createOriginSchema(zones, locale),
  });
}
