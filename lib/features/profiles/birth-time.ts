import { MAX_TOLERANCE_MINUTES } from '@/lib/contract/limits';
import type { BirthProfile } from '@/lib/contract/records';

export type BirthTime = Pick<BirthProfile, 'birthTime' | 'timeCertainty' | 'timeToleranceMin'>;

/** The time fields of a synced profile can disagree. Missing ones add no precision. */
export function reconcileBirthTime<Profile extends BirthTime>(profile: Profile): Profile {
  if (profile.timeCertainty === 'unknown' || profile.birthTime === null) {
    return { ...profile, timeCertainty: 'unknown', birthTime: null, timeToleranceMin: null };
  }
  if (profile.timeCertainty === 'exact') return { ...profile, timeToleranceMin: null };
  return { ...profile, timeToleranceMin: profile.timeToleranceMin ?? MAX_TOLERANCE_MINUTES };
}
