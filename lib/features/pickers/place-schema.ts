import { z } from 'zod';

import { MAX_LABEL_LENGTH, profileSchema } from '@/lib/contract/records';
import { parseCoordinateInput } from '@/lib/domain/input/coordinate-input';
import { normalizeLabelText, normalizeNumericText } from '@/lib/domain/input/normalize-input';
import type { ParseResult } from '@/lib/domain/input/parse-result';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createParserSchema } from './input-errors';
import { distributeCoordinatePair, type PlaceInput, type StoredPlace } from './place-input';
import type { Zones } from './use-zones';

export interface ParsedPlace extends StoredPlace {
  placeSource: PlaceInput['source'];
  zoneSource: PlaceInput['zoneSource'];
}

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
): z.ZodType<ParsedPlace, PlaceInput> {
  const labelMessage = locale.t('pickers:place.labelTooLong', { maxLength: MAX_LABEL_LENGTH });
  const fieldsSchema = z
    .object({
      label: z.string().overwrite(normalizeLabelText).max(MAX_LABEL_LENGTH, labelMessage),
      latitude: createParserSchema(
        (text: string) => parseCoordinateInput(text, 'latitude'),
        locale,
      ),
      longitude: createParserSchema(
        (text: string) => parseCoordinateInput(text, 'longitude'),
        locale,
      ),
      zone: createParserSchema((text: string) => parseZoneInput(text, zones), locale),
      zoneSource: z.custom<PlaceInput['zoneSource']>(),
      source: profileSchema.shape.placeSource,
      isPositionApproximate: z.boolean(),
      isPositionConfirmed: z.boolean(),
    })
    .refine(
      (place) => place.isPositionConfirmed || zones.listPositionCorrections(place).length === 0,
      { path: ['latitude'], error: locale.t('pickers:position.unanswered') },
    );
  return z
    .custom<PlaceInput>()
    .refine(({ pendingQuery }) => pendingQuery.trim() === '', {
      path: ['pendingQuery'],
      error: locale.t('pickers:place.pendingQuery'),
    })
    .pipe(z.preprocess(distributeCoordinatePair, fieldsSchema))
    .transform(
      ({ label, latitude, longitude, zone, zoneSource, source, isPositionApproximate }) => ({
        placeLabel: label,
        latitude,
        longitude,
        isPositionApproximate: isPositionApproximate || null,
        timeZoneId: zone ?? zones.findNearbyZones(latitude, longitude)[0],
        zoneSource: zone === null ? 'automatic' : zoneSource,
        placeSource: source,
      }),
    );
}
