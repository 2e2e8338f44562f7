import { and, eq, sql } from 'drizzle-orm';

import { FIELD_REFERENCES } from '@/lib/contract/record-references';

import type { Database } from './local-store';
import { filterLocalRecords, filterVisible, getRecordColumn, RECORD_TABLES } from './records';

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
