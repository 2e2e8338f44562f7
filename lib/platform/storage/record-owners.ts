import { and, eq, isNull, sql } from 'drizzle-orm';

import { FIELD_REFERENCES } from '@/lib/contract/record-references';
import type { RecordKind } from '@/lib/contract/record-registry';

import type { Database } from './local-store';
import { filterLocalRecords, filterVisible, getRecordColumn, RECORD_TABLES } from './records';

/** True if the record exists, and belongs to an account other than `userId`. */
export async function isRecordHidden(
  database: Database,
  { kind, id }: { kind: RecordKind; id: string },
  userId: string | null,
): Promise<boolean> {
  const table = RECORD_TABLES[kind];
  const [row] = await database
    .select({ ownerId: table.ownerId })
    .from(table)
    .where(eq(table.id, id));
  return Boolean(row?.ownerId) && row.ownerId !== userId;
}

/** Gives each local record that `userId` can see the owner of its required parent. It stays local. */
export async function inheritOwners(database: Database, userId: string | null): Promise<void> {
  for (const { kind, field, parentKind, isRequired } of FIELD_REFERENCES) {
    if (!isRequired) continue;
    const children = RECORD_TABLES[kind];
    const parents = RECORD_TABLES[parentKind];
    await database
      .update(children)
      .set({ ownerId: parents.ownerId })
      .from(parents)
      .where(
        and(
          eq(getRecordColumn(kind, field), parents.id),
          sql`${children.ownerId} is not ${parents.ownerId}`,
          filterLocalRecords(children, userId),
          filterVisible(parents, userId),
        ),
      );
  }
}

/**
 * Gives a guest record and its required children to `userId`, so that signing out hides the text
 * that the account adds to it. They stay local. Any other record is left unchanged.
 */
export async function transferGuestRecord(
  database: Database,
  { kind, id }: { kind: RecordKind; id: string },
  userId: string | null,
): Promise<void> {
  if (userId === null) return;
  const table = RECORD_TABLES[kind];
  const transferredRows = await database
    .update(table)
    .set({ ownerId: userId })
    .where(and(eq(table.id, id), isNull(table.ownerId)))
    .returning({ id: table.id });
  if (transferredRows.length > 0) await inheritOwners(database, userId);
}
