import { and, eq, sql, type SQL } from 'drizzle-orm';

import { replaceIdsInText, type IdMap } from '@/lib/contract/id-map';
import { listReferenceFields } from '@/lib/contract/record-references';
import { RECORD_KINDS, type RecordKind } from '@/lib/contract/record-registry';

import type { Database } from './local-store';
import { getRecordColumn, NEW_UUID, RECORD_TABLES, ROW_ID, type RecordTable } from './records';

/**
 * Turns the records that match `condition` into local records with new ids, so that a later pull
 * cannot collide with them. The caller must pass the result to `updateReferences`.
 */
export async function detachRecords(
  database: Database,
  kind: RecordKind,
  condition: SQL | undefined,
): Promise<IdMap> {
  const table = RECORD_TABLES[kind];
  const idColumns = { rowId: ROW_ID, id: table.id };
  const oldRows = await database.select(idColumns).from(table).where(condition);
  const newRows = await database
    .update(table)
    .set({
      id: NEW_UUID,
      sourceId: sql`case when ${table.syncState} = 'synced' then ${table.id} end`,
      syncState: 'local',
      baseRevision: 0,
      history: [],
    })
    .where(condition)
    .returning(idColumns);
  const idsByRowId = new Map(newRows.map(({ rowId, id }) => [rowId, id]));
  return new Map(oldRows.map(({ rowId, id }) => [id, idsByRowId.get(rowId)!]));
}

/** Applies `newIds` to the references in the rows that `filterRows` selects. */
export async function updateReferences(
  database: Database,
  newIds: IdMap,
  filterRows: (table: RecordTable) => SQL | undefined,
  otherChanges: { syncState?: 'pending'; mutationId?: SQL } = {},
): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const table = RECORD_TABLES[kind];
    for (const field of listReferenceFields(kind)) {
      const column = getRecordColumn(kind, field);
      const rows = await database
        .selectDistinct({ value: sql<string>`coalesce(${column}, '')` })
        .from(table)
        .where(filterRows(table));
      for (const { value } of rows) {
        const newValue = replaceIdsInText(value, newIds);
        if (newValue === value) continue;
        await database
          .update(table)
          .set({ [field]: newValue, ...otherChanges })
          .where(and(eq(column, value), filterRows(table)));
      }
    }
  }
}
