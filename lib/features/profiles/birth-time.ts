import { MAX_TOLERANCE_MINUTES } from '@/lib/contract/limits';
import type { BirthProfile } from '@/lib/contract/records';
import { padTwoDigits } from '@/lib/domain/input/normalize-input';

export type BirthTime = Pick<
  BirthProfile,
  'birthTime' | 'birthSecond' | 'timeCertainty' | 'timeToleranceMin'
>;

export const UNKNOWN_TIME_FIELDS = {
  timeCertainty: 'unknown',
  birthTime: null,
  birthSecond: null,
  timeToleranceMin: null,
} as const;

/** The time fields of a synced profile can disagree. Missing ones add no precision. */
export function reconcileBirthTime<Profile extends BirthTime>(profile: Profile): Profile {
  if (profile.timeCertainty === 'unknown' || profile.birthTime === null) {
    return { ...profile, ...UNKNOWN_TIME_FIELDS };
  }
  if (profile.timeCertainty === 'exact') return { ...profile, timeToleranceMin: null };
  return { ...profile, timeToleranceMin: profile.timeToleranceMin ?? MAX_TOLERANCE_MINUTES };
}

/** `HH:mm`, or `HH:mm:ss` if the seconds were recorded. Null for an unknown time. */
export function formatBirthTime({ birthTime, birthSecond }: BirthTime): string | null {
  return birthTime && birthSecond ? `${birthTime}:${padTwoDigits(birthSecond)}` : birthTime;
}

/**
 * The offsets that "Not sure" covers, or an empty list. A device that lacks `possibleOffsetsSec`
 * leaves it unchanged when it sets an offset or moves the birth, and its edit takes precedence.
 */
export function listUnsureOffsets(profile: BirthProfile): number[] {
  const offsets = profile.possibleOffsetsSec ?? [];
  const isCurrent = offsets.some((seconds) => Math.round(seconds / 60) === profile.utcOffsetMin);
  return isCurrent && profile.offsetOverrideSec === null ? offsets : [];
}
