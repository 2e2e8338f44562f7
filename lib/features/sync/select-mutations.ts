import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';

import { MAX_BATCH_SIZE, MAX_HISTORY_LENGTH } from '@/lib/contract/limits';
import type { Mutation, RecordKind } from '@/lib/contract/sync';
import { getRecordContent, RECORD_TABLES, type RecordRow } from '@/lib/platform/storage/records';
import { messages, tombstones } from '@/lib/platform/storage/schema';

import type { AccountScope } from './sync-context';

type SyncState = RecordRow['syncState'];

/** The rows that one pass of a push reads. */
export interface MutationSource {
  kind: RecordKind;
  table: 'records' | 'tombstones';
}

/** A message that is unfinished or failed stays on its device. */
export function filterSendableRecords(
  ownerId: string,
  kind: RecordKind,
  syncState: SyncState,
): SQL | undefined {
  const table = RECORD_TABLES[kind];
  return and(
    eq(table.syncState, syncState),
    eq(table.ownerId, ownerId),
    kind === 'message' ? inArray(messages.status, ['complete', 'stopped']) : undefined,
  );
}

export function filterTombstonesByState(
  ownerId: string,
  kind: RecordKind,
  syncState: SyncState,
): SQL | undefined {
  return and(
    eq(tombstones.syncState, syncState),
    eq(tombstones.ownerId, ownerId),
    eq(tombstones.kind, kind),
  );
}

function buildMutation(
  kind: RecordKind,
  row: RecordRow | typeof tombstones.$inferSelect,
  content: object | null,
): Mutation {
  const { id, syncState, baseRevision, mutationId } = row;
  const history = row.history.slice(-MAX_HISTORY_LENGTH);
  const renameId = 'renameId' in row && row.renameId ? row.renameId : undefined;
  return { kind, id, syncState, baseRevision, history, mutationId, renameId, content } as Mutation;
}

async function selectDeletions(
  { database, ownerId }: AccountScope,
  kind: RecordKind,
  afterId: string,
): Promise<Mutation[]> {
  if (kind === 'conversation') {
    // Other devices would recover a conversation whose tombstone overtook those of its messages.
    const isMessageDeletion = filterTombstonesByState(ownerId, 'message', 'deleted');
    if ((await database.$count(tombstones, isMessageDeletion)) > 0) return [];
  }
  const rows = await database
    .select()
    .from(tombstones)
    .where(and(filterTombstonesByState(ownerId, kind, 'deleted'), gt(tombstones.id, afterId)))
    .orderBy(tombstones.id)
    .limit(MAX_BATCH_SIZE);
  return rows.map((row) => buildMutation(kind, row, null));
}

/** Returns up to MAX_BATCH_SIZE mutations with local ids above `afterId`, in id order. */
export async function selectMutations(
  scope: AccountScope,
  source: MutationSource,
  afterId: string,
): Promise<Mutation[]> {
  const { kind } = source;
  if (source.table === 'tombstones') return selectDeletions(scope, kind, afterId);

  const table = RECORD_TABLES[kind];
  const rows = await scope.database
    .select()
    .from(table)
    .where(and(filterSendableRecords(scope.ownerId, kind, 'pending'), gt(table.id, afterId)))
    .orderBy(table.id)
    .limit(MAX_BATCH_SIZE);
  return rows.map((row) => buildMutation(kind, row, getRecordContent(row)));
}
