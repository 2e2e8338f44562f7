import { and, gt } from 'drizzle-orm';
import * as v from 'valibot';

import { MAX_BATCH_SIZE, MAX_HISTORY_LENGTH } from '@/lib/contract/limits';
import type { RecordKind } from '@/lib/contract/record-registry';
import { RECORD_SCHEMAS } from '@/lib/contract/records';
import type { Mutation } from '@/lib/contract/sync';
import { getRecordContent, type RecordRow } from '@/lib/platform/storage/records';
import { tombstones } from '@/lib/platform/storage/schema';

import type { Tombstone } from './local-versions';
import type { MutationSource } from './mutation-sources';
import { filterTombstonesByState, type AccountScope } from './sync-context';

/** Omits the optional fields that are null in a partial row, so that the server keeps its values. */
function getKnownContent(kind: RecordKind, row: RecordRow): object {
  const content = getRecordContent(row);
  if (!row.isPartial) return content;
  const fieldSchemas: v.ObjectEntries = RECORD_SCHEMAS[kind].entries;
  const knownEntries = Object.entries(content).filter(
    ([field, value]) => value !== null || !v.is(fieldSchemas[field], undefined),
  );
  return Object.fromEntries(knownEntries);
}

function buildMutation(kind: RecordKind, row: RecordRow | Tombstone): Mutation {
  const isRecord = 'isPartial' in row;
  const content = isRecord ? getKnownContent(kind, row) : null;
  const { id, syncState, baseRevision, mutationId, recoveryCount } = row;
  const history = row.history.slice(-MAX_HISTORY_LENGTH);
  const renameId = 'renameId' in row && row.renameId ? row.renameId : undefined;
  const version = { syncState, baseRevision, history, mutationId, renameId, recoveryCount };
  return { kind, id, content, ...version } as Mutation;
}

/** Returns up to MAX_BATCH_SIZE mutations with ids above `afterId`, in id order. */
export async function selectMutations(
  { database, ownerId }: AccountScope,
  { kind, table, pendingState, filterByState }: MutationSource,
  afterId: string,
): Promise<Mutation[]> {
  if (kind === 'conversation' && table === tombstones) {
    // Other devices would recover a conversation whose tombstone arrives before its messages'.
    const isMessageDeletion = filterTombstonesByState(ownerId, 'message', 'deleted');
    if ((await database.$count(tombstones, isMessageDeletion)) > 0) return [];
  }
  const rows = await database
    .select()
    .from(table)
    .where(and(filterByState(ownerId, kind, pendingState), gt(table.id, afterId)))
    .orderBy(table.id)
    .limit(MAX_BATCH_SIZE);
  return rows.map((row) => buildMutation(kind, row));
}
