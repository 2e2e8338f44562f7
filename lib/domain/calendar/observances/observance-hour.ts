import { max as getLatest } from 'date-fns/max';

import { containsInstant, intersectSpans, type TimeSpan } from '@/lib/domain/time/time-span';

import { createInstantSpan, getDaylight, getDayPart, getMidnight } from '../day-parts';
import type { SunriseDay, PlaceCalendar } from '../place-calendar';
import { findParana } from './ekadashi';
import { findBhadraEnd } from './festival-rules';
import type { HourKind, ObservanceHour, TithiOccurrence } from './types';

function findHourSpan(
  kind: HourKind,
  occurrence: TithiOccurrence,
  day: SunriseDay,
  calendar: PlaceCalendar,
): TimeSpan {
  switch (kind) {
    case 'parana':
      return findParana(occurrence, day, calendar);
    case 'daylight':
      return getDaylight(day);
    case 'afterBhadra': {
      const from = getLatest([day.from, findBhadraEnd(occurrence, calendar)]);
      return { from, to: occurrence.span.to };
    }
    case 'bonfire': {
      // The span starts at `bhadraEnd` only if that falls between sunset and midnight.
      const bhadraEnd = findBhadraEnd(occurrence, calendar);
      const evening = { from: day.sunset, to: getMidnight(day) };
      return containsInstant(evening, bhadraEnd)
        ? { from: bhadraEnd, to: evening.to }
        : getDayPart('pradosha', day, calendar);
    }
    default: {
      const part = getDayPart(kind, day, calendar);
      return intersectSpans(part, occurrence.span) ?? part;
    }
  }
}

/** Null for a moonrise or a sunset that `day` does not have. */
export function findObservanceHour(
  kind: HourKind,
  occurrence: TithiOccurrence,
  day: SunriseDay,
  calendar: PlaceCalendar,
): ObservanceHour | null {
  if (kind === 'moonrise') {
    const moonrise = calendar.horizon.findRise('moon', day);
    return moonrise && { kind, ...createInstantSpan(moonrise) };
  }
  if ((kind === 'sunset' || kind === 'daylight') && day.isPolar) return null;
  return { kind, ...findHourSpan(kind, occurrence, day, calendar) };
}
