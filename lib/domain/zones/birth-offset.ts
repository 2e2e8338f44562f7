import type { BirthProfile } from '@/lib/contract/records';
import { getBirthLocalTime } from '@/lib/domain/time/local-time';

import { listLocalClocks } from './local-clocks/list-local-clocks';
import type { LocalClockReason } from './local-clocks/types';
import type { LocalTimeAtPlace, UtcOffset } from './types';
import { getOffsetsAroundGap, listUtcOffsets } from './utc-offsets';
import { findZoneId } from './zone-names';

export interface OffsetChoices {
  /** Why the user has to choose, or null when `offsets` has one entry. */
  ambiguity: 'repeated' | 'skipped' | LocalClockReason | null;
  /** The zone's offsets in the order in which they applied, then those of any local clock. */
  offsets: UtcOffset[];
}

/** Every offset that a recorded clock time can stand for. */
export function listOffsetChoices(time: LocalTimeAtPlace): OffsetChoices {
  const zoneOffsets = listUtcOffsets(time);
  const choices: OffsetChoices =
    zoneOffsets.length === 0
      ? { ambiguity: 'skipped', offsets: getOffsetsAroundGap(time) }
      : { ambiguity: zoneOffsets.length > 1 ? 'repeated' : null, offsets: zoneOffsets };
  for (const { reason, offset } of listLocalClocks(time)) {
    if (choices.offsets.some(({ seconds }) => seconds === offset.seconds)) continue;
    choices.ambiguity ??= reason;
    choices.offsets.push(offset);
  }
  return choices;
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

/** The offsets that a stored birth can stand for. Empty for an unknown zone. */
export function listBirthOffsets(profile: BirthProfile): UtcOffset[] {
  const { latitude, longitude } = profile;
  const zone = findZoneId(profile.timeZoneId);
  const local = getBirthLocalTime(profile.birthDate, profile.birthTime);
  return zone ? listOffsetChoices({ local, zone, latitude, longitude }).offsets : [];
}

/**
 * The offset of a stored birth, to the second. With an unknown zone, or an ambiguous time and no
 * choice, the rounded `utcOffsetMin` decides, so a new local-clock rule never moves a stored chart.
 */
export function resolveBirthOffset(profile: BirthProfile): UtcOffset {
  const { offsetOverrideSec, utcOffsetMin } = profile;
  const offsets = listBirthOffsets(profile);
  const storedOffset = offsets.find(({ seconds }) => Math.round(seconds / 60) === utcOffsetMin);
  return (
    selectOffset(offsets, offsetOverrideSec) ??
    storedOffset ?? { seconds: utcOffsetMin * 60, kind: 'custom' }
  );
}
