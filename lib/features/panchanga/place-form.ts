import { z } from 'zod';

import type { BorderZone } from '@/lib/domain/zones';
import type { PlaceInput, StoredPlace } from '@/lib/features/pickers/place-input';
import { createPlaceSchema, type ParsedPlace } from '@/lib/features/pickers/place-schema';
import type { Zones } from '@/lib/features/pickers/use-zones';
import type { Locale } from '@/lib/platform/i18n/locale';

/** The zones to ask about: nearby ones whose clocks differ on `date`, unless a zone was given. */
export function listZoneChoices(place: ParsedPlace, date: string, zones: Zones): BorderZone[] {
  if (place.zoneSource !== 'automatic' && place.zoneSource !== 'border') return [];
  const { latitude, longitude } = place;
  return zones.listBorderZones({ local: `${date}T12:00`, latitude, longitude });
}

export function createPlaceFormSchema(
  date: string,
  zones: Zones,
  locale: Locale,
): z.ZodType<StoredPlace, { place: PlaceInput }> {
  return z.object({ place: createPlaceSchema(zones, locale) }).transform(({ place }, context) => {
    if (place.zoneSource === 'automatic' && listZoneChoices(place, date, zones).length > 0) {
      const message = locale.t('pickers:zone.errors.border');
      context.issues.push({ code: 'custom', path: ['place', 'zoneSource'], message, input: place });
      return z.NEVER;
    }
    return place;
  });
}
