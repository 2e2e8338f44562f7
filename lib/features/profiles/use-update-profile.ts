import type { UseMutationResult } from '@tanstack/react-query';
import * as v from 'valibot';

import { type BirthProfile, profileSchema } from '@/lib/contract/records';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { saveRecord } from '@/lib/platform/storage/records';

import { findProfile } from './profile-repository';

export type ProfileChanges = Partial<BirthProfile>;

/** Changes some fields of a stored profile, and returns the changes that undo it. */
export function useUpdateProfile(
  profileId: string,
): UseMutationResult<ProfileChanges, Error, ProfileChanges> {
  return useLocalMutation(async (database, changes: ProfileChanges, userId) => {
    const keys = Object.keys(changes) as (keyof BirthProfile)[];
    if (keys.length === 0) return {};
    const profile = await findProfile(database, profileId, userId);
    if (!profile) throw new Error(`No visible profile has the id "${profileId}"`);
    const updatedAt = new Date().toISOString();
    await saveRecord(
      database,
      'profile',
      v.parse(profileSchema, { ...profile, ...changes, updatedAt }),
      userId,
    );
    return Object.fromEntries(keys.map((key) => [key, profile[key]]));
  });
}
