import { and, eq, ne, sql } from 'drizzle-orm';

import { mapRecordKinds, RECORD_KINDS, type RecordKind } from '@/lib/contract/record-registry';
import { describeRecordCounts } from '@/lib/features/account/account-text';
import type { Locale } from '@/lib/platform/i18n/locale';
import type { Database } from '@/lib/platform/storage/local-store';
import { filterVisible, RECORD_TABLES } from '@/lib/platform/storage/records';

export interface UnsyncedCounts extends Record<RecordKind, number> {
  /** How many of the counted records belong to another account, and so are not in an export. */
  hidden: number;
  /** Synced records of signed-out accounts, which may have been deleted from another device. */
  unverified: number;
}

/** Counts the records of every owner whose latest version exists only on this device. */
export async function countUnsyncedRecords(
  database: Database,
  userId: string | null,
): Promise<UnsyncedCounts> {
  const counts: UnsyncedCounts = { ...mapRecordKinds(() => 0), hidden: 0, unverified: 0 };
  for (const kind of RECORD_KINDS) {
    const table = RECORD_TABLES[kind];
    const isUnsynced = ne(table.syncState, 'synced');
    const visibleCount = await database.$count(
      table,
      and(isUnsynced, filterVisible(table, userId)),
    );
    counts[kind] = await database.$count(table, isUnsynced);
    counts.hidden += counts[kind] - visibleCount;
    counts.unverified += await database.$count(
      table,
      and(eq(table.syncState, 'synced'), sql`${table.ownerId} is not ${userId}`),
    );
  }
  return counts;
}

/** `text` reads like "2 profiles and 1 saved item", and is empty when `count` is 0. */
export function summarizeRecordCounts(
  getCount: (kind: RecordKind) => number,
  locale: Locale,
): {
  count: number;
  text: string;
} {
  const counts = RECORD_KINDS.map((kind) => ({ category: kind, count: getCount(kind) }));
  return {
    count: counts.reduce((sum, { count }) => sum + count, 0),
    text: describeRecordCounts(
      counts.filter(({ count }) => count > 0),
      locale,
    ),
  };
}
