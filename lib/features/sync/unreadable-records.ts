import { and, eq, inArray, type SQL } from 'drizzle-orm';
import * as v from 'valibot';

import { MAX_PAGE_SIZE } from '@/lib/contract/limits';
import { parseIfValid } from '@/lib/contract/parse-input';
import { serverRecordSchema, type SyncCollection, type UnparsedRecord } from '@/lib/contract/sync';
import { getRecordKey } from '@/lib/contract/sync-rules';
import { unreadableRecords } from '@/lib/platform/storage/schema';

import { storeServerRecords } from './store-server-records';
import type { AccountScope, SyncContext } from './sync-context';

function filterCollection(ownerId: string, collection: SyncCollection): SQL | undefined {
  return and(eq(unreadableRecords.ownerId, ownerId), eq(unreadableRecords.collection, collection));
}

/** Stores the records that parse, and keeps the others as received, for a later app version. */
export async function storePulledRecords(
  scope: AccountScope,
  collection: SyncCollection,
  records: UnparsedRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const { database, ownerId } = scope;
  const parsedRecords = records.map((record) => parseIfValid(serverRecordSchema, record));
  await storeServerRecords(
    scope,
    parsedRecords.filter((record) => record !== undefined),
  );

  const hasPulledKey = inArray(unreadableRecords.recordKey, records.map(getRecordKey));
  await database
    .delete(unreadableRecords)
    .where(and(filterCollection(ownerId, collection), hasPulledKey));
  const rows = records
    .filter((_, index) => !parsedRecords[index])
    .map((record) => ({ ownerId, collection, recordKey: getRecordKey(record), record }));
  if (rows.length > 0) await database.insert(unreadableRecords).values(rows);
}

/**
 * Stores the kept records that now parse, and returns the count of the others. Call it after a
 * complete pull, which has replaced every outdated one.
 */
export async function retryUnreadableRecords(
  { runTransaction }: SyncContext,
  collection: SyncCollection,
): Promise<number> {
  const rows = await runTransaction(async ({ database, ownerId }) =>
    database.select().from(unreadableRecords).where(filterCollection(ownerId, collection)),
  );
  const readable = rows
    .map(({ record }) => record)
    .filter((record) => v.is(serverRecordSchema, record));
  for (let start = 0; start < readable.length; start += MAX_PAGE_SIZE) {
    const page = readable.slice(start, start + MAX_PAGE_SIZE);
    await runTransaction((scope) => storePulledRecords(scope, collection, page));
  }
  return rows.length - readable.length;
}

export async function deleteUnreadableRecords(
  { database, ownerId }: AccountScope,
  collection: SyncCollection,
): Promise<void> {
  await database.delete(unreadableRecords).where(filterCollection(ownerId, collection));
}
