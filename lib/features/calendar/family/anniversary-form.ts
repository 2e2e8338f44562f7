import * as v from 'valibot';

import { anniversarySchema, MAX_NAME_LENGTH, type Anniversary } from '@/lib/contract/records';
import { MONTH_RECKONINGS, type MonthReckoning } from '@/lib/domain/calendar/customs';
import { TITHIS_PER_PAKSHA } from '@/lib/domain/calendar/sky-spans';
import { EMPTY_DATE_PARTS, splitDate, type DateParts } from '@/lib/domain/input/date-input';
import { normalizeLabelText } from '@/lib/domain/input/normalize-input';
import type { ParseResult } from '@/lib/domain/input/parse-result';
import { parseSelectableDate } from '@/lib/domain/input/selectable-date';
import { parseTimeInput } from '@/lib/domain/input/time-input';
import { isZoneDecided } from '@/lib/features/panchanga/place-form';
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
): v.GenericSchema<OriginValues, Anniversary['origin']> {
  const { t } = locale;
  const civilSchema = v.pipe(
    v.object({
      kind: v.literal('civil'),
      date: createParserSchema(parseSelectableDate, locale),
      time: createParserSchema(parseOptionalTime, locale),
      place: createPlaceSchema(zones, locale),
    }),
    v.forward(
      v.check(
        ({ date, place }) => isZoneDecided(place, date, zones),
        t('pickers:zone.errors.border'),
      ),
      ['place', 'zoneSource'],
    ),
  );
  const lunarSchema = v.object({
    kind: v.literal('lunar'),
    reckoning: v.picklist(MONTH_RECKONINGS),
    month: v.number(t('familyDates:errors.month')),
    isAdhika: v.boolean(),
    paksha: v.picklist(['waxing', 'waning'], t('familyDates:errors.paksha')),
    tithiInPaksha: v.number(t('familyDates:errors.tithi')),
  });
  // Parsing with the record's schema drops the fields that only the form has.
  const { origin: storedSchema } = anniversarySchema.entries;
  return v.pipe(
    v.custom<OriginValues>(() => true),
    // The form's type also has the other kind's fields, and null in an unanswered one.
    v.transform((values): unknown => values),
    v.variant('kind', [civilSchema, lunarSchema]),
    v.transform((origin) => {
      if (origin.kind === 'civil') return v.parse(storedSchema, origin);
      const tithi = PAKSHA_OFFSETS[origin.paksha] + origin.tithiInPaksha;
      return v.parse(storedSchema, { ...origin, tithi });
    }),
  );
}

export function createAnniversaryFormSchema(
  zones: Zones,
  locale: Locale,
): v.GenericSchema<AnniversaryValues, AnniversaryFields> {
  const { t } = locale;
  return v.object({
    name: v.pipe(
      v.string(),
      v.transform(normalizeLabelText),
      v.nonEmpty(t('profiles:errors.nameEmpty')),
      v.maxCodePoints(MAX_NAME_LENGTH, t('profiles:errors.nameTooLong', { max: MAX_NAME_LENGTH })),
    ),
    occasion: anniversarySchema.entries.occasion,
    origin: createOriginSchema(zones, locale),
  });
}
