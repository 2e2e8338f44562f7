import type { PersonalContext } from '@/lib/domain/readings/personal';
import { addCalendarDays, getDeviceDate } from '@/lib/domain/time/calendar-date';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';
import { getTransitInstant } from '@/lib/features/transits/transit-instant';

/** A date is read at noon, so a start in the afternoon first shows on the next date. */
function getFirstRunningDate(start: Date): string {
  const date = getDeviceDate(start);
  return getTransitInstant(date) < start ? addCalendarDays(date, 1) : date;
}

/** The dates in `lifetime` of each life event and each start of a period or cycle, in order. */
export function listChangeDates(
  { periods, cycles }: PersonalContext,
  eventInstants: Date[],
  lifetime: TimeSpan,
): string[] {
  const starts = [...periods, ...cycles].map(({ from }) => from);
  return [...starts, ...eventInstants]
    .filter((instant) => containsInstant(lifetime, instant))
    .map(getFirstRunningDate)
    .sort();
}
