import * as v from 'valibot';

import { MAX_LABEL_LENGTH, profileSchema } from '@/lib/contract/records';
import { parseCoordinateInput } from '@/lib/domain/input/coordinate-input';
import { normalizeLabelText, normalizeNumericText } from '@/lib/domain/input/normalize-input';
import type { ParseResult } from '@/lib/domain/input/parse-result';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createParserSchema } from './input-errors';
import { distributeCoordinatePair, type PlaceInput, type StoredPlace } from './place-input';
import type { Zones } from './use-zones';

export type ParsedPlace = StoredPlace & {
  placeSource: PlaceInput['source'];
  zoneSource: PlaceInput['zoneSource'];
};

/** IST, EST and the like. tzdb knows a few as names, but its EST is Panama, not New York. */
const ABBREVIATION_PATTERN = /^(?!gmt)[a-z]{2,3}t$/i;
const OFFSET_PREFIX_PATTERN = /^(utc|gmt)? ?[+-]? ?\d/;

/** Parses a zone name to its current id. Empty text gives null. */
export function parseZoneInput(input: string, zones: Zones): ParseResult<string | null> {
  const name = input.trim();
  if (name === '') return { value: null };
  if (ABBREVIATION_PATTERN.test(name)) {
    return { error: { code: 'zone.abbreviation', values: { name: name.toUpperCase() } } };
  }
  const zoneId = zones.findZoneId(name);
  if (zoneId) return { value: zoneId };
  const isOffset = OFFSET_PREFIX_PATTERN.test(normalizeNumericText(name));
  return { error: { code: isOffset ? 'zone.offset' : 'zone.unknown' } };
}

export function createPlaceSchema(
  zones: Zones,
  locale: Locale,
): v.GenericSchema<PlaceInput, ParsedPlace> {
  const labelMessage = locale.t('pickers:place.labelTooLong', { maxLength: MAX_LABEL_LENGTH });
  const fieldsSchema = v.pipe(
    v.object({
      label: v.pipe(
        v.string(),
        v.transform(normalizeLabelText),
        v.maxCodePoints(MAX_LABEL_LENGTH, labelMessage),
      ),
      latitude: createParserSchema(
        (text: string) => parseCoordinateInput(text, 'latitude'),
        locale,
      ),
      longitude: createParserSchema(
        (text: string) => parseCoordinateInput(text, 'longitude'),
        locale,
      ),
      zone: createParserSchema((text: string) => parseZoneInput(text, zones), locale),
      zoneSource: v.custom<PlaceInput['zoneSource']>(() => true),
      source: profileSchema.entries.placeSource,
      isPositionApproximate: v.boolean(),
      isPositionConfirmed: v.boolean(),
    }),
    v.forward(
      v.check(
        (place) => place.isPositionConfirmed || zones.listPositionCorrections(place).length === 0,
        locale.t('pickers:position.unanswered'),
      ),
      ['latitude'],
    ),
  );
  return v.pipe(
    v.custom<Readonly<PlaceInput>>(() => true),
    v.forward(
      v.check(
        ({ pendingQuery }) => pendingQuery.trim() === '',
        locale.t('pickers:place.pendingQuery'),
      ),
      ['pendingQuery'],
    ),
    v.transform((input): v.InferInput<typeof fieldsSchema> => distributeCoordinatePair(input)),
    fieldsSchema,
    v.transform(
      ({ label, latitude, longitude, zone, zoneSource, source, isPositionApproximate }) => ({
        placeLabel: label,
        latitude,
        longitude,
        isPositionApproximate: isPositionApproximate || null,
        timeZoneId: zone ?? zones.findNearbyZones(latitude, longitude)[0],
        zoneSource: zone === null ? 'automatic' : zoneSource,
        placeSource: source,
      }),
    ),
  );
}
