import { secondsInMinute } from 'date-fns/constants';
import isEqual from 'fast-deep-equal';

import type { FileBirth } from '@/lib/domain/chart-files';
import { UNKNOWN_TIME_FIELDS, type BirthTime } from '@/lib/features/profiles/birth-time';
import type { ProfileDraft } from '@/lib/features/profiles/form-schema';

/** Which offset a birth gets when the file's contradicts the zone's. */
export const OFFSET_SOURCES = ['file', 'zone'] as const;
export type OffsetSource = (typeof OFFSET_SOURCES)[number];

function getTimeFields({ time, toleranceMinutes }: FileBirth): BirthTime {
  if (time === null) return UNKNOWN_TIME_FIELDS;
  return {
    timeCertainty: toleranceMinutes === null ? 'exact' : 'approximate',
    birthTime: time.slice(0, 5),
    birthSecond: Number(time.slice(6)) || null,
    timeToleranceMin: toleranceMinutes,
  };
}

export function createProfileDraft(birth: FileBirth, offsetSource: OffsetSource): ProfileDraft {
  const { name, placeLabel, latitude, longitude, groupName, note, zoneOffsets } = birth;
  const offsets =
    birth.contradictsZone && offsetSource === 'zone' ? zoneOffsets : birth.possibleOffsets;
  const isUnsure = offsets.length > 1;
  return {
    name,
    birthDate: birth.date,
    ...getTimeFields(birth),
    placeLabel,
    latitude,
    longitude,
    isPositionApproximate: birth.isPositionApproximate || null,
    timeZoneId: birth.zone,
    utcOffsetMin: Math.round(offsets[0] / secondsInMinute),
    offsetOverrideSec: isUnsure || isEqual(offsets, zoneOffsets) ? null : offsets[0],
    possibleOffsetsSec: isUnsure ? offsets : null,
    placeSource: 'manual',
    groupName,
    note,
  };
}
