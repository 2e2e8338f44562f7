import { and, inArray } from 'drizzle-orm';

import type { Mutation, MutationResult, ServerRecord } from '@/lib/contract/sync';
import { RECORD_TABLES } from '@/lib/storage/records';
import { tombstones } from '@/lib/storage/schema';

import { convertToLocalIds } from './id-aliases';
import { resolveConflict } from './resolve-conflict';
import type { MutationSource } from './select-mutations';
import { getBaseVersion, storeServerRecords, type BaseVersion } from './store-server-records';
import { filterRecords, filterTombstones, type AccountScope } from './sync-context';
import { deleteUnconfirmedIds } from './unconfirmed-mutations';

/** Marks the rows that have not changed since they were sent, and returns their ids. */
async function markSynced(
  { database, ownerId }: AccountScope,
  source: MutationSource,
  mutations: Mutation[],
): Promise<Set<string>> {
  if (mutations.length === 0) return new Set();
  const table = source.table === 'records' ? RECORD_TABLES[source.kind] : tombstones;
  const filterRows = source.table === 'records' ? filterRecords : filterTombstones;
  const mutationIds = mutations.map(({ mutationId }) => mutationId);
  const rows = await database
    .update(table)
    .set({ syncState: 'synced' })
    .where(and(filterRows(ownerId, source.kind, mutations), inArray(table.mutationId, mutationIds)))
    .returning({ id: table.id });
  return new Set(rows.map(({ id }) => id));
}

/** An edit or deletion made during a push stays pending, as a successor of the pushed version. */
async function rebasePendingChange(
  { database, ownerId }: AccountScope,
  mutation: Mutation,
  base: BaseVersion,
): Promise<void> {
  const { kind } = mutation;
  await database
    .update(RECORD_TABLES[kind])
    .set(base)
    .where(filterRecords(ownerId, kind, [mutation]));
  await database
    .update(tombstones)
    .set(base)
    .where(filterTombstones(ownerId, kind, [mutation]));
}

function getServerVersion(mutation: Mutation, result: MutationResult): ServerRecord | null {
  if (result.status === 'invalid') return null;
  if (result.status === 'conflict') return result.latest;
  const { kind, id, content } = mutation;
  const { revision, versionVector } = result;
  return result.latest ?? ({ kind, id, content, revision, versionVector } as ServerRecord);
}

/** Applies the reply to one push. `results` has the order of `sentMutations`. */
export async function applyResults(
  scope: AccountScope,
  source: MutationSource,
  sentMutations: Mutation[],
  results: MutationResult[],
): Promise<void> {
  await deleteUnconfirmedIds(scope, sentMutations);
  const mutations = await convertToLocalIds(scope, sentMutations);
  const applied = mutations.filter((_, index) => results[index].status === 'applied');
  const syncedIds = await markSynced(scope, source, applied);

  for (const [index, mutation] of mutations.entries()) {
    const result = results[index];
    if (result.status === 'conflict') {
      await resolveConflict(scope, mutation, result.latest);
    } else if (result.status === 'applied' && !result.latest && !syncedIds.has(mutation.id)) {
      await rebasePendingChange(scope, mutation, getBaseVersion(result));
    }
  }

  const serverVersions = sentMutations
    .map((mutation, index) => getServerVersion(mutation, results[index]))
    .filter((version) => version !== null);
  await storeServerRecords(scope, serverVersions);
}
