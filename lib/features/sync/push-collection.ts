import { MAX_BODY_BYTES } from '@/lib/contract/limits';
import {
  COLLECTION_BY_KIND,
  type Mutation,
  type MutationResult,
  type SyncCollection,
} from '@/lib/contract/sync';
import { RECORD_KINDS } from '@/lib/platform/storage/records';

import { applyResults } from './apply-results';
import { convertToRemoteIds } from './id-aliases';
import { selectMutations, type MutationSource } from './select-mutations';
import type { AccountScope, SyncContext } from './sync-context';
import { markPending, markSent } from './sync-states';

export type RejectionReason = Extract<MutationResult, { status: 'invalid' }>['reason'];

interface Batch {
  mutations: Mutation[];
  lastLocalId: string;
}

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Keeps at least one mutation, so that a push always advances. */
function limitToBodySize(mutations: Mutation[]): Mutation[] {
  let bodyBytes = countJsonBytes({ records: [] });
  for (const [index, mutation] of mutations.entries()) {
    bodyBytes += countJsonBytes(mutation) + ','.length;
    if (bodyBytes > MAX_BODY_BYTES) return mutations.slice(0, Math.max(index, 1));
  }
  return mutations;
}

async function prepareBatch(
  scope: AccountScope,
  source: MutationSource,
  afterId: string,
): Promise<Batch | null> {
  const localMutations = await selectMutations(scope, source, afterId);
  if (localMutations.length === 0) return null;

  const mutations = limitToBodySize(await convertToRemoteIds(scope, localMutations));
  await markSent(scope, source, localMutations.slice(0, mutations.length));
  return { mutations, lastLocalId: localMutations[mutations.length - 1].id };
}

/** Deletions go first, children before parents; then records, parents before children. */
function listSources(collection: SyncCollection): MutationSource[] {
  const kinds = RECORD_KINDS.filter((kind) => COLLECTION_BY_KIND[kind] === collection);
  const deletions = kinds.map((kind): MutationSource => ({ kind, table: 'tombstones' }));
  const records = kinds.map((kind): MutationSource => ({ kind, table: 'records' }));
  return [...deletions.reverse(), ...records];
}

/** Makes the next push send the collection's synced records and tombstones again. */
export async function queueReupload(
  scope: AccountScope,
  collection: SyncCollection,
): Promise<void> {
  for (const source of listSources(collection)) await markPending(scope, source);
}

/** Returns the reason for the last record that the server rejected, or null. It stays pending. */
export async function pushCollection(
  { backend, token, runTransaction }: SyncContext,
  collection: SyncCollection,
): Promise<RejectionReason | null> {
  let rejection: RejectionReason | null = null;
  for (const source of listSources(collection)) {
    let batch = await runTransaction((scope) => prepareBatch(scope, source, ''));
    while (batch) {
      const { mutations, lastLocalId }: Batch = batch;
      const { results } = await backend.pushRecords(token, collection, mutations);
      await runTransaction((scope) => applyResults(scope, source, mutations, results));
      rejection = results.find((result) => result.status === 'invalid')?.reason ?? rejection;
      batch = await runTransaction((scope) => prepareBatch(scope, source, lastLocalId));
    }
  }
  return rejection;
}
