import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import isEqual from 'fast-deep-equal';

import type { RecordKind, ServerRecord } from '@/lib/contract/sync';
import {
  getRecordContent,
  RECORD_KINDS,
  RECORD_TABLES,
  type RecordRow,
  type RecordTable,
} from '@/lib/platform/storage/records';
import { tombstones } from '@/lib/platform/storage/schema';

import { convertToLocalIds } from './id-aliases';
import { resolveIdCollisions } from './id-collisions';
import { filterRecords, filterTombstones, type AccountScope } from './sync-context';

type SyncedColumns = Pick<RecordRow, 'baseRevision' | 'history' | 'mutationId'> & {
  ownerId: string;
  syncState: 'synced';
};

function buildSyncedColumns(ownerId: string, record: ServerRecord): SyncedColumns {
  const { revision, history, mutationId } = record;
  return { ownerId, syncState: 'synced', baseRevision: revision, history, mutationId };
}

/** The SET clause of an upsert that takes each column but the id from the inserted row. */
function buildOverwriteClause(table: RecordTable | typeof tombstones): Record<string, SQL> {
  const names = Object.keys(getTableColumns(table)).filter((name) => name !== 'id');
  return Object.fromEntries(
    names.map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
  );
}

function excludeIds(records: ServerRecord[], excluded: { id: string }[]): ServerRecord[] {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return records.filter(({ id }) => !excludedIds.has(id));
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
  const remaining = excludeIds(records, pendingEdits);
  if (remaining.length === 0) return;

  await database
    .insert(tombstones)
    .values(
      remaining.map((record) => ({ kind, id: record.id, ...buildSyncedColumns(ownerId, record) })),
    )
    .onConflictDoUpdate({
      target: [tombstones.ownerId, tombstones.kind, tombstones.id],
      set: buildOverwriteClause(tombstones),
      setWhere: eq(tombstones.syncState, 'synced'),
    });
}

/** A pull returns the device's own uploads too, and reading them costs less than rewriting them. */
async function listAlreadyStored(
  { database, ownerId }: AccountScope,
  kind: RecordKind,
  records: ServerRecord[],
): Promise<ServerRecord[]> {
  const rows = await database
    .select()
    .from(RECORD_TABLES[kind])
    .where(filterRecords(ownerId, kind, records));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return records.filter(({ id, revision, history, content }) => {
    const row = rowsById.get(id);
    return (
      row?.baseRevision === revision &&
      isEqual(row.history, history) &&
      isEqual(getRecordContent(row), content)
    );
  });
}

async function storeLiveRecords(
  scope: AccountScope,
  kind: RecordKind,
  records: ServerRecord[],
): Promise<void> {
  const { database, ownerId } = scope;
  const isTombstoneOfRecords = filterTombstones(ownerId, kind, records);
  await database
    .delete(tombstones)
    .where(and(isTombstoneOfRecords, eq(tombstones.syncState, 'synced')));
  const pendingDeletions = await database.select().from(tombstones).where(isTombstoneOfRecords);
  const alreadyStored = await listAlreadyStored(scope, kind, records);
  const remaining = excludeIds(records, [...pendingDeletions, ...alreadyStored]);
  if (remaining.length === 0) return;

  const table: RecordTable = RECORD_TABLES[kind];
  const rows = (await resolveIdCollisions(scope, kind, remaining)).flatMap((record) =>
    record.content
      ? [{ ...record.content, renameId: record.renameId, ...buildSyncedColumns(ownerId, record) }]
      : [],
  );
  await database
    .insert(table)
    .values(rows)
    .onConflictDoUpdate({
      target: table.id,
      set: buildOverwriteClause(table),
      setWhere: eq(table.syncState, 'synced'),
    });
}

/** Stores the server's versions in bulk. A pending edit or deletion is never overwritten. */
export async function storeServerRecords(
  scope: AccountScope,
  remoteRecords: ServerRecord[],
): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const recordsOfKind = remoteRecords.filter((record) => record.kind === kind);
    if (recordsOfKind.length === 0) continue;
    // Converted for each kind in turn, because storing a parent can create an alias.
    const records = await convertToLocalIds(scope, recordsOfKind);
    const live = records.filter(({ content }) => content !== null);
    const deleted = records.filter(({ content }) => content === null);
    if (live.length > 0) await storeLiveRecords(scope, kind, live);
    if (deleted.length > 0) await storeTombstones(scope, kind, deleted);
  }
}
