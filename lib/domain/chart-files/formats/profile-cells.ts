import type { BirthProfile } from '@/lib/contract/records';
import { roundCoordinate } from '@/lib/domain/input/coordinate-input';
import { padTwoDigits } from '@/lib/domain/input/normalize-input';
import type { Zones } from '@/lib/domain/zones';

import { OFFSET_SEPARATOR } from '../cells/offset-cells';
import { APPROXIMATE_ACCURACY } from '../cells/place-cells';
import { formatSeconds } from '../cells/time-cell';
import type { Cells } from '../types';

function formatOffset(seconds: number): string {
  return `UTC${seconds < 0 ? '-' : '+'}${formatSeconds(Math.abs(seconds)).replace(/:00$/, '')}`;
}

/** Offsets and coordinates name their direction, so no reader has to guess a sign convention. */
export function formatProfileCells(profile: BirthProfile, zones: Zones): Cells {
  const { birthTime, birthSecond, latitude, longitude } = profile;
  const offsets = new Set([
    zones.resolveBirthOffset(profile).seconds,
    ...(profile.possibleOffsetsSec ?? []),
  ]);
  return {
    name: profile.name,
    date: profile.birthDate,
    time: birthTime ? `${birthTime}:${padTwoDigits(birthSecond ?? 0)}` : 'unknown',
    tolerance: String(profile.timeToleranceMin ?? ''),
    offset: [...offsets].map(formatOffset).join(OFFSET_SEPARATOR),
    zone: profile.timeZoneId,
    place: profile.placeLabel,
    latitude: `${latitude < 0 ? 'S' : 'N'} ${roundCoordinate(Math.abs(latitude))}`,
    longitude: `${longitude < 0 ? 'W' : 'E'} ${roundCoordinate(Math.abs(longitude))}`,
    accuracy: profile.isPositionApproximate ? APPROXIMATE_ACCURACY : '',
    group: profile.groupName ?? '',
    note: profile.note ?? '',
  };
}
