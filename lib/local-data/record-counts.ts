import { and, ne } from 'drizzle-orm';

import { formatList } from '@/lib/i18n/format-list';
import { i18n } from '@/lib/i18n/i18n';
import type { Database } from '@/lib/storage/local-store';
import { filterVisible, RECORD_KINDS, RECORD_TABLES } from '@/lib/storage/records';
import type { RecordKind } from '@/lib/storage/schema';

export interface UnsyncedCounts extends Record<RecordKind, number> {
  /** How many of the counted records belong to another account, and so are not in an export. */
  hidden: number;
}

/** Counts the records of every owner whose latest version exists only on this device. */
export async function countUnsyncedRecords(
  database: Database,
  userId: string | null,
): Promise<UnsyncedCounts> {
  const counts: UnsyncedCounts = { profile: 0, conversation: 0, message: 0, saved: 0, hidden: 0 };
  for (const kind of RECORD_KINDS) {
    const table = RECORD_TABLES[kind];
    const isUnsynced = ne(table.syncState, 'synced');
    const visibleCount = await database.$count(
      table,
      and(isUnsynced, filterVisible(table, userId)),
    );
    counts[kind] = await database.$count(table, isUnsynced);
    counts.hidden += counts[kind] - visibleCount;
  }
  return counts;
}

/** `text` reads like "2 profiles and 1 saved item", and is empty when `count` is 0. */
export function summarizeRecordCounts(getCount: (kind: RecordKind) => number): {
  count: number;
  text: string;
} {
  const kinds = RECORD_KINDS.filter((kind) => getCount(kind) > 0);
  return {
    count: kinds.reduce((sum, kind) => sum + getCount(kind), 0),
    text: formatList(kinds.map((kind) => i18n.t(`data:counts.${kind}`, { count: getCount(kind) }))),
  };
}
