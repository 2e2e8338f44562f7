import type { GeoPosition } from '@/lib/domain/astrology/input-ranges';

import { findNearbyZones } from './nearby-zones';
import { isNauticalZone } from './zone-ranking';

export const POLAR_CIRCLE_LATITUDE = 66.5;

export interface PositionCorrection extends GeoPosition {
  kind: 'swapped' | 'latitudeSign' | 'longitudeSign';
}

function isRemote({ latitude, longitude }: GeoPosition): boolean {
  return (
    Math.abs(latitude) > POLAR_CIRCLE_LATITUDE ||
    isNauticalZone(findNearbyZones(latitude, longitude)[0])
  );
}

/**
 * For a position on the open sea or beyond a polar circle, the positions on other land that one
 * typing error explains. Empty for any other position.
 */
export function listPositionCorrections({
  latitude,
  longitude,
}: GeoPosition): PositionCorrection[] {
  if (!isRemote({ latitude, longitude })) return [];
  const candidates: PositionCorrection[] = [
    { kind: 'swapped', latitude: longitude, longitude: latitude },
    { kind: 'latitudeSign', latitude: -latitude, longitude },
    { kind: 'longitudeSign', latitude, longitude: -longitude },
  ];
  return candidates.filter((candidate) => !isRemote(candidate));
}
