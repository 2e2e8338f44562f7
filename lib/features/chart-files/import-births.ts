import type { FileBirth } from '@/lib/domain/chart-files';
import {
  createProgressCounter,
  type ProgressListener,
} from '@/lib/features/data-transfer/progress';
import type { Services } from '@/lib/platform/services/services';
import { insertRecords } from '@/lib/platform/storage/records';

import { findDuplicates } from './find-duplicates';
import { createProfileDraft, type OffsetSource } from './profile-draft';

const INSERT_BATCH_SIZE = 250;

interface ImportRequest {
  births: FileBirth[];
  offsetSource: OffsetSource;
  userId: string | null;
  onProgress: ProgressListener;
}

/** Adds every new birth or none, and returns their number. */
export function importBirths(
  { store, createId }: Pick<Services, 'store' | 'createId'>,
  { births, offsetSource, userId, onProgress }: ImportRequest,
): Promise<number> {
  return store.write(async (database) => {
    // Sync can have added profiles since the preview.
    const duplicates = await findDuplicates(database, births, userId);
    const startTime = Date.now();
    const profiles = births
      .filter((birth) => !duplicates.has(birth))
      .map((birth, index) => {
        // A millisecond apart, the profiles keep the order of the file.
        const createdAt = new Date(startTime + index).toISOString();
        return {
          ...createProfileDraft(birth, offsetSource),
          id: createId(),
          createdAt,
          updatedAt: createdAt,
        };
      });

    const countProfiles = createProgressCounter(profiles.length, onProgress);
    for (let startIndex = 0; startIndex < profiles.length; startIndex += INSERT_BATCH_SIZE) {
      const batch = profiles.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
      await insertRecords(database, 'profile', batch, userId);
      countProfiles(batch.length);
    }
    return profiles.length;
  });
}
