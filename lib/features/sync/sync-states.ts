import { and, inArray, sql, type SQL } from 'drizzle-orm';

import type { Mutation } from '@/lib/contract/sync';
import { RECORD_TABLES, type RecordTable } from '@/lib/platform/storage/records';
import { tombstones } from '@/lib/platform/storage/schema';

import type { MutationSource } from './select-mutations';
import {
  filterRecords,
  filterSendableRecords,
  filterTombstones,
  filterTombstonesByState,
  type AccountScope,
} from './sync-context';

function getTable({ kind, table }: MutationSource): RecordTable | typeof tombstones {
  return table === 'records' ? RECORD_TABLES[kind] : tombstones;
}

/** Matches the rows that have not changed since `mutations` were read from them. */
function filterUnchanged(
  ownerId: string,
  source: MutationSource,
  mutations: Mutation[],
): SQL | undefined {
  const filterRows = source.table === 'records' ? filterRecords : filterTombstones;
  const mutationIds = mutations.map(({ mutationId }) => mutationId);
  return and(
    filterRows(ownerId, source.kind, mutations),
    inArray(getTable(source).mutationId, mutationIds),
  );
}

/** Adds each mutation to its row's history, so that a later edit succeeds it without its reply. */
export async function markSent(
  { database, ownerId }: AccountScope,
  source: MutationSource,
  mutations: Mutation[],
): Promise<void> {
  const firstSends = mutations.filter(({ history, mutationId }) => !history?.includes(mutationId));
  if (firstSends.length === 0) return;
  const table = getTable(source);
  await database
    .update(table)
    .set({ history: sql`json_insert(${table.history}, '$[#]', ${table.mutationId})` })
    .where(filterUnchanged(ownerId, source, firstSends));
}

export async function markSynced(
  { database, ownerId }: AccountScope,
  source: MutationSource,
  mutations: Mutation[],
): Promise<void> {
  if (mutations.length === 0) return;
  await database
    .update(getTable(source))
    .set({ syncState: 'synced' })
    .where(filterUnchanged(ownerId, source, mutations));
}

/** Queues every synced row of `source` for upload, under its existing mutation id. */
export async function markPending(
  { database, ownerId }: AccountScope,
  { kind, table }: MutationSource,
): Promise<void> {
  if (table === 'records') {
    await database
      .update(RECORD_TABLES[kind])
      .set({ syncState: 'pending' })
      .where(filterSendableRecords(ownerId, kind, 'synced'));
  } else {
    await database
      .update(tombstones)
      .set({ syncState: 'deleted' })
      .where(filterTombstonesByState(ownerId, kind, 'synced'));
  }
}
