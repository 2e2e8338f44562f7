import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { preserveUnseenVersion } from '@/lib/features/sync/conflict-copy';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useServices } from '@/lib/platform/services/services-context';
import { transferGuestRecord } from '@/lib/platform/storage/record-owners';
import { saveRecord } from '@/lib/platform/storage/records';

import type { EntryFields } from './draft-schema';
import type { EntryDraft } from './entry-draft';

/** Stores an editor's fields. The id is fixed, so a repeated save adds no copy. */
export function useSaveEntry(
  original: EntryDraft['original'],
): UseMutationResult<void, Error, EntryFields> {
  const { createId } = useServices();
  const [id] = useState(() => original?.id ?? createId());
  return useLocalMutation(async (database, { kind, ...fields }: EntryFields, userId) => {
    const updatedAt = new Date().toISOString();
    const content = { ...fields, id, createdAt: original?.createdAt ?? updatedAt, updatedAt };
    if (original) await preserveUnseenVersion({ database, createId }, kind, original, content);
    await transferGuestRecord(database, { kind, id }, userId);
    await saveRecord(database, kind, content, userId);
  });
}
