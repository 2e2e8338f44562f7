import type { SQL } from 'drizzle-orm';

import type { RecordKind } from '@/lib/contract/record-registry';

import type { Database } from './local-store';
import { RECORD_TABLES } from './records';

export interface RecordSelection {
  kind: RecordKind;
  condition: SQL | undefined;
}

/** Lists only the categories whose count is above zero. */
export type RecordCounts = { category: RecordKind | 'deletion'; count: number }[];

export async function countRecords(
  database: Database,
  selections: RecordSelection[],
): Promise<RecordCounts> {
  const counts: RecordCounts = [];
  for (const { kind, condition } of selections) {
    const count = await database.$count(RECORD_TABLES[kind], condition);
    if (count > 0) counts.push({ category: kind, count });
  }
  return counts;
}
