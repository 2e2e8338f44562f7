export const MIN_SUPPORTED_YEAR = 1800;
export const MAX_SUPPORTED_YEAR = 2100;

/** The range of readings, transits and the panchanga, both ends included. */
export const FIRST_SUPPORTED_DATE = `${MIN_SUPPORTED_YEAR}-01-01`;
export const LAST_SUPPORTED_DATE = `${MAX_SUPPORTED_YEAR}-12-31`;

/** The supported date nearest to `date` (`YYYY-MM-DD`). */
export function clampToSupportedDate(date: string): string {
  if (date < FIRST_SUPPORTED_DATE) return FIRST_SUPPORTED_DATE;
  return date > LAST_SUPPORTED_DATE ? LAST_SUPPORTED_DATE : date;
}

export function isSupportedDate(date: string): boolean {
  return clampToSupportedDate(date) === date;
}
