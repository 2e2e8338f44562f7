import { millisecondsInDay } from 'date-fns/constants';

import type { LifeEvent } from '@/lib/contract/records';

const MAX_DISTANCE_MS = 366 * millisecondsInDay;
const MAX_EVENT_COUNT = 10;

/** The events within a year of `date`, nearest first. The journal lists those past the limit. */
export function selectNearbyEvents(events: readonly LifeEvent[], date: string): LifeEvent[] {
  const getDistance = (event: LifeEvent): number =>
    Math.abs(Date.parse(event.date) - Date.parse(date));
  return events
    .filter((event) => getDistance(event) <= MAX_DISTANCE_MS)
    .sort((left, right) => getDistance(left) - getDistance(right))
    .slice(0, MAX_EVENT_COUNT);
}
