import type { BirthProfile } from '@/lib/contract/records';
import { getBirthLocalTime } from '@/lib/domain/time/local-time';

import { findCityTime } from './city-time';
import type { LocalTimeAtPlace, UtcOffset } from './types';
import { getOffsetsAroundGap, listUtcOffsets } from './utc-offsets';
import { findZoneId } from './zone-names';

export interface OffsetChoices {
  /** Why the user has to choose, or null when `offsets` has one entry. */
  ambiguity: 'repeated' | 'skipped' | 'cityTime' | null;
  /** The zone's offsets in the order in which they applied, then any city time. */
  offsets: UtcOffset[];
}

/** Every offset that a recorded clock time can stand for. */
export function listOffsetChoices(time: LocalTimeAtPlace): OffsetChoices {
  const zoneOffsets = listUtcOffsets(time);
  const cityTime = findCityTime(time);
  const cityOffsets = cityTime ? [cityTime] : [];
  if (zoneOffsets.length === 0) {
    return { ambiguity: 'skipped', offsets: [...getOffsetsAroundGap(time), ...cityOffsets] };
  }
  const offsets = [...zoneOffsets, ...cityOffsets];
  if (zoneOffsets.length > 1) return { ambiguity: 'repeated', offsets };
  return { ambiguity: cityTime ? 'cityTime' : null, offsets };
}

/** The user's override if there is one, else the only entry of `offsets`, else null. */
export function selectOffset(
  offsets: UtcOffset[],
  overrideSeconds: number | null,
): UtcOffset | null {
  if (overrideSeconds === null) return offsets.length === 1 ? offsets[0] : null;
  const chosenOffset = offsets.find(({ seconds }) => seconds === overrideSeconds);
  return chosenOffset ?? { seconds: overrideSeconds, kind: 'custom' };
}

/**
 * The offset of a stored birth, to the second. A synced or imported record can have an unknown zone
 * or an ambiguous time with no choice; its rounded `utcOffsetMin` then decides.
 */
export function resolveBirthOffset(profile: BirthProfile): UtcOffset {
  const { latitude, longitude, offsetOverrideSec, utcOffsetMin } = profile;
  const zone = findZoneId(profile.timeZoneId);
  const local = getBirthLocalTime(profile.birthDate, profile.birthTime);
  const offsets = zone ? listOffsetChoices({ local, zone, latitude, longitude }).offsets : [];

  const storedOffset = offsets.find(({ seconds }) => Math.round(seconds / 60) === utcOffsetMin);
  return (
    selectOffset(offsets, offsetOverrideSec) ??
    storedOffset ?? { seconds: utcOffsetMin * 60, kind: 'custom' }
  );
}
