/** Wider than the app's dates, because searches run on past a birth or a transit date. */
const MIN_YEAR = 1700;
const MAX_YEAR = 2300;

/** Degrees; north and east are positive. */
export interface GeoPosition {
  latitude: number;
  longitude: number;
}

export function assertInRange(name: string, value: number, min: number, max: number): void {
  if (!Number.isFinite(value) || value < min || value > max) {
    throw new RangeError(`${name} must be from ${min} to ${max}, received ${value}`);
  }
}

export function assertFinite(name: string, value: number): void {
  if (!Number.isFinite(value)) throw new RangeError(`${name} must be finite, received ${value}`);
}

export function assertInstant(name: string, instant: Date): void {
  assertInRange(`The year of ${name}`, instant.getUTCFullYear(), MIN_YEAR, MAX_YEAR);
}

export function assertInterval(from: Date, to: Date): void {
  assertInstant('from', from);
  assertInstant('to', to);
  if (from > to) {
    throw new RangeError(`from (${from.toISOString()}) is after to (${to.toISOString()})`);
  }
}

export function assertGeoPosition({ latitude, longitude }: GeoPosition): void {
  assertInRange('latitude', latitude, -90, 90);
  assertInRange('longitude', longitude, -180, 180);
}
