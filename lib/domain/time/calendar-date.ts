import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/** The device's local date at `instant`, as `YYYY-MM-DD`. */
export function getDeviceDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** Shifts a `YYYY-MM-DD` date. It works in UTC, so clock changes never skip or repeat a day. */
export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** The weekday of a `YYYY-MM-DD` date, 0 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}
