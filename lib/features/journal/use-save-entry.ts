import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useServices } from '@/lib/platform/services/services-context';

import type { EntryFields } from './draft-schema';
import type { EntryDraft } from './entry-draft';
import { saveEntry } from './save-entry';

/** Stores an editor's fields. The id is fixed, so a repeated save adds no copy. */
export function useSaveEntry(
  original: EntryDraft['original'],
): UseMutationResult<void, Error, EntryFields> {
  const { createId } = useServices();
  const [newId] = useState(createId);
  return useLocalMutation((database, fields: EntryFields, userId) =>
    saveEntry({ database, createId }, { fields, original, newId }, userId),
  );
}
