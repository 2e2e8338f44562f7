import { and, eq, type SQL } from 'drizzle-orm';

import type { RecordKind } from '@/lib/contract/sync';
import type { Database } from '@/lib/platform/storage/local-store';
import { RECORD_KINDS, RECORD_TABLES } from '@/lib/platform/storage/records';
import { tombstones } from '@/lib/platform/storage/schema';

import { filterSendableRecords } from './select-mutations';

/** Lists only the categories whose count is above zero. */
export type RecordCounts = { category: RecordKind | 'deletion'; count: number }[];

/** A write to one of these tables can leave a change to push. */
export const SYNCED_TABLES = [...Object.values(RECORD_TABLES), tombstones];

async function countByKind(
  database: Database,
  buildCondition: (kind: RecordKind) => SQL | undefined,
): Promise<RecordCounts> {
  const counts: RecordCounts = [];
  for (const kind of RECORD_KINDS) {
    const count = await database.$count(RECORD_TABLES[kind], buildCondition(kind));
    if (count > 0) counts.push({ category: kind, count });
  }
  return counts;
}

export function countGuestRecords(database: Database): Promise<RecordCounts> {
  return countByKind(database, (kind) => eq(RECORD_TABLES[kind].syncState, 'local'));
}

export async function countPendingChanges(
  database: Database,
  ownerId: string,
): Promise<RecordCounts> {
  const counts = await countByKind(database, (kind) =>
    filterSendableRecords(ownerId, kind, 'pending'),
  );
  const isPendingDeletion = and(
    eq(tombstones.syncState, 'deleted'),
    eq(tombstones.ownerId, ownerId),
  );
  const deletionCount = await database.$count(tombstones, isPendingDeletion);
  if (deletionCount > 0) counts.push({ category: 'deletion', count: deletionCount });
  return counts;
}
