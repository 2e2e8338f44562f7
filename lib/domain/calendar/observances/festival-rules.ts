import { addMinutes } from 'date-fns/addMinutes';

import { NAKSHATRA_IDS } from '@/lib/domain/astrology/zodiac';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import { containsInstant, intersectSpans } from '@/lib/domain/time/time-span';

import { getDaylight, getDayMuhurtas, getDayPart, getMidnight } from '../day-parts';
import type { SunriseDay, PlaceCalendar } from '../place-calendar';
import { findNakshatraSpan, findTithiEnd } from '../sky-spans';
import {
  createPartRule,
  createSunriseRule,
  decideByPart,
  decideBySunrise,
  getCoverage,
  listTouchedDays,
} from './general-rules';
import type { Decision, TithiOccurrence } from './types';

export const GHATI_MINUTES = 24;

const ROHINI = NAKSHATRA_IDS.indexOf('rohini');
const SHRAVANA = NAKSHATRA_IDS.indexOf('shravana');
const FRIDAY = 5;

/** Bhadra, the karana Vishti, is the first half of Purnima. */
export function findBhadraEnd({ month, tithi }: TithiOccurrence, calendar: PlaceCalendar): Date {
  return findTithiEnd(month.lunation, tithi - 1 / 2, calendar.luminaries);
}

export function decideDiwali({ span }: TithiOccurrence, calendar: PlaceCalendar): Decision {
  const part = 'pradosha';
  const lastDay = calendar.getDayAt(span.to);
  const previousDay = calendar.getPreviousDay(lastDay);
  const isLastDay = span.to > addMinutes(lastDay.sunset, GHATI_MINUTES);
  const [day, rival] = isLastDay ? [lastDay, previousDay] : [previousDay, lastDay];
  return {
    day,
    part,
    reason: isLastDay ? 'outlastsSunset' : 'endsBeforeDusk',
    otherDay: getCoverage(span, getDayPart(part, rival, calendar)) > 0 ? rival : undefined,
  };
}

export function decideHolikaDahan(purnima: TithiOccurrence, calendar: PlaceCalendar): Decision {
  const rule = createPartRule('pradosha', 'second', 'first');
  const decision = decideByPart(rule, purnima.span, calendar);
  const nextDay = calendar.getNextDay(decision.day);
  const related = {
    kind: 'bhadra',
    from: purnima.span.from,
    to: findBhadraEnd(purnima, calendar),
  } as const;
  const isPostponed =
    related.to > getMidnight(decision.day) &&
    getCoverage(purnima.span, getDaylight(nextDay)) >= 7 / 8;
  return isPostponed
    ? {
        day: nextDay,
        part: rule.part,
        reason: 'bhadraPastMidnight',
        otherDay: decision.day,
        related,
      }
    : decision;
}

export function decideHoli(purnima: TithiOccurrence, calendar: PlaceCalendar): Decision {
  const { day, part, otherDay } = decideHolikaDahan(purnima, calendar);
  return {
    day: calendar.getNextDay(day),
    part,
    reason: 'afterHolikaDahan',
    otherDay: otherDay && calendar.getNextDay(otherDay),
  };
}

export function decideJanmashtami({ span }: TithiOccurrence, calendar: PlaceCalendar): Decision {
  const byTithi = decideByPart(createPartRule('nishita', 'second', 'second'), span, calendar);
  const rohini = findNakshatraSpan(ROHINI, span.from, calendar.luminaries);
  const overlap = intersectSpans(span, rohini);
  if (!overlap) return byTithi;

  const choose = (day: SunriseDay, reason: Decision['reason']): Decision => ({
    day,
    part: byTithi.part,
    reason,
    otherDay: day.date === byTithi.day.date ? byTithi.otherDay : byTithi.day,
    related: { kind: 'rohini', ...rohini },
  });
  const midnightDay = listTouchedDays(overlap, calendar).find((day) =>
    containsInstant(overlap, getMidnight(day)),
  );
  if (midnightDay) return choose(midnightDay, 'rohiniAtMidnight');

  const lastDay = calendar.getDayAt(span.to);
  return overlap.to > getDayMuhurtas(lastDay, 1).to ? choose(lastDay, 'rohiniOnLastDay') : byTithi;
}

export function decideDussehra({ span }: TithiOccurrence, calendar: PlaceCalendar): Decision {
  const part = 'aparahna';
  const decision = decideByPart(createPartRule(part, 'first', 'first'), span, calendar);
  const nextDay = calendar.getNextDay(decision.day);
  const shravana = findNakshatraSpan(SHRAVANA, span.from, calendar.luminaries);
  const hasShravana = (day: SunriseDay): boolean =>
    getCoverage(shravana, getDayPart(part, day, calendar)) > 0;
  const isPostponed =
    span.to >= getDayMuhurtas(nextDay, 3).to &&
    containsInstant(shravana, nextDay.from) &&
    hasShravana(nextDay) &&
    !hasShravana(decision.day);
  const related = { kind: 'shravana', ...shravana } as const;
  return isPostponed
    ? { day: nextDay, part, reason: 'shravanaOnSecondDay', otherDay: decision.day, related }
    : decision;
}

export function decideVaralakshmi({ span }: TithiOccurrence, calendar: PlaceCalendar): Decision {
  const { day, part } = decideBySunrise(createSunriseRule(), span, calendar);
  const friday = addCalendarDays(day.date, -((day.weekday - FRIDAY + 7) % 7));
  return { day: calendar.getDay(friday), part, reason: 'fridayBeforePurnima' };
}
