import { and, eq, inArray } from 'drizzle-orm';

import { FIELD_REFERENCES } from '@/lib/contract/record-references';
import type { RecordKind } from '@/lib/contract/record-registry';

import type { Database } from './local-store';
import { countRecords, type RecordCounts, type RecordSelection } from './record-counts';
import { deleteRecords, filterVisible, getRecordColumn, RECORD_TABLES } from './records';

interface DeletionTarget {
  kind: RecordKind;
  id: string;
}

/** The children that are deleted with `parents`. Those of a hidden account are never included. */
function listDependents(
  database: Database,
  parents: RecordSelection,
  userId: string | null,
): RecordSelection[] {
  const parentTable = RECORD_TABLES[parents.kind];
  const parentIds = database
    .select({ id: parentTable.id })
    .from(parentTable)
    .where(parents.condition);
  return FIELD_REFERENCES.filter(
    ({ parentKind, onDelete }) => parentKind === parents.kind && onDelete === 'cascade',
  ).map(({ kind, field }) => ({
    kind,
    condition: and(
      inArray(getRecordColumn(kind, field), parentIds),
      filterVisible(RECORD_TABLES[kind], userId),
    ),
  }));
}

async function deleteRecursively(
  database: Database,
  selection: RecordSelection,
  userId: string | null,
): Promise<void> {
  for (const dependents of listDependents(database, selection, userId)) {
    await deleteRecursively(database, dependents, userId);
  }
  await deleteRecords(database, selection.kind, selection.condition);
}

function selectTarget({ kind, id }: DeletionTarget, userId: string | null): RecordSelection {
  const table = RECORD_TABLES[kind];
  return { kind, condition: and(eq(table.id, id), filterVisible(table, userId)) };
}

/** Deletes a record that `userId` can see, and every record whose reference to it cascades. */
export function deleteWithDependents(
  database: Database,
  target: DeletionTarget,
  userId: string | null,
): Promise<void> {
  return deleteRecursively(database, selectTarget(target, userId), userId);
}

/** Counts the direct children that `deleteWithDependents` would delete. */
export function countDependents(
  database: Database,
  target: DeletionTarget,
  userId: string | null,
): Promise<RecordCounts> {
  return countRecords(database, listDependents(database, selectTarget(target, userId), userId));
}
