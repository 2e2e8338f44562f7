import * as v from 'valibot';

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

/** False while the user has yet to choose between the zones of `listZoneChoices`. */
export function isZoneDecided(place: ParsedPlace, date: string, zones: Zones): boolean {
  return place.zoneSource !== 'automatic' || listZoneChoices(place, date, zones).length === 0;
}

export function createPlaceFormSchema(
  date: string,
  zones: Zones,
  locale: Locale,
): v.GenericSchema<{ place: PlaceInput }, StoredPlace> {
  return v.pipe(
    v.object({ place: createPlaceSchema(zones, locale) }),
    v.forward(
      v.check(
        ({ place }) => isZoneDecided(place, date, zones),
        locale.t('pickers:zone.errors.border'),
      ),
      ['place', 'zoneSource'],
    ),
    v.transform(({ place }) => place),
  );
}
