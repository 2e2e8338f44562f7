import type { ProfileRow } from './profile-pages';

/** The id of "Me", or else of the profile after `profileId`, wrapping to the first. Null if there is no other. */
export function findNextProfileId(profiles: ProfileRow[], profileId: string): string | null {
  if (profiles.length < 2) return null;
  const meProfile = profiles.find(({ id, isMe }) => isMe && id !== profileId);
  if (meProfile) return meProfile.id;
  const index = profiles.findIndex(({ id }) => id === profileId);
  return profiles[(index + 1) % profiles.length].id;
}
