import { FIELD_REFERENCES, getFieldText } from '@/lib/contract/record-references';
import { RECORD_KINDS, type RecordKind } from '@/lib/contract/record-registry';
import type { Database } from '@/lib/platform/storage/local-store';
import { insertRecords, RECORD_TABLES } from '@/lib/platform/storage/records';

import type { Addition, ImportPlan } from './plan-import';
import { createProgressCounter, type ProgressListener } from './progress';

const INSERT_BATCH_SIZE = 500;

/** A record has the same owner as its required parent, which must already be stored. */
async function groupByOwner(
  database: Database,
  kind: RecordKind,
  records: Addition[],
): Promise<Map<string | null, Addition[]>> {
  const reference = FIELD_REFERENCES.find((other) => other.kind === kind && other.isRequired);
  if (!reference) return new Map([[null, records]]);

  const parents = RECORD_TABLES[reference.parentKind];
  const rows = await database.select({ id: parents.id, ownerId: parents.ownerId }).from(parents);
  const ownerIds = new Map(rows.map(({ id, ownerId }) => [id, ownerId]));
  const groups = new Map<string | null, Addition[]>();
  for (const record of records) {
    const ownerId = ownerIds.get(getFieldText(record, reference.field)) ?? null;
    const group = groups.get(ownerId) ?? [];
    group.push(record);
    groups.set(ownerId, group);
  }
  return groups;
}

/** Inserts `additions` as guest records, except those that join an account's required parent. */
export async function insertAdditions(
  database: Database,
  additions: ImportPlan['additions'],
  onProgress: ProgressListener,
): Promise<void> {
  const totalCount = RECORD_KINDS.reduce((sum, kind) => sum + additions[kind].length, 0);
  const countRecords = createProgressCounter(totalCount, onProgress);
  for (const kind of RECORD_KINDS) {
    for (const [ownerId, records] of await groupByOwner(database, kind, additions[kind])) {
      for (let startIndex = 0; startIndex < records.length; startIndex += INSERT_BATCH_SIZE) {
        const batch = records.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
        await insertRecords(database, kind, batch, ownerId);
        countRecords(batch.length);
      }
    }
  }
}
