import { secondsInMinute } from 'date-fns/constants';

import type { Zones } from '@/lib/domain/zones';

import type { StatedClock } from './cells/offset-cells';
import type { StatedPlace } from './cells/place-cells';
import { ChartFileError } from './problems';
import {
  WEST_POSITIVE_CHOICES,
  type FileBirth,
  type ParseOptions,
  type WestPositive,
} from './types';

interface StatedBirth {
  /** `YYYY-MM-DDTHH:mm`. */
  local: string;
  place: StatedPlace;
  clock: StatedClock;
}

type ResolvedClock = Pick<
  FileBirth,
  'longitude' | 'zone' | 'possibleOffsets' | 'zoneOffsets' | 'contradictsZone'
>;

function applySigns(
  { place, clock }: StatedBirth,
  westPositive: WestPositive,
): { longitude: number; offsets: number[] } {
  const negatesLongitude =
    place.isLongitudeUnmarked && ['longitudes', 'both'].includes(westPositive);
  const negatesOffsets = clock.isOffsetUnmarked && ['offsets', 'both'].includes(westPositive);
  return {
    longitude: negatesLongitude ? -place.longitude : place.longitude,
    offsets: clock.offsets.map(
      (seconds) => (negatesOffsets ? -seconds : seconds) + clock.daylightSeconds,
    ),
  };
}

/** `isConsistent` is true if the position is on land and agrees with the row's zone and offset. */
function interpretBirth(
  birth: StatedBirth,
  westPositive: WestPositive,
  zones: Zones,
): { clock: ResolvedClock; isConsistent: boolean } {
  const { local, place } = birth;
  const { latitude } = place;
  const { longitude, offsets } = applySigns(birth, westPositive);
  const nearbyZones = zones.findNearbyZones(latitude, longitude);
  const statedZone = birth.clock.zone ?? zones.findZoneId(place.zone ?? '');
  const zone = statedZone ?? nearbyZones[0];

  // With neither a zone nor an offset, a birth near a border can be in any of the nearby zones.
  const candidateZones = statedZone || offsets.length > 0 ? [zone] : nearbyZones;
  const choices = candidateZones.flatMap(
    (candidate) => zones.listOffsetChoices({ local, zone: candidate, latitude, longitude }).offsets,
  );
  const zoneOffsets = [...new Set(choices.map(({ seconds }) => seconds))];
  // Programs round local mean time to the minute.
  const contradictsZone =
    offsets.length === 1 &&
    zoneOffsets.every((seconds) => Math.abs(seconds - offsets[0]) > secondsInMinute);
  const possibleOffsets = offsets.length > 0 ? offsets : zoneOffsets;
  return {
    clock: { longitude, zone, possibleOffsets, zoneOffsets, contradictsZone },
    // An offset of 0 can mean a time in UT, so it says nothing about the position.
    isConsistent:
      nearbyZones.includes(zone) &&
      !zones.isNauticalZone(zone) &&
      (!contradictsZone || offsets[0] === 0),
  };
}

/** Keeps the row's own offset, and takes the zone's if it has none. */
export function resolveClock(
  birth: StatedBirth,
  options: ParseOptions,
  zones: Zones,
): ResolvedClock {
  const westPositive = options.westPositive ?? 'none';
  const { clock, isConsistent } = interpretBirth(birth, westPositive, zones);
  const needsSignAnswer =
    !isConsistent &&
    !options.westPositive &&
    WEST_POSITIVE_CHOICES.some((choice) => interpretBirth(birth, choice, zones).isConsistent);
  if (needsSignAnswer) throw new ChartFileError('westPositive');

  const isAmbiguous = birth.clock.offsets.length === 0 && clock.possibleOffsets.length > 1;
  if (!isAmbiguous || options.ambiguousOffset === 'coverAll') return clock;
  if (options.ambiguousOffset !== 'nearestZone') throw new ChartFileError('ambiguousOffset');
  const birthInZone = { ...birth, clock: { ...birth.clock, zone: clock.zone } };
  return interpretBirth(birthInZone, westPositive, zones).clock;
}
