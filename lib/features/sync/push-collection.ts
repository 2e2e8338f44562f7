import { MAX_BODY_BYTES } from '@/lib/contract/limits';
import type { Mutation, MutationResult, SyncCollection } from '@/lib/contract/sync';

import { listSources, type MutationSource } from './mutation-sources';
import { resolveConflict } from './resolve-conflict';
import { selectMutations } from './select-mutations';
import type { AccountScope, SyncContext } from './sync-context';
import { applyResults, markSent } from './sync-states';

export type RejectionReason = Extract<MutationResult, { status: 'invalid' }>['reason'];

interface PushOutcome {
  /** Why the server rejected a record, which stays pending, or null. */
  rejection: RejectionReason | null;
  hasConflicts: boolean;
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
): Promise<Mutation[]> {
  const mutations = limitToBodySize(await selectMutations(scope, source, afterId));
  await markSent(scope, source, mutations);
  return mutations;
}

/** Pushes each pending change once. Unless `resolvesConflicts`, one that conflicts stays pending. */
export async function pushCollection(
  { backend, token, runTransaction }: SyncContext,
  collection: SyncCollection,
  { resolvesConflicts = false } = {},
): Promise<PushOutcome> {
  const outcome: PushOutcome = { rejection: null, hasConflicts: false };
  const sources = listSources(collection);
  // The outcome for an edited conversation depends on those for its messages.
  if (resolvesConflicts) sources.reverse();
  for (const source of sources) {
    let afterId = '';
    while (true) {
      const mutations = await runTransaction((scope) => prepareBatch(scope, source, afterId));
      if (mutations.length === 0) break;
      const { results } = await backend.pushRecords(token, collection, mutations);
      await runTransaction(async (scope) => {
        await applyResults(scope, source, mutations, results);
        for (const [index, result] of results.entries()) {
          if (result.status === 'invalid') outcome.rejection = result.reason;
          if (result.status !== 'conflict') continue;
          outcome.hasConflicts = true;
          if (resolvesConflicts) await resolveConflict(scope, mutations[index], result.latest);
        }
      });
      afterId = mutations[mutations.length - 1].id;
    }
  }
  return outcome;
}
