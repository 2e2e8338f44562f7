import type { Coordinates } from './types';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function assertCoordinates({ latitude, longitude }: Coordinates): void {
  if (!Number.isFinite(latitude) || Math.abs(latitude) > 90) {
    throw new RangeError(`latitude must be from -90 to 90, received ${latitude}`);
  }
  if (!Number.isFinite(longitude) || Math.abs(longitude) > 180) {
    throw new RangeError(`longitude must be from -180 to 180, received ${longitude}`);
  }
}

export function measureDistanceKm(from: Coordinates, to: Coordinates): number {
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
  origin: Coordinates,
  bearing: number,
  distanceKm: number,
): Coordinates {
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
