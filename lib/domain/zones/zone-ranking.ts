import lookUpZone from '@photostructure/tz-lookup';

import type { GeoPosition } from '@/lib/domain/astrology/input-ranges';

import { findDestination, measureDistanceKm } from './great-circle';
import type { ZonedPlace } from './types';
import { getCurrentZoneId } from './zone-names';

export const CELLS_PER_DEGREE = 20;

const NEARBY_RADIUS_KM = 75;
const RING_RADII_KM = [15, 40, NEARBY_RADIUS_KM];
const RING_POINT_COUNT = 16;
const RING_BEARINGS = Array.from(
  { length: RING_POINT_COUNT },
  (_, index) => (360 * index) / RING_POINT_COUNT,
);
/** Covers a town's coordinates when they are rounded to two decimals. */
const TOWN_RADIUS_KM = 1;

/** Where tz-lookup is wrong. `scripts/generate-zone-corrections.ts` generates it. */
export interface ZoneCorrections {
  zoneIds: string[];
  /** For each row of the grid, runs of `[first column, last column, index in zoneIds]`. */
  rows: Partial<Record<string, number[][]>>;
  towns: ZonedPlace[];
}

export function isNauticalZone(zoneId: string): boolean {
  return zoneId.startsWith('Etc/');
}

function findCellZone(position: GeoPosition, { zoneIds, rows }: ZoneCorrections): string {
  const row = Math.round(position.latitude * CELLS_PER_DEGREE);
  const column = Math.round(position.longitude * CELLS_PER_DEGREE);
  const run = rows[row]?.find(([first, last]) => column >= first && column <= last);
  return run ? zoneIds[run[2]] : lookUpZone(position.latitude, position.longitude);
}

/**
 * Zone ids at and within 75 km of `center`, likeliest first. The lookup is coarse near borders, so
 * rings around the point are sampled too. A nautical zone is returned only when no land is near.
 */
export function rankZones(center: GeoPosition, corrections: ZoneCorrections): string[] {
  const ringPoints = RING_RADII_KM.flatMap((radiusKm) =>
    RING_BEARINGS.map((bearing) => findDestination(center, bearing, radiusKm)),
  );
  const nearbyTowns = corrections.towns
    .map((town) => ({ zone: town.zone, distanceKm: measureDistanceKm(center, town) }))
    .filter(({ distanceKm }) => distanceKm <= NEARBY_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const names = [
    ...nearbyTowns.filter(({ distanceKm }) => distanceKm <= TOWN_RADIUS_KM).map(({ zone }) => zone),
    ...[center, ...ringPoints].map((point) => findCellZone(point, corrections)),
    ...nearbyTowns.map(({ zone }) => zone),
  ];
  const landNames = names.filter((name) => !isNauticalZone(name));
  return landNames.length > 0 ? [...new Set(landNames.map(getCurrentZoneId))] : [names[0]];
}
