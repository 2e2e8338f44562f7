import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import isEqual from 'fast-deep-equal';

import { RECORD_KINDS, type RecordKind } from '@/lib/contract/record-registry';
import type { ServerRecord } from '@/lib/contract/sync';
import { RECORD_TABLES, type RecordTable } from '@/lib/platform/storage/records';
import { tombstones } from '@/lib/platform/storage/schema';

import { announceRemoteResolutions } from './conflict-notices';
import type { Tombstone } from './local-versions';
import { detachCollidingRecords } from './record-ownership';
import { filterRecords, filterTombstones, type AccountScope } from './sync-context';

function buildSyncedColumns(ownerId: string, record: ServerRecord): Omit<Tombstone, 'kind'> {
  const { id, revision: baseRevision, history, mutationId, recoveryCount = 0 } = record;
  return { id, ownerId, syncState: 'synced', baseRevision, history, mutationId, recoveryCount };
}

/** The SET clause of an upsert that takes each column but the id from the inserted row. */
function buildOverwriteClause(table: RecordTable | typeof tombstones): Record<string, SQL> {
  const names = Object.keys(getTableColumns(table)).filter((name) => name !== 'id');
  return Object.fromEntries(
    names.map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
  );
}

async function storeTombstones(
  { database, ownerId }: AccountScope,
  kind: RecordKind,
  records: ServerRecord[],
): Promise<void> {
  const table = RECORD_TABLES[kind];
  const isOneOfRecords = filterRecords(ownerId, kind, records);
  await database.delete(table).where(and(isOneOfRecords, eq(table.syncState, 'synced')));
  const pendingEdits = await database.select({ id: table.id }).from(table).where(isOneOfRecords);
  const remaining = records.filter(({ id }) => !pendingEdits.some((row) => row.id === id));
  if (remaining.length === 0) return;

  await database
    .insert(tombstones)
    .values(remaining.map((record) => ({ kind, ...buildSyncedColumns(ownerId, record) })))
    .onConflictDoUpdate({
      target: [tombstones.ownerId, tombstones.kind, tombstones.id],
      set: buildOverwriteClause(tombstones),
      setWhere: eq(tombstones.syncState, 'synced'),
    });
}

async function storeLiveRecords(
  scope: AccountScope,
  kind: RecordKind,
  records: ServerRecord[],
): Promise<void> {
  const { database, ownerId } = scope;
  const table: RecordTable = RECORD_TABLES[kind];
  const isTombstone = filterTombstones(ownerId, kind, records);
  const deletions = await database.select().from(tombstones).where(isTombstone);
  await database.delete(tombstones).where(and(isTombstone, eq(tombstones.syncState, 'synced')));
  const rows = await database
    .select()
    .from(table)
    .where(filterRecords(ownerId, kind, records));
  const rowsById = new Map(rows.map((row) => [row.id, row]));

  const changedRows = [];
  for (const record of records) {
    const row = rowsById.get(record.id);
    const deletion = deletions.find(({ id }) => id === record.id);
    if (row?.syncState === 'pending' || deletion?.syncState === 'deleted') continue;
    const newRow = {
      // A field that the server's version lacks keeps its value from `row`.
      ...row,
      ...record.content!,
      ...buildSyncedColumns(ownerId, record),
      ...(kind === 'conversation' && { renameId: record.renameId ?? null }),
      isPartial: false,
    };
    // A pull also returns the device's own uploads, and comparing costs less than rewriting them.
    if (isEqual(newRow, row)) continue;
    changedRows.push(newRow);
    const localVersion = row ?? deletion;
    if (localVersion) await announceRemoteResolutions(scope, localVersion, record);
  }
  if (changedRows.length === 0) return;
  await database
    .insert(table)
    .values(changedRows)
    .onConflictDoUpdate({ target: table.id, set: buildOverwriteClause(table) });
}

/** Stores the server's versions in bulk. A pending edit or deletion is never overwritten. */
export async function storeServerRecords(
  scope: AccountScope,
  serverRecords: ServerRecord[],
): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const records = serverRecords.filter((record) => record.kind === kind);
    if (records.length === 0) continue;
    const ids = records.map(({ id }) => id);
    await detachCollidingRecords(scope, kind, ids);
    const live = records.filter(({ content }) => content !== null);
    const deleted = records.filter(({ content }) => content === null);
    if (live.length > 0) await storeLiveRecords(scope, kind, live);
    if (deleted.length > 0) await storeTombstones(scope, kind, deleted);
  }
}
