import { and, gt, sql } from 'drizzle-orm';

import type { RecordKind } from '@/lib/contract/sync';
import { reconcileBirthTime } from '@/lib/features/profiles/birth-time';
import type { Database } from '@/lib/platform/storage/local-store';
import {
  filterVisible,
  getRecordContent,
  RECORD_TABLES,
  type RecordRow,
  type RecordTable,
} from '@/lib/platform/storage/records';

import { isMessageSettled, type RecordLists } from './export-format';
import { createProgressCounter, type ProgressListener } from './progress';

const READ_PAGE_SIZE = 1000;
const ROW_ID = sql<number>`rowid`;

async function selectContents<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  userId: string | null,
  countRecords: (recordCount: number) => void,
): Promise<RecordLists[Kind]> {
  const table: RecordTable = RECORD_TABLES[kind];
  const contents: unknown[] = [];
  let lastRowId = 0;
  for (;;) {
    const page = await database
      .select({ rowId: ROW_ID, row: table })
      .from(table)
      .where(and(gt(ROW_ID, lastRowId), filterVisible(table, userId)))
      .orderBy(ROW_ID)
      .limit(READ_PAGE_SIZE);
    if (page.length === 0) return contents as RecordLists[Kind];
    contents.push(...page.map(({ row }) => getRecordContent(row as RecordRow)));
    lastRowId = page[page.length - 1].rowId;
    countRecords(page.length);
  }
}

/** Sync can deliver a child before its parent, and a parent can belong to a hidden account. */
function removeDanglingReferences(records: RecordLists): RecordLists {
  const profileIds = new Set<string | null>(records.profile.map(({ id }) => id));
  const conversationIds = new Set(records.conversation.map(({ id }) => id));
  return {
    ...records,
    conversation: records.conversation.map((conversation) =>
      profileIds.has(conversation.profileId) ? conversation : { ...conversation, profileId: null },
    ),
    message: records.message.filter(({ conversationId }) => conversationIds.has(conversationId)),
  };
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
  const selectKind = <Kind extends RecordKind>(kind: Kind): Promise<RecordLists[Kind]> =>
    selectContents(database, kind, userId, countRecords);

  return removeDanglingReferences({
    // An import refuses the whole file for one profile whose time fields disagree.
    profile: (await selectKind('profile')).map(reconcileBirthTime),
    conversation: await selectKind('conversation'),
    message: (await selectKind('message')).filter(isMessageSettled),
    saved: await selectKind('saved'),
  });
}
