import { and, eq } from 'drizzle-orm';

import { RECORD_KINDS } from '@/lib/contract/record-registry';
import type { Database } from '@/lib/platform/storage/local-store';
import { countRecords, type RecordCounts } from '@/lib/platform/storage/record-counts';
import { filterLocalRecords, RECORD_TABLES } from '@/lib/platform/storage/records';
import { tombstones } from '@/lib/platform/storage/schema';

import { filterSendableRecords } from './sync-context';

/** A write to one of these tables can leave a change to push. */
export const SYNCED_TABLES = [...Object.values(RECORD_TABLES), tombstones];

export function countGuestRecords(database: Database, ownerId: string): Promise<RecordCounts> {
  const selections = RECORD_KINDS.map((kind) => ({
    kind,
    condition: filterLocalRecords(RECORD_TABLES[kind], ownerId),
  }));
  return countRecords(database, selections);
}

export async function countPendingChanges(
  database: Database,
  ownerId: string,
): Promise<RecordCounts> {
  const selections = RECORD_KINDS.map((kind) => ({
    kind,
    condition: filterSendableRecords(ownerId, kind, 'pending'),
  }));
  const counts = await countRecords(database, selections);
  const isPendingDeletion = and(
    eq(tombstones.syncState, 'deleted'),
    eq(tombstones.ownerId, ownerId),
  );
  const deletionCount = await database.$count(tombstones, isPendingDeletion);
  if (deletionCount > 0) counts.push({ category: 'deletion', count: deletionCount });
  return counts;
}
