import { preserveUnseenVersion } from '@/lib/features/sync/conflict-copy';
import type { Database } from '@/lib/platform/storage/local-store';
import { isRecordHidden, transferGuestRecord } from '@/lib/platform/storage/record-owners';
import { saveRecord } from '@/lib/platform/storage/records';

import type { EntryFields } from './draft-schema';
import type { EntryDraft } from './entry-draft';

interface EntryChange {
  fields: EntryFields;
  original: EntryDraft['original'];
  /** The id for a new entry. */
  newId: string;
}

/** Saves under `newId` if `original` has since moved to an account other than `userId`. */
export async function saveEntry(
  scope: { database: Database; createId: () => string },
  change: EntryChange,
  userId: string | null,
): Promise<void> {
  const { database } = scope;
  const { kind, ...fields } = change.fields;
  const isOriginalHidden =
    change.original && (await isRecordHidden(database, { kind, id: change.original.id }, userId));
  const original = isOriginalHidden ? null : change.original;

  const id = original?.id ?? change.newId;
  const updatedAt = new Date().toISOString();
  const content = { ...fields, id, createdAt: original?.createdAt ?? updatedAt, updatedAt };
  if (original) await preserveUnseenVersion(scope, kind, original, content);
  await transferGuestRecord(database, { kind, id }, userId);
  await saveRecord(database, kind, content, userId);
}
