import type { Mutation, MutationResult, ServerRecord } from '@/lib/contract/sync';
import { getFullHistory } from '@/lib/contract/sync-decision';

import type { MutationSource } from './select-mutations';
import { storeServerRecords } from './store-server-records';
import type { AccountScope } from './sync-context';
import { markSynced } from './sync-states';

/** Stores the outcome of each applied mutation. `results` has the order of `mutations`. */
export async function applyResults(
  scope: AccountScope,
  source: MutationSource,
  mutations: Mutation[],
  results: MutationResult[],
): Promise<void> {
  const applied = mutations.filter((_, index) => results[index].status === 'applied');
  await markSynced(scope, source, applied);

  const serverVersions = mutations.flatMap((mutation, index): ServerRecord[] => {
    const result = results[index];
    if (result.status !== 'applied') return [];
    const { latest, revision } = result;
    return [latest ?? { ...mutation, revision, history: getFullHistory(mutation) }];
  });
  await storeServerRecords(scope, serverVersions);
}
