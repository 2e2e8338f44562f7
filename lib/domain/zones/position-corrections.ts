import type { GeoPosition } from '@/lib/domain/astrology/input-ranges';

import corrections from './data/zone-corrections.json';
import { isPolar, measureDistanceKm } from './great-circle';
import { findNearbyZones } from './nearby-zones';
import { isNauticalZone } from './zone-ranking';

/** Small, because Gujarat's coordinates, when swapped, fall among the towns of northern Norway. */
const POLAR_TOWN_RADIUS_KM = 8;

export interface PositionCorrection extends GeoPosition {
  kind: 'swapped' | 'latitudeSign' | 'longitudeSign';
}

function isAtPolarTown(position: GeoPosition): boolean {
  return corrections.polarTowns.some(
    ([latitude, longitude]) =>
      measureDistanceKm(position, { latitude, longitude }) <= POLAR_TOWN_RADIUS_KM,
  );
}

/** True on the open sea, and beyond a polar circle outside its towns. */
export function isRemotePosition(position: GeoPosition): boolean {
  if (isPolar(position)) return !isAtPolarTown(position);
  return isNauticalZone(findNearbyZones(position.latitude, position.longitude)[0]);
}

/** For a remote position, the others that one typing error explains. Otherwise empty. */
export function listPositionCorrections({
  latitude,
  longitude,
}: GeoPosition): PositionCorrection[] {
  if (!isRemotePosition({ latitude, longitude })) return [];
  const candidates: PositionCorrection[] = [
    { kind: 'swapped', latitude: longitude, longitude: latitude },
    { kind: 'latitudeSign', latitude: -latitude, longitude },
    { kind: 'longitudeSign', latitude, longitude: -longitude },
  ];
  return candidates.filter((candidate) => !isRemotePosition(candidate));
}
