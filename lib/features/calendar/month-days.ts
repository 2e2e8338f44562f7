import { getMonthIndex, listLunarMonths, type LunarDate } from '@/lib/domain/calendar/lunar-months';
import type { Observance } from '@/lib/domain/calendar/observances/find-observances';
import { getTithi } from '@/lib/domain/calendar/sky-spans';
import { getMonthEnd, listMonthDates } from '@/lib/domain/time/calendar-month';
import { findSpanIndex } from '@/lib/domain/time/time-span';

import type { CalendarContext } from './calendar-context';
import { getLunarMonthName } from './lunar-date-text';
import { listVisibleObservances } from './select-observances';

/** A civil date, with the lunar date at its sunrise. */
export interface MonthDay extends LunarDate {
  date: string;
  observances: Observance[];
}

/** Consecutive days that share a month's name and a year. */
export interface LunarMonthRun {
  name: string;
  first: MonthDay;
  last: MonthDay;
}

/** Omits a date that the place skipped when it crossed the date line. */
export function listMonthDays(monthStart: string, context: CalendarContext): MonthDay[] {
  const { calendar } = context;
  const monthEnd = getMonthEnd(monthStart);
  const observances = listVisibleObservances(monthStart, monthEnd, context);
  const months = listLunarMonths(calendar.getCivilSpan(monthStart, monthEnd), calendar.luminaries);
  return listMonthDates(monthStart)
    .filter((date) => calendar.getDay(date).date === date)
    .map((date) => {
      const sunrise = calendar.getDay(date).from;
      return {
        date,
        month: months[findSpanIndex(months, sunrise)],
        tithi: getTithi(sunrise, calendar.luminaries),
        observances: observances.filter((observance) => observance.date === date),
      };
    });
}

export function listLunarMonthRuns(
  days: MonthDay[],
  { reckoning, locale }: CalendarContext,
): LunarMonthRun[] {
  const getRunKey = (day: MonthDay): string => {
    const { isAdhika, kshayaIndex, shakaYear } = day.month;
    return [getMonthIndex(day, reckoning), isAdhika, kshayaIndex, shakaYear].join();
  };
  const runs: LunarMonthRun[] = [];
  for (const day of days) {
    const run = runs.at(-1);
    if (run && getRunKey(run.last) === getRunKey(day)) run.last = day;
    else runs.push({ name: getLunarMonthName(day, reckoning, locale), first: day, last: day });
  }
  return runs;
}
