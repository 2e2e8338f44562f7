import { max as getLatest } from 'date-fns/max';

import { getInstantAtFraction, type TimeSpan } from '@/lib/domain/time/time-span';

import { getDayMuhurtas, getDayPart } from '../day-parts';
import type { SunriseDay, PlaceCalendar } from '../place-calendar';
import { findTithiSpan } from '../sky-spans';
import { listSunriseDays, listTouchedDays } from './general-rules';
import type { Decision, TithiOccurrence } from './types';

const TITHIS_TO_DWADASHI = 1;
const TITHIS_TO_FORTNIGHT_END = 4;

function findLaterTithi(
  { month, tithi }: TithiOccurrence,
  tithiCount: number,
  { luminaries }: PlaceCalendar,
): TimeSpan {
  return findTithiSpan(month.lunation, tithi + tithiCount, luminaries);
}

/** The day on which Ekadashi ends, moved so that the fast can be broken during Dwadashi. */
export function decideSmartaEkadashi(ekadashi: TithiOccurrence, calendar: PlaceCalendar): Decision {
  const part = 'sunrise';
  const [startDay, first, second] = listTouchedDays(ekadashi.span, calendar);
  const lastDay = second ?? first ?? startDay;
  const dwadashi = findLaterTithi(ekadashi, TITHIS_TO_DWADASHI, calendar);
  const dwadashiDays = listSunriseDays(dwadashi, calendar);
  const related = { kind: 'dwadashi', ...dwadashi } as const;

  if (dwadashiDays.length === 0) {
    const day = calendar.getPreviousDay(lastDay);
    return { day, part, reason: 'shortDwadashi', otherDay: lastDay, related };
  }
  if (second) return { day: second, part, reason: 'secondOfBoth', otherDay: first };
  if (first) return { day: first, part, reason: 'onlyDay' };
  return dwadashiDays.length > 1
    ? { day: dwadashiDays[0], part, reason: 'longDwadashi', otherDay: startDay, related }
    : { day: startDay, part, reason: 'noSunrise', otherDay: dwadashiDays[0] };
}

/** The first sunrise after Ekadashi begins, or a day later. Nakshatra Mahadwadashis are omitted. */
export function decideVaishnavaEkadashi(
  ekadashi: TithiOccurrence,
  calendar: PlaceCalendar,
): Decision {
  const { span } = ekadashi;
  const day = calendar.getNextDay(calendar.getDayAt(span.from));
  const nextDay = calendar.getNextDay(day);
  const postponed = { day: nextDay, otherDay: day, part: 'sunrise' } as const;

  if (span.from > getDayPart('arunodaya', day, calendar).from) {
    return { ...postponed, part: 'arunodaya', reason: 'dashamiAtDawn' };
  }
  if (span.to > nextDay.from) return { ...postponed, reason: 'secondOfBoth' };

  const dwadashi = findLaterTithi(ekadashi, TITHIS_TO_DWADASHI, calendar);
  if (dwadashi.to > nextDay.to) {
    return { ...postponed, reason: 'longDwadashi', related: { kind: 'dwadashi', ...dwadashi } };
  }

  const fortnightEnd = findLaterTithi(ekadashi, TITHIS_TO_FORTNIGHT_END, calendar);
  if (dwadashi.to > nextDay.from && listSunriseDays(fortnightEnd, calendar).length > 1) {
    return {
      ...postponed,
      reason: 'longFortnight',
      related: { kind: 'fortnightEnd', ...fortnightEnd },
    };
  }
  return { day, part: 'sunrise', reason: span.to > day.from ? 'onlyDay' : 'secondOfNeither' };
}

/** When to end a fast kept on `fastDay`: after Dwadashi's first quarter, and before its end. */
export function findParana(
  ekadashi: TithiOccurrence,
  fastDay: SunriseDay,
  calendar: PlaceCalendar,
): TimeSpan {
  const day = calendar.getNextDay(fastDay);
  const dwadashi = findLaterTithi(ekadashi, TITHIS_TO_DWADASHI, calendar);
  const quarterEnd = getInstantAtFraction(dwadashi, 1 / 4);
  const paranaSpan = [getDayMuhurtas(day, 1, 3), getDayMuhurtas(day, 10, 12)].find(
    ({ to }) => to > quarterEnd,
  );
  // On a short winter day the first quarter can outlast the afternoon too.
  const { from, to } = paranaSpan ?? day;
  return {
    from: getLatest([from, quarterEnd]),
    to: dwadashi.to > from && dwadashi.to < to ? dwadashi.to : to,
  };
}
