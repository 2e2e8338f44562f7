import { mergeHistories } from '@/lib/contract/history';
import type { BirthProfile } from '@/lib/contract/records';
import type { Mutation, RecordKind, ServerRecord } from '@/lib/contract/sync';
import { getRecordContent, RECORD_TABLES, type RecordRow } from '@/lib/platform/storage/records';
import { profiles, tombstones } from '@/lib/platform/storage/schema';

import { addConflictCopy, chooseCopyId } from './conflict-copy';
import { addConflictNotice } from './conflict-notices';
import { filterRecords, filterTombstones, type AccountScope } from './sync-context';

/** Makes the local record a pending successor of the server's tombstone, so that it is restored. */
export async function recoverRecord(
  scope: AccountScope,
  record: { kind: RecordKind; id: string },
  { baseRevision, history }: Pick<RecordRow, 'baseRevision' | 'history'>,
): Promise<void> {
  const { database, ownerId } = scope;
  const table = RECORD_TABLES[record.kind];
  const isRecord = filterRecords(ownerId, record.kind, [record]);
  const [row] = await database.select().from(table).where(isRecord);
  if (!row) return;

  await database
    .update(table)
    .set({ syncState: 'pending', baseRevision, history: mergeHistories(row.history, history) })
    .where(isRecord);
  await database.delete(tombstones).where(filterTombstones(ownerId, record.kind, [record]));
  await addConflictNotice(scope, 'recovered', row);
}

/** Moves the local version to a new id, which frees `id` for the server's version. */
async function keepBothProfiles(
  scope: AccountScope,
  id: string,
  serverProfile: BirthProfile,
  serverHistory: string[],
): Promise<void> {
  const { database, ownerId } = scope;
  const [row] = await database
    .update(profiles)
    .set({ syncState: 'synced' })
    .where(filterRecords(ownerId, 'profile', [{ id }]))
    .returning();
  if (!row) return;

  const { history, mutationId } = row;
  const copyId = await chooseCopyId(scope, history, serverHistory);
  await addConflictCopy(scope, getRecordContent(row), serverProfile, {
    id: copyId,
    history,
    mutationId,
  });
}

/** Drops the local deletion. Profile edits that it covered can be in a copy, which it then deletes. */
async function undoDeletion(
  scope: AccountScope,
  mutation: Mutation,
  serverHistory: string[],
): Promise<void> {
  const { database, ownerId } = scope;
  const { kind, history = [], mutationId } = mutation;
  const isOwnTombstone = filterTombstones(ownerId, kind, [mutation]);
  const coversUnseenEdit = history.some((id) => id !== mutationId && !serverHistory.includes(id));
  if (kind === 'profile' && coversUnseenEdit) {
    const copyId = await chooseCopyId(scope, history, serverHistory);
    await database.update(tombstones).set({ id: copyId, baseRevision: 0 }).where(isOwnTombstone);
  } else {
    await database.delete(tombstones).where(isOwnTombstone);
  }
}

/**
 * Preserves the local side of a conflict; the caller then stores `latest`. The row is read again,
 * because the user may have edited or deleted it while `mutation` was in flight.
 */
export async function resolveConflict(
  scope: AccountScope,
  mutation: Mutation,
  latest: ServerRecord,
): Promise<void> {
  if (latest.content === null) {
    await recoverRecord(scope, mutation, {
      baseRevision: latest.revision,
      history: latest.history,
    });
  } else if (mutation.content === null) {
    await undoDeletion(scope, mutation, latest.history);
    await addConflictNotice(scope, 'deletionUndone', latest.content);
  } else if (latest.kind === 'profile') {
    await keepBothProfiles(scope, mutation.id, latest.content, latest.history);
  }
}
