import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Anniversary } from '@/lib/contract/records';
import { preserveUnseenVersion } from '@/lib/features/sync/conflict-copy';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { saveRecord } from '@/lib/platform/storage/records';

import type { AnniversaryFields } from './anniversary-form';
import { findStoredAnniversary } from './family-repository';

/** Reads the record once, so that a sync cannot reset its editor. The data is null if it is not found. */
export function useAnniversarySnapshot(id: string): UseQueryResult<Anniversary | null> {
  const { store } = useServices();
  const userId = useUserId();
  return useQuery({
    queryKey: ['anniversary-snapshot', userId, id],
    queryFn: () => store.read((database) => findStoredAnniversary(database, id, userId)),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** The id is fixed, so a repeated save adds no copy. */
export function useSaveAnniversary(
  original: Anniversary | null,
): UseMutationResult<void, Error, AnniversaryFields> {
  const { createId } = useServices();
  const [id] = useState(() => original?.id ?? createId());
  return useLocalMutation(async (database, fields: AnniversaryFields, userId) => {
    const updatedAt = new Date().toISOString();
    const content = { ...fields, id, createdAt: original?.createdAt ?? updatedAt, updatedAt };
    if (original)
      await preserveUnseenVersion({ database, createId }, 'anniversary', original, content);
    await saveRecord(database, 'anniversary', content, userId);
  });
}
