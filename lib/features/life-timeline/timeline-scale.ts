import { addYears } from 'date-fns/addYears';
import { clamp } from 'date-fns/clamp';
import { closestTo } from 'date-fns/closestTo';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { startOfDecade } from 'date-fns/startOfDecade';
import { subDays } from 'date-fns/subDays';

import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import {
  containsInstant,
  getInstantAtFraction,
  getSpanFraction,
  type TimeSpan,
} from '@/lib/domain/time/time-span';
import type { Choices } from '@/lib/platform/settings/choices';

export type TimelineScale = Choices['timelineScale'];

const TICK_STEP_YEARS: Record<TimelineScale, number> = { life: 20, decade: 2 };

/** A tap within this fraction of the track from an event selects that event's date. */
const SNAP_FRACTION = 0.02;

function clampToLifetime(instant: Date, lifetime: TimeSpan): Date {
  return clamp(instant, { start: lifetime.from, end: subDays(lifetime.to, 1) });
}

/** The calendar decade of the instant in `lifetime` that is nearest to `instant`. */
export function getDecade(instant: Date, lifetime: TimeSpan): TimeSpan {
  const from = startOfDecade(clampToLifetime(instant, lifetime));
  return { from, to: addYears(from, 10) };
}

/** The starts of the years that the axis labels. */
export function listYearTicks({ from, to }: TimeSpan, scale: TimelineScale): Date[] {
  return eachYearOfInterval({ start: from, end: to }).filter(
    (year) => year >= from && year < to && year.getFullYear() % TICK_STEP_YEARS[scale] === 0,
  );
}

/** The `YYYY-MM-DD` date in `lifetime` for a tap at `fraction` (0 to 1) of `range`. */
export function getTappedDate(
  fraction: number,
  range: TimeSpan,
  lifetime: TimeSpan,
  eventInstants: Date[],
): string {
  const instant = getInstantAtFraction(range, fraction);
  const nearbyEvents = eventInstants.filter(
    (event) =>
      containsInstant(range, event) &&
      Math.abs(getSpanFraction(range, event) - fraction) <= SNAP_FRACTION,
  );
  return getDeviceDate(clampToLifetime(closestTo(instant, nearbyEvents) ?? instant, lifetime));
}
