import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { millisecondsInMinute, secondsInMinute } from 'date-fns/constants';
import { max } from 'date-fns/max';

import type { BirthProfile } from '@/lib/contract/records';
import type { BirthWindow } from '@/lib/domain/astrology';
import { convertToInstant, getBirthLocalTime } from '@/lib/domain/time/local-time';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { listUnsureOffsets, reconcileBirthTime } from '@/lib/features/profiles/birth-time';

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
  let instant = new Date(Math.ceil(from.getTime() / millisecondsInMinute) * millisecondsInMinute);
  while (instant < to && getOffsetSeconds(instant) === secondsBefore) {
    instant = addMinutes(instant, 1);
  }
  return { timestamp: instant.getTime(), secondsBefore, secondsAfter };
}

/** Extends `span`, read at `offsetSeconds`, by whole minutes to cover each of `otherOffsets`. */
function coverOffsets(span: TimeSpan, offsetSeconds: number, otherOffsets: number[]): TimeSpan {
  const shifts = otherOffsets.map((seconds) => (offsetSeconds - seconds) / secondsInMinute);
  return {
    from: addMinutes(span.from, Math.floor(Math.min(0, ...shifts))),
    to: addMinutes(span.to, Math.ceil(Math.max(0, ...shifts))),
  };
}

/**
 * The instants that a profile's birth time allows, at every offset that it may have: the whole local
 * day when the time is unknown.
 */
export async function resolveBirthWindow(
  profile: BirthProfile,
): Promise<{ birth: BirthWindow; clock: BirthClock }> {
  const zones = await import('@/lib/domain/zones');
  const { birthDate, latitude, longitude, timeZoneId } = profile;
  const { birthTime, birthSecond, timeToleranceMin } = reconcileBirthTime(profile);
  const offset = zones.resolveBirthOffset({ ...profile, birthTime });
  const statedMinute = convertToInstant(getBirthLocalTime(birthDate, birthTime), offset.seconds);
  const instant = addSeconds(statedMinute, birthSecond ?? 0);
  const unsureOffsets = listUnsureOffsets(profile);
  const isOffsetUnconfirmed =
    profile.offsetOverrideSec === null &&
    unsureOffsets.length === 0 &&
    zones.listBirthOffsets({ ...profile, birthTime }).length > 1;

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

  const { from, to } = coverOffsets(getSpan(), offset.seconds, unsureOffsets);
  return {
    birth: { instant, from, to, latitude, longitude, hasBirthTime: birthTime !== null },
    clock: {
      offset,
      isOffsetUnconfirmed,
      transition: findTransition(getOffsetSeconds, { from, to }),
    },
  };
}
