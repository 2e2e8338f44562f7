import type { Mutation, MutationResult, ServerRecord } from '@/lib/contract/sync';
import { getFullHistory } from '@/lib/contract/sync-decision';

import { convertToLocalIds } from './id-aliases';
import { resolveConflict } from './resolve-conflict';
import type { MutationSource } from './select-mutations';
import { storeServerRecords } from './store-server-records';
import type { AccountScope } from './sync-context';
import { markSynced } from './sync-states';

function getServerVersion(mutation: Mutation, result: MutationResult): ServerRecord | null {
  if (result.status === 'invalid') return null;
  if (result.status === 'conflict') return result.latest;
  return (
    result.latest ?? { ...mutation, revision: result.revision, history: getFullHistory(mutation) }
  );
}

/** Applies the reply to one push. `results` has the order of `sentMutations`. */
export async function applyResults(
  scope: AccountScope,
  source: MutationSource,
  sentMutations: Mutation[],
  results: MutationResult[],
): Promise<void> {
  const mutations = await convertToLocalIds(scope, sentMutations);
  const applied = mutations.filter((_, index) => results[index].status === 'applied');
  await markSynced(scope, source, applied);

  for (const [index, mutation] of mutations.entries()) {
    const result = results[index];
    if (result.status === 'conflict') await resolveConflict(scope, mutation, result.latest);
  }

  const serverVersions = sentMutations
    .map((mutation, index) => getServerVersion(mutation, results[index]))
    .filter((version) => version !== null);
  await storeServerRecords(scope, serverVersions);
}
