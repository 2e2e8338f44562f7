import { assertGeoPosition } from '@/lib/domain/astrology/input-ranges';

import corrections from './data/zone-corrections.json';
import type { LocalTimeAtPlace, UtcOffset } from './types';
import { listUtcOffsets } from './utc-offsets';
import { rankZones } from './zone-ranking';

/** Zone ids within 75 km of a point, likeliest first, or the nautical zone on the open sea. */
export function findNearbyZones(latitude: number, longitude: number): string[] {
  const center = { latitude, longitude };
  assertGeoPosition(center);
  return rankZones(center, corrections);
}

export interface BorderZone {
  zone: string;
  offsets: UtcOffset[];
}

/** The nearby zones if they disagree about the offset at `local`; otherwise an empty list. */
export function listBorderZones(time: Omit<LocalTimeAtPlace, 'zone'>): BorderZone[] {
  const candidates = findNearbyZones(time.latitude, time.longitude).map((zone) => ({
    zone,
    offsets: listUtcOffsets({ ...time, zone }),
  }));
  const distinctOffsets = new Set(
    candidates.map(({ offsets }) => offsets.map(({ seconds }) => seconds).join()),
  );
  return distinctOffsets.size > 1 ? candidates : [];
}
