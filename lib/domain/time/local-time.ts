export const UNKNOWN_BIRTH_TIME = '12:00';

/** The clock time of a birth as `YYYY-MM-DDTHH:mm`. An unknown time counts as noon. */
export function getBirthLocalTime(birthDate: string, birthTime: string | null): string {
  return `${birthDate}T${birthTime ?? UNKNOWN_BIRTH_TIME}`;
}

/** The time on a clock `offsetSeconds` east of UTC at `instant`, as `YYYY-MM-DDTHH:mm`. */
export function convertToLocal(instant: Date, offsetSeconds: number): string {
  return new Date(instant.getTime() + offsetSeconds * 1000).toISOString().slice(0, 16);
}

/** The instant at which a clock `offsetSeconds` east of UTC shows `local`. */
export function convertToInstant(local: string, offsetSeconds: number): Date {
  const clockTime = new Date(`${local}:00Z`);
  // The round trip rejects dates such as 30 February, which `Date` rolls over.
  if (Number.isNaN(clockTime.getTime()) || convertToLocal(clockTime, 0) !== local) {
    throw new RangeError(`local must be a valid YYYY-MM-DDTHH:mm time, received "${local}"`);
  }
  return new Date(clockTime.getTime() - offsetSeconds * 1000);
}

/** The first whole minute, on a clock `offsetSeconds` east of UTC, at or after `instant`. */
export function ceilToMinute(instant: Date, offsetSeconds: number): Date {
  const clockMinutes = Math.ceil((instant.getTime() + offsetSeconds * 1000) / 60_000);
  return new Date(clockMinutes * 60_000 - offsetSeconds * 1000);
}
