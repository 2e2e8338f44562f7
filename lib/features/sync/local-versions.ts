import type { RecordKind } from '@/lib/contract/record-registry';
import { RECORD_TABLES, type RecordRow } from '@/lib/platform/storage/records';
import { tombstones } from '@/lib/platform/storage/schema';

import { filterRecords, filterTombstones, type AccountScope } from './sync-context';

export type Tombstone = typeof tombstones.$inferSelect;
type RecordAddress = { kind: RecordKind; id: string };

export async function findRow(
  { database, ownerId }: AccountScope,
  record: RecordAddress,
): Promise<RecordRow | undefined> {
  const isRecord = filterRecords(ownerId, record.kind, [record]);
  const [row] = await database.select().from(RECORD_TABLES[record.kind]).where(isRecord);
  return row;
}

export async function findTombstone(
  { database, ownerId }: AccountScope,
  record: RecordAddress,
): Promise<Tombstone | undefined> {
  const isTombstone = filterTombstones(ownerId, record.kind, [record]);
  const [tombstone] = await database.select().from(tombstones).where(isTombstone);
  return tombstone;
}

/** Removes the record or its tombstone from this device only. */
export async function deleteVersion(
  { database, ownerId }: AccountScope,
  record: RecordAddress,
): Promise<void> {
  const { kind } = record;
  await database.delete(RECORD_TABLES[kind]).where(filterRecords(ownerId, kind, [record]));
  await database.delete(tombstones).where(filterTombstones(ownerId, kind, [record]));
}
