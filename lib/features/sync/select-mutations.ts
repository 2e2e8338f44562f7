import { and, gt } from 'drizzle-orm';
import type { z } from 'zod';

import { MAX_BATCH_SIZE, MAX_HISTORY_LENGTH } from '@/lib/contract/limits';
import type { RecordKind } from '@/lib/contract/record-registry';
import { RECORD_SCHEMAS } from '@/lib/contract/records';
import type { Mutation } from '@/lib/contract/sync';
import { getRecordContent, RECORD_TABLES, type RecordRow } from '@/lib/platform/storage/records';
import { tombstones } from '@/lib/platform/storage/schema';

import type { Tombstone } from './local-versions';
import { filterSendableRecords, filterTombstonesByState, type AccountScope } from './sync-context';

/** The rows that one pass of a push reads. */
export interface MutationSource {
  kind: RecordKind;
  table: 'records' | 'tombstones';
}

/** Omits the optional fields that are null in a partial row, so that the server keeps its values. */
function getKnownContent(kind: RecordKind, row: RecordRow): object {
  const content = getRecordContent(row);
  if (!row.isPartial) return content;
  const fieldSchemas: Record<string, z.ZodType> = RECORD_SCHEMAS[kind].shape;
  const knownEntries = Object.entries(content).filter(
    ([field, value]) => value !== null || !fieldSchemas[field].safeParse(undefined).success,
  );
  return Object.fromEntries(knownEntries);
}

function buildMutation(
  kind: RecordKind,
  row: RecordRow | Tombstone,
  content: object | null,
): Mutation {
  const { id, syncState, baseRevision, mutationId, recoveryCount } = row;
  const history = row.history.slice(-MAX_HISTORY_LENGTH);
  const renameId = 'renameId' in row && row.renameId ? row.renameId : undefined;
  const version = { syncState, baseRevision, history, mutationId, renameId, recoveryCount };
  return { kind, id, content, ...version } as Mutation;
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

/** Returns up to MAX_BATCH_SIZE mutations with ids above `afterId`, in id order. */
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
  return rows.map((row) => buildMutation(kind, row, getKnownContent(kind, row)));
}
