import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { MAX_MUTATION_IDS } from '@/lib/contract/limits';
import type { Mutation } from '@/lib/contract/sync';
import { getRecordKey } from '@/lib/contract/sync-rules';
import { unconfirmedMutations } from '@/lib/storage/schema';

import type { AccountScope } from './sync-context';

function filterByRecords(ownerId: string, mutations: Mutation[]): SQL | undefined {
  return and(
    inArray(unconfirmedMutations.recordKey, mutations.map(getRecordKey)),
    eq(unconfirmedMutations.ownerId, ownerId),
  );
}

/** Adds the ids of earlier sends without a result, so that an edit cannot conflict with them. */
export async function attachUnconfirmedIds(
  { database, ownerId }: AccountScope,
  mutations: Mutation[],
): Promise<Mutation[]> {
  const rows = await database
    .select()
    .from(unconfirmedMutations)
    .where(filterByRecords(ownerId, mutations))
    .orderBy(unconfirmedMutations.sequence);
  return mutations.map((mutation) => {
    // The server takes the listed mutations as superseded, and a re-upload supersedes nothing.
    if (mutation.syncState === 'synced') return mutation;
    const recordKey = getRecordKey(mutation);
    const unconfirmedMutationIds = rows
      .filter((row) => row.recordKey === recordKey && row.mutationId !== mutation.mutationId)
      .map((row) => row.mutationId)
      .slice(-MAX_MUTATION_IDS);
    return { ...mutation, unconfirmedMutationIds };
  });
}

export async function addUnconfirmedIds(
  { database, ownerId }: AccountScope,
  mutations: Mutation[],
): Promise<void> {
  const rows = mutations.map((mutation) => ({
    ownerId,
    recordKey: getRecordKey(mutation),
    mutationId: mutation.mutationId,
  }));
  await database.insert(unconfirmedMutations).values(rows).onConflictDoNothing();
}

export async function deleteUnconfirmedIds(
  { database, ownerId }: AccountScope,
  mutations: Mutation[],
): Promise<void> {
  await database.delete(unconfirmedMutations).where(filterByRecords(ownerId, mutations));
}
