import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { BirthProfile } from '@/lib/contract/records';
import { preserveUnseenVersion } from '@/lib/features/sync/conflict-copy';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useServices } from '@/lib/platform/services/services-context';
import { saveRecord } from '@/lib/platform/storage/records';

import type { ProfileDraft } from './form-schema';

/** Stores the editor's draft and returns its id. The id is fixed, so a repeated save adds no copy. */
export function useSaveProfile(
  original: BirthProfile | null,
): UseMutationResult<string, Error, ProfileDraft> {
  const { createId } = useServices();
  const [id] = useState(() => original?.id ?? createId());
  return useLocalMutation(async (database, draft: ProfileDraft, userId) => {
    const updatedAt = new Date().toISOString();
    const createdAt = original?.createdAt ?? updatedAt;
    const profile = { ...draft, id, createdAt, updatedAt };
    if (original) await preserveUnseenVersion({ database, createId }, 'profile', original, profile);
    await saveRecord(database, 'profile', profile, userId);
    return id;
  });
}
