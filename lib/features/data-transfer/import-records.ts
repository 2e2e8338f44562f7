import { RECORD_KINDS } from '@/lib/contract/record-registry';
import type { Database } from '@/lib/platform/storage/local-store';
import { inheritOwners } from '@/lib/platform/storage/record-owners';
import { insertRecords } from '@/lib/platform/storage/records';

import type { ImportPlan } from './plan-import';
import { createProgressCounter, type ProgressListener } from './progress';

const INSERT_BATCH_SIZE = 500;

/** Inserts `additions` as local records of `userId`, so that signing out hides them. */
export async function insertAdditions(
  database: Database,
  additions: ImportPlan['additions'],
  userId: string | null,
  onProgress: ProgressListener,
): Promise<void> {
  const totalCount = RECORD_KINDS.reduce((sum, kind) => sum + additions[kind].length, 0);
  const countRecords = createProgressCounter(totalCount, onProgress);
  for (const kind of RECORD_KINDS) {
    const records = additions[kind];
    for (let startIndex = 0; startIndex < records.length; startIndex += INSERT_BATCH_SIZE) {
      const batch = records.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
      await insertRecords(database, kind, batch, userId, { isLocal: true });
      countRecords(batch.length);
    }
  }
  await inheritOwners(database, userId);
}
