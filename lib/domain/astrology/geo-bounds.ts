import type { GeoPosition } from './input-ranges';

/** A rectangle in degrees, which must not cross 180°. */
export type GeoBounds = [south: number, north: number, west: number, east: number];

export function containsPosition(
  [south, north, west, east]: GeoBounds,
  { latitude, longitude }: GeoPosition,
): boolean {
  return latitude >= south && latitude <= north && longitude >= west && longitude <= east;
}
