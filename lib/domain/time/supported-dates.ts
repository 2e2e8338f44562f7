import type { DateRange } from './calendar-month';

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

/** The `monthCount` months that start on `from`, cut off at the last supported date. */
export function getComingMonths(from: string, monthCount: number): DateRange {
  const end = new Date(from);
  end.setUTCMonth(end.getUTCMonth() + monthCount, end.getUTCDate() - 1);
  return { from, to: clampToSupportedDate(end.toISOString().slice(0, 10)) };
}
