import { and, inArray, sql, type SQL } from 'drizzle-orm';

import type { Mutation, MutationResult, ServerRecord, SyncCollection } from '@/lib/contract/sync';
import { getFullHistory } from '@/lib/contract/sync-decision';

import { listSources, type MutationSource } from './mutation-sources';
import { storeServerRecords } from './store-server-records';
import type { AccountScope } from './sync-context';

/** Updates the rows that have not changed since `mutations` were read from them. */
async function updateUnchangedRows(
  { database, ownerId }: AccountScope,
  { kind, table, filterByIds }: MutationSource,
  mutations: Mutation[],
  changes: { history: SQL } | { syncState: 'synced' },
): Promise<void> {
  if (mutations.length === 0) return;
  const mutationIds = mutations.map(({ mutationId }) => mutationId);
  await database
    .update(table)
    .set(changes)
    .where(and(filterByIds(ownerId, kind, mutations), inArray(table.mutationId, mutationIds)));
}

/** Adds each mutation to its row's history, so that an edit after a lost reply is no conflict. */
export async function markSent(
  scope: AccountScope,
  source: MutationSource,
  mutations: Mutation[],
): Promise<void> {
  const firstSends = mutations.filter(({ history, mutationId }) => !history?.includes(mutationId));
  const history = sql`json_insert(${source.table.history}, '$[#]', ${source.table.mutationId})`;
  await updateUnchangedRows(scope, source, firstSends, { history });
}

/** Stores the outcome of each applied mutation. `results` has the order of `mutations`. */
export async function applyResults(
  scope: AccountScope,
  source: MutationSource,
  mutations: Mutation[],
  results: MutationResult[],
): Promise<void> {
  const applied = mutations.filter((_, index) => results[index].status === 'applied');
  await updateUnchangedRows(scope, source, applied, { syncState: 'synced' });

  const serverVersions = mutations.flatMap((mutation, index): ServerRecord[] => {
    const result = results[index];
    if (result.status !== 'applied') return [];
    const { latest, revision } = result;
    return [latest ?? { ...mutation, revision, history: getFullHistory(mutation) }];
  });
  await storeServerRecords(scope, serverVersions);
}

/** Makes the next push send the collection's synced rows again, under their mutation ids. */
export async function queueReupload(
  { database, ownerId }: AccountScope,
  collection: SyncCollection,
): Promise<void> {
  for (const { kind, table, pendingState, filterByState } of listSources(collection)) {
    const isSynced = filterByState(ownerId, kind, 'synced');
    await database.update(table).set({ syncState: pendingState }).where(isSynced);
  }
}
