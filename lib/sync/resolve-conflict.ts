import type { BirthProfile } from '@/lib/contract/records';
import type { Mutation, RecordKind, ServerRecord } from '@/lib/contract/sync';
import { getRecordContent, RECORD_TABLES } from '@/lib/storage/records';
import { profiles, tombstones } from '@/lib/storage/schema';

import { addConflictCopy } from './conflict-copy';
import { addConflictNotice } from './conflict-notices';
import { getBaseVersion, type BaseVersion } from './store-server-records';
import { filterRecords, filterTombstones, type AccountScope } from './sync-context';

/** Makes the local record a pending successor of the server's tombstone, so that it is restored. */
export async function recoverRecord(
  scope: AccountScope,
  record: { kind: RecordKind; id: string },
  { baseRevision, baseVector }: BaseVersion,
): Promise<void> {
  const { database, ownerId } = scope;
  const table = RECORD_TABLES[record.kind];
  const isRecord = filterRecords(ownerId, record.kind, [record]);
  const [row] = await database.select().from(table).where(isRecord);
  if (!row) return;

  await database
    .update(table)
    .set({ syncState: 'pending', baseRevision, baseVector })
    .where(isRecord);
  await database.delete(tombstones).where(filterTombstones(ownerId, record.kind, [record]));
  await addConflictNotice(scope, 'recovered', row);
}

/** Moves the local version to a new id, which frees `id` for the server's version. */
async function keepBothProfiles(
  scope: AccountScope,
  id: string,
  serverProfile: BirthProfile,
): Promise<void> {
  const { database, ownerId } = scope;
  const [row] = await database
    .update(profiles)
    .set({ syncState: 'synced' })
    .where(filterRecords(ownerId, 'profile', [{ id }]))
    .returning();
  if (row) await addConflictCopy(scope, getRecordContent(row), serverProfile);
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
    await recoverRecord(scope, mutation, getBaseVersion(latest));
  } else if (mutation.content === null) {
    const isOwnTombstone = filterTombstones(scope.ownerId, mutation.kind, [mutation]);
    await scope.database.delete(tombstones).where(isOwnTombstone);
    await addConflictNotice(scope, 'deletionUndone', latest.content);
  } else if (latest.kind === 'profile') {
    await keepBothProfiles(scope, mutation.id, latest.content);
  }
}
