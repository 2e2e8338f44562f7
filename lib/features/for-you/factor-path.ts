import { getMiddleInstant } from '@/lib/domain/astrology';
import { getFactorId, type PersonalFactor } from '@/lib/domain/readings/personal';

/** A passage's route, which is also its `refId` in Saved and in the journal. */
export function buildFactorPath(factor: PersonalFactor, profileId: string): `/passage/${string}` {
  const parameters = new URLSearchParams({ profile: profileId });
  // A period occurs once in a life. Other factors recur, and the UTC date of their middle dates them.
  if (factor.kind !== 'period') {
    parameters.set('date', getMiddleInstant(factor.from, factor.to).toISOString().slice(0, 10));
  }
  return `/passage/${getFactorId(factor)}?${parameters}`;
}
