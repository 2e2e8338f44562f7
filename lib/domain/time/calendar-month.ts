import { addCalendarDays } from './calendar-date';

/** The first date of the month that is `monthCount` months after that of `date` (`YYYY-MM-DD`). */
export function getMonthStart(date: string, monthCount = 0): string {
  const [year, month] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthCount)).toISOString().slice(0, 10);
}

export function getMonthEnd(date: string): string {
  return addCalendarDays(getMonthStart(date, 1), -1);
}

/** Every date in the month of `date`. */
export function listMonthDates(date: string): string[] {
  const start = getMonthStart(date);
  const length = Number(getMonthEnd(date).slice(8));
  return Array.from({ length }, (_, index) => addCalendarDays(start, index));
}
