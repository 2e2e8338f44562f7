import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { IdMap } from '@/lib/contract/id-map';
import { matchDuplicates } from '@/lib/contract/record-content';
import { replaceReferences } from '@/lib/contract/record-references';
import { RECORD_KINDS, RECORD_REGISTRY, type RecordKind } from '@/lib/contract/record-registry';
import { adoptGuestState, replacePersonalIds } from '@/lib/platform/session/personal-state';
import { updateReferences } from '@/lib/platform/storage/record-ids';
import { inheritOwners } from '@/lib/platform/storage/record-owners';
import {
  filterLocalRecords,
  getRecordColumn,
  getRecordContent,
  NEW_UUID,
  RECORD_TABLES,
  type RecordRow,
  type RecordTable,
} from '@/lib/platform/storage/records';

import type { AccountScope } from './sync-context';

function filterCloudRecords(table: RecordTable, ownerId: string): SQL | undefined {
  return and(eq(table.ownerId, ownerId), inArray(table.syncState, ['synced', 'pending']));
}

/** True when `local` holds an edit that was exported but never reached the account. */
function isNewerVersion(local: RecordRow, cloud: RecordRow): boolean {
  return 'updatedAt' in local && 'updatedAt' in cloud && local.updatedAt > cloud.updatedAt;
}

/** Maps the id of each local record that the account already has to the id of the account's. */
async function findDuplicates(
  { database, ownerId }: AccountScope,
  kind: RecordKind,
  parentIds: IdMap,
): Promise<IdMap> {
  const table = RECORD_TABLES[kind];
  const creationTime = getRecordColumn(kind, RECORD_REGISTRY[kind].creationTimeField);
  // Every run does this, so SQLite first narrows both sides to the creation times that they share.
  function selectCandidates(side?: SQL, otherSide?: SQL): Promise<RecordRow[]> {
    const otherTimes = database.select({ creationTime }).from(table).where(otherSide);
    return database
      .select()
      .from(table)
      .where(and(side, inArray(creationTime, otherTimes)));
  }

  const isLocal = filterLocalRecords(table, ownerId);
  const isInCloud = filterCloudRecords(table, ownerId);
  const localRows = await selectCandidates(isLocal, isInCloud);
  if (localRows.length === 0) return new Map();
  const cloudRows = await selectCandidates(isInCloud, isLocal);

  const duplicates = matchDuplicates(
    kind,
    localRows.map((row) => replaceReferences(kind, getRecordContent(row), parentIds)),
    cloudRows.map(getRecordContent),
  );
  const cloudRowsById = new Map<string | null, RecordRow>(cloudRows.map((row) => [row.id, row]));
  for (const row of localRows) {
    const source = cloudRowsById.get(row.sourceId);
    if (source && !isNewerVersion(row, source)) duplicates.set(row.id, source.id);
  }
  return duplicates;
}

/** Replaces each local record that the account already has, as after an import, by the account's. */
export async function mergeDuplicates(scope: AccountScope): Promise<void> {
  const { database, ownerId } = scope;
  const cloudIds = new Map<string, string>();
  let hasGuestDuplicates = false;
  for (const kind of RECORD_KINDS) {
    const duplicates = await findDuplicates(scope, kind, cloudIds);
    if (duplicates.size === 0) continue;
    duplicates.forEach((cloudId, localId) => cloudIds.set(localId, cloudId));
    // One JSON parameter, because the ids can exceed SQLite's limit of 32,766 parameters.
    const localIds = sql`(select value from json_each(${JSON.stringify([...duplicates.keys()])}))`;
    const table = RECORD_TABLES[kind];
    const deletedRows = await database
      .delete(table)
      .where(inArray(table.id, localIds))
      .returning({ ownerId: table.ownerId });
    hasGuestDuplicates ||= deletedRows.some((row) => row.ownerId === null);
  }
  if (cloudIds.size === 0) return;

  await updateReferences(database, cloudIds, (table) => filterLocalRecords(table, ownerId));
  await updateReferences(database, cloudIds, (table) => filterCloudRecords(table, ownerId), {
    syncState: 'pending',
    mutationId: NEW_UUID,
  });
  await inheritOwners(database, ownerId);
  // An import by the guest also gave the account's settings to the guest.
  if (hasGuestDuplicates) await adoptGuestState();
  await replacePersonalIds(cloudIds);
}
