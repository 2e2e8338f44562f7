import type { BirthProfile } from '@/lib/contract/records';

/** The id of the profile after `profileId`, wrapping to the first. Null if there is no other. */
export function findNextProfileId(profiles: BirthProfile[], profileId: string): string | null {
  if (profiles.length < 2) return null;
  const index = profiles.findIndex(({ id }) => id === profileId);
  return profiles[(index + 1) % profiles.length].id;
}
