import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { RecordKind } from '@/lib/contract/record-registry';
import type { Backend } from '@/lib/platform/services/backend';
import type { Database } from '@/lib/platform/storage/local-store';
import { RECORD_TABLES, type RecordRow } from '@/lib/platform/storage/records';
import { messages, tombstones } from '@/lib/platform/storage/schema';

/** One account's view of an open transaction. */
export interface AccountScope {
  database: Database;
  ownerId: string;
  createId(): string;
}

/** Transactions are short and never span a request, so screens can read between them. */
export interface SyncContext {
  backend: Backend;
  token: string;
  runTransaction<Result>(work: (scope: AccountScope) => Promise<Result>): Promise<Result>;
}

type Identified = { id: string };

export function filterRecords(
  ownerId: string,
  kind: RecordKind,
  records: Identified[],
): SQL | undefined {
  const table = RECORD_TABLES[kind];
  const ids = records.map(({ id }) => id);
  return and(eq(table.ownerId, ownerId), inArray(table.id, ids));
}

export function filterTombstones(
  ownerId: string,
  kind: RecordKind,
  records: Identified[],
): SQL | undefined {
  const ids = records.map(({ id }) => id);
  return and(
    eq(tombstones.ownerId, ownerId),
    eq(tombstones.kind, kind),
    inArray(tombstones.id, ids),
  );
}

/** A message that is unfinished or failed stays on its device. */
export function filterSendableRecords(
  ownerId: string,
  kind: RecordKind,
  syncState: RecordRow['syncState'],
): SQL | undefined {
  const table = RECORD_TABLES[kind];
  return and(
    eq(table.syncState, syncState),
    eq(table.ownerId, ownerId),
    kind === 'message' ? inArray(messages.status, ['complete', 'stopped']) : undefined,
  );
}

export function filterTombstonesByState(
  ownerId: string,
  kind: RecordKind,
  syncState: RecordRow['syncState'],
): SQL | undefined {
  return and(
    eq(tombstones.syncState, syncState),
    eq(tombstones.ownerId, ownerId),
    eq(tombstones.kind, kind),
  );
}
