import type { ObservanceGroup } from '@/lib/domain/calendar/customs';
import {
  findObservances,
  type Observance,
} from '@/lib/domain/calendar/observances/find-observances';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import type { DateRange } from '@/lib/domain/time/calendar-month';

import type { CalendarContext } from './calendar-context';

const LOOKAHEAD_DAYS = 15;

const MONTHLY_EQUIVALENTS: Partial<Record<Observance['id'], Observance['id']>> = {
  'ganesh-chaturthi': 'vinayaka-chaturthi',
  'kartika-purnima': 'purnima',
  'karwa-chauth': 'sankashti',
  'maha-shivaratri': 'masik-shivaratri',
  'makar-sankranti': 'sankranti',
  'sarva-pitru-amavasya': 'amavasya',
};

/** Omits a monthly observance that is listed as a festival too, as a Sankashti is as Karwa Chauth. */
export function omitMonthlyDuplicates(observances: Observance[]): Observance[] {
  return observances.filter(
    ({ id, date }) =>
      !observances.some(
        (festival) => festival.date === date && MONTHLY_EQUIVALENTS[festival.id] === id,
      ),
  );
}

export function isInTradition({ tradition }: Observance, context: CalendarContext): boolean {
  return tradition === undefined || tradition === context.tradition;
}

/** The observances of the user's tradition that belong to `groups`. */
export function listObservancesInGroups(
  { from, to }: DateRange,
  groups: readonly ObservanceGroup[],
  context: CalendarContext,
): Observance[] {
  const observances = findObservances(from, to, context.calendar).filter(
    (observance) => isInTradition(observance, context) && groups.includes(observance.group),
  );
  return omitMonthlyDuplicates(observances);
}

/** The observances that the user has chosen to see, from `from` to `to` inclusive. */
export function listVisibleObservances(
  from: string,
  to: string,
  context: CalendarContext,
): Observance[] {
  return listObservancesInGroups({ from, to }, ['festival', ...context.visibleGroups], context);
}

/** The visible observances of `date`, after an Ekadashi of the day before, whose fast ends on it. */
export function listDayObservances(date: string, context: CalendarContext): Observance[] {
  return listVisibleObservances(addCalendarDays(date, -1), date, context).filter(
    (observance) => observance.date === date || observance.hour?.kind === 'parana',
  );
}

/** The first visible observance on or after `date`. No two festivals are three months apart. */
export function findNextObservance(date: string, context: CalendarContext): Observance {
  const lastDate = addCalendarDays(date, LOOKAHEAD_DAYS);
  const [next] = listVisibleObservances(date, lastDate, context);
  return next ?? findNextObservance(addCalendarDays(lastDate, 1), context);
}
