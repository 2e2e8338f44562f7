import type { DateRange } from '@/lib/domain/time/calendar-month';
import type { ZonedPlace } from '@/lib/domain/zones';

import { MUHURTA_PURPOSES, type MuhurtaPurpose, type TravelDirection } from '../customs';
import { createPlaceCalendar } from '../list-observances';
import { assessDays, isAccepted, type AssessedDay } from './assess-days';
import { listMuhurtaRules } from './rules';

interface MuhurtaRequest extends DateRange {
  purpose: MuhurtaPurpose;
  place: ZonedPlace;
  direction?: TravelDirection;
}

/**
 * The days on which every rule of `purpose` is met for at least five minutes.
 * Throws a RangeError for an unknown purpose, an invalid date or place, or a reversed range.
 */
export function findMuhurtaDays({
  purpose,
  from,
  to,
  place,
  direction,
}: MuhurtaRequest): AssessedDay[] {
  if (!MUHURTA_PURPOSES.includes(purpose)) {
    throw new RangeError(
      `purpose must be one of ${MUHURTA_PURPOSES.join(', ')}, received "${purpose}"`,
    );
  }
  const rules = listMuhurtaRules(purpose, direction);
  return assessDays({ from, to }, rules, createPlaceCalendar(place)).filter(isAccepted);
}
