import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';

import type { BirthProfile } from '@/lib/contract/records';
import type { BirthWindow } from '@/lib/domain/astrology';
import { convertToInstant, getBirthLocalTime } from '@/lib/domain/time/local-time';
import { reconcileBirthTime } from '@/lib/features/profiles/birth-time';

import type { BirthClock } from './types';

interface Interval {
  start: Date;
  end: Date;
}

/** Locates a clock change to the minute. */
function findTransition(
  getOffsetSeconds: (instant: Date) => number,
  { start, end }: Interval,
): BirthClock['transition'] {
  const secondsBefore = getOffsetSeconds(start);
  // `end` is exclusive: a change at the following midnight is not part of the birth date.
  const secondsAfter = getOffsetSeconds(max([start, addMinutes(end, -1)]));
  if (secondsBefore === secondsAfter) return null;
  let instant = start;
  while (instant < end && getOffsetSeconds(instant) === secondsBefore) {
    instant = addMinutes(instant, 1);
  }
  return { timestamp: instant.getTime(), secondsBefore, secondsAfter };
}

/** The instants that a profile's birth time allows: the whole local day when it is unknown. */
export async function resolveBirthWindow(
  profile: BirthProfile,
): Promise<{ birth: BirthWindow; clock: BirthClock }> {
  const zones = await import('@/lib/domain/zones');
  const { birthDate, latitude, longitude, timeZoneId } = profile;
  const { birthTime, timeToleranceMin } = reconcileBirthTime(profile);
  const offset = zones.resolveBirthOffset({ ...profile, birthTime });
  const instant = convertToInstant(getBirthLocalTime(birthDate, birthTime), offset.seconds);

  // A city time or a custom offset is a fixed clock, which the zone's changes do not move.
  const place = { zone: timeZoneId, latitude, longitude };
  const isZoneClock =
    zones.findZoneId(timeZoneId) && zones.getOffsetAt(instant, place).seconds === offset.seconds;
  const getOffsetSeconds = (moment: Date): number =>
    isZoneClock ? zones.getOffsetAt(moment, place).seconds : offset.seconds;

  function getInterval(): Interval {
    if (birthTime !== null) {
      const tolerance = timeToleranceMin ?? 0;
      return { start: addMinutes(instant, -tolerance), end: addMinutes(instant, tolerance) };
    }
    if (isZoneClock) return zones.getLocalDayBounds(birthDate, place);
    return { start: addHours(instant, -12), end: addHours(instant, 12) };
  }

  const { start, end } = getInterval();
  return {
    birth: { instant, from: start, to: end, latitude, longitude, hasBirthTime: birthTime !== null },
    clock: { offset, transition: findTransition(getOffsetSeconds, { start, end }) },
  };
}
