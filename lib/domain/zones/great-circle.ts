import type { GeoPosition } from '@/lib/domain/astrology/input-ranges';

const EARTH_RADIUS_KM = 6371;
const POLAR_CIRCLE_LATITUDE = 66.5;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function measureDistanceKm(from: GeoPosition, to: GeoPosition): number {
  const fromLatitude = from.latitude * RADIANS_PER_DEGREE;
  const toLatitude = to.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.longitude - from.longitude) * RADIANS_PER_DEGREE;
  const cosine =
    Math.sin(fromLatitude) * Math.sin(toLatitude) +
    Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return EARTH_RADIUS_KM * Math.acos(clampToUnit(cosine));
}

/** The point `distanceKm` from `origin`, at `bearing` degrees clockwise from north. */
export function findDestination(
  origin: GeoPosition,
  bearing: number,
  distanceKm: number,
): GeoPosition {
  const arc = distanceKm / EARTH_RADIUS_KM;
  const latitude = origin.latitude * RADIANS_PER_DEGREE;
  const northward = Math.sin(arc) * Math.cos(bearing * RADIANS_PER_DEGREE);
  const eastward = Math.sin(arc) * Math.sin(bearing * RADIANS_PER_DEGREE);
  const latitudeSine = Math.sin(latitude) * Math.cos(arc) + Math.cos(latitude) * northward;
  const longitudeDelta = Math.atan2(
    eastward,
    Math.cos(latitude) * Math.cos(arc) - Math.sin(latitude) * northward,
  );
  return {
    latitude: Math.asin(clampToUnit(latitudeSine)) / RADIANS_PER_DEGREE,
    longitude: ((origin.longitude + longitudeDelta / RADIANS_PER_DEGREE + 540) % 360) - 180,
  };
}

/** Rounding can push a sine or cosine just outside the domain of its inverse. */
function clampToUnit(value: number): number {
  return Math.min(1, Math.max(-1, value));
}

export function isPolar({ latitude }: GeoPosition): boolean {
  return Math.abs(latitude) > POLAR_CIRCLE_LATITUDE;
}
