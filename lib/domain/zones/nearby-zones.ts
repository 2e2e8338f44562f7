import lookUpZone from '@photostructure/tz-lookup';

import { assertGeoPosition } from '@/lib/domain/astrology/input-ranges';

import { findDestination } from './great-circle';
import type { LocalTimeAtPlace, UtcOffset } from './types';
import { listUtcOffsets } from './utc-offsets';
import { getCurrentZoneId } from './zone-names';
import { getZoneCountry } from './zone-search';

const RING_RADII_KM = [15, 40, 75];
const RING_POINT_COUNT = 16;
const RING_BEARINGS = Array.from(
  { length: RING_POINT_COUNT },
  (_, index) => (360 * index) / RING_POINT_COUNT,
);
const OPEN_SEA_PREFIX = 'Etc/';

/**
 * Zone ids at and within 75 km of a point, likeliest first. tz-lookup is coarse near borders, so
 * rings around the point are sampled too. A nautical zone is returned only when no land is near.
 */
export function findNearbyZones(latitude: number, longitude: number): string[] {
  const center = { latitude, longitude };
  assertGeoPosition(center);
  const ringPoints = RING_RADII_KM.flatMap((radiusKm) =>
    RING_BEARINGS.map((bearing) => findDestination(center, bearing, radiusKm)),
  );
  const names = [center, ...ringPoints].map((point) => lookUpZone(point.latitude, point.longitude));
  const landNames = names.filter((name) => !name.startsWith(OPEN_SEA_PREFIX));
  return landNames.length > 0 ? [...new Set(landNames.map(getCurrentZoneId))] : [names[0]];
}

export interface BorderZone {
  zone: string;
  country: string | undefined;
  offsets: UtcOffset[];
}

/** The nearby zones if they disagree about the offset at `local`; otherwise an empty list. */
export function listBorderZones(time: Omit<LocalTimeAtPlace, 'zone'>): BorderZone[] {
  const candidates = findNearbyZones(time.latitude, time.longitude).map((zone) => ({
    zone,
    country: getZoneCountry(zone),
    offsets: listUtcOffsets({ ...time, zone }),
  }));
  const distinctOffsets = new Set(
    candidates.map(({ offsets }) => offsets.map(({ seconds }) => seconds).join()),
  );
  return distinctOffsets.size > 1 ? candidates : [];
}
