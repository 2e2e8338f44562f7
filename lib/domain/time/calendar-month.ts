import { addCalendarDays } from './calendar-date';

/** Dates as `YYYY-MM-DD`, both included. */
export interface DateRange {
  from: string;
  to: string;
}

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

/** `year` is `YYYY`. */
export function getYearRange(year: string): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** The part of a range that lies in each of its months. */
export function splitByMonth({ from, to }: DateRange): DateRange[] {
  const ranges: DateRange[] = [];
  for (let start = from; start <= to; start = getMonthStart(start, 1)) {
    const monthEnd = getMonthEnd(start);
    ranges.push({ from: start, to: monthEnd < to ? monthEnd : to });
  }
  return ranges;
}
