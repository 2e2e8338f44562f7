import { and, gt } from 'drizzle-orm';

import {
  mapRecordKinds,
  RECORD_KINDS,
  type AnyContent,
  type RecordKind,
} from '@/lib/contract/record-registry';
import { reconcileBirthTime } from '@/lib/features/profiles/birth-time';
import type { Database } from '@/lib/platform/storage/local-store';
import {
  filterVisible,
  getRecordContent,
  RECORD_TABLES,
  ROW_ID,
  type RecordRow,
  type RecordTable,
} from '@/lib/platform/storage/records';

import { removeDanglingReferences } from './dangling-references';
import type { RecordLists } from './export-format';
import { createProgressCounter, type ProgressListener } from './progress';

const READ_PAGE_SIZE = 1000;

async function selectContents(
  database: Database,
  kind: RecordKind,
  userId: string | null,
  countRecords: (recordCount: number) => void,
): Promise<AnyContent[]> {
  const table: RecordTable = RECORD_TABLES[kind];
  const contents: AnyContent[] = [];
  let lastRowId = 0;
  for (;;) {
    const page = await database
      .select({ rowId: ROW_ID, row: table })
      .from(table)
      .where(and(gt(ROW_ID, lastRowId), filterVisible(table, userId)))
      .orderBy(ROW_ID)
      .limit(READ_PAGE_SIZE);
    if (page.length === 0) return contents;
    contents.push(...page.map(({ row }) => getRecordContent(row as RecordRow)));
    lastRowId = page[page.length - 1].rowId;
    countRecords(page.length);
  }
}

/** An import refuses an unfinished message, and a profile whose time fields disagree. */
function makeImportable(content: AnyContent): AnyContent[] {
  if ('timeCertainty' in content) return [reconcileBirthTime(content)];
  const isUnfinished = 'role' in content && ['sending', 'streaming'].includes(content.status);
  return isUnfinished ? [] : [content];
}

/** Every record that `userId` can see, in insertion order and without sync metadata. */
export async function readVisibleRecords(
  database: Database,
  userId: string | null,
  onProgress: ProgressListener,
): Promise<RecordLists> {
  let totalCount = 0;
  for (const table of Object.values(RECORD_TABLES)) {
    totalCount += await database.$count(table, filterVisible(table, userId));
  }
  const countRecords = createProgressCounter(totalCount, onProgress);
  const records: RecordLists = mapRecordKinds(() => []);
  for (const kind of RECORD_KINDS) {
    const contents = await selectContents(database, kind, userId, countRecords);
    records[kind] = contents.flatMap(makeImportable);
  }
  // Sync can deliver a child before its parent, and a parent can belong to a hidden account.
  return removeDanglingReferences(records);
}
