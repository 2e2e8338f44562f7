import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';

import type { BirthProfile } from '@/lib/contract/records';
import type { BirthWindow } from '@/lib/domain/astrology';
import { convertToInstant, getBirthLocalTime } from '@/lib/domain/time/local-time';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { reconcileBirthTime } from '@/lib/features/profiles/birth-time';

import type { BirthClock } from './types';

/** Locates a clock change to the minute. */
function findTransition(
  getOffsetSeconds: (instant: Date) => number,
  { from, to }: TimeSpan,
): BirthClock['transition'] {
  const secondsBefore = getOffsetSeconds(from);
  // `to` is exclusive: a change at the following midnight is not part of the birth date.
  const secondsAfter = getOffsetSeconds(max([from, addMinutes(to, -1)]));
  if (secondsBefore === secondsAfter) return null;
  let instant = from;
  while (instant < to && getOffsetSeconds(instant) === secondsBefore) {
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

  function getSpan(): TimeSpan {
    if (birthTime !== null) {
      const tolerance = timeToleranceMin ?? 0;
      return { from: addMinutes(instant, -tolerance), to: addMinutes(instant, tolerance) };
    }
    if (isZoneClock) return zones.getLocalDayBounds(birthDate, place);
    return { from: addHours(instant, -12), to: addHours(instant, 12) };
  }

  const { from, to } = getSpan();
  return {
    birth: { instant, from, to, latitude, longitude, hasBirthTime: birthTime !== null },
    clock: { offset, transition: findTransition(getOffsetSeconds, { from, to }) },
  };
}
