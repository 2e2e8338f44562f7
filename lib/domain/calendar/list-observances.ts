import type { DateRange } from '@/lib/domain/time/calendar-month';
import { getLocalDayBounds, getOffsetAt, type ZonedPlace } from '@/lib/domain/zones';

import { findObservances, type Observance } from './observances/find-observances';
import { PlaceCalendar } from './place-calendar';

export function createPlaceCalendar(place: ZonedPlace): PlaceCalendar {
  return new PlaceCalendar(place, { getLocalDayBounds, getOffsetAt });
}

/**
 * The observances of every tradition from `from` to `to` (`YYYY-MM-DD`), both included.
 * Throws a RangeError for an invalid date or place, or a reversed range.
 */
export function listObservances({
  from,
  to,
  place,
}: DateRange & { place: ZonedPlace }): Observance[] {
  return findObservances(from, to, createPlaceCalendar(place));
}
