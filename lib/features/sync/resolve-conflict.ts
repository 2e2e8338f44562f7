import { mergeHistories } from '@/lib/contract/history';
import { RECORD_REGISTRY, type RecordKind } from '@/lib/contract/record-registry';
import type { Mutation, ServerRecord } from '@/lib/contract/sync';
import { getRecordContent } from '@/lib/platform/storage/records';
import { tombstones } from '@/lib/platform/storage/schema';

import { addConflictCopy } from './conflict-copy';
import { addConflictNotice } from './conflict-notices';
import { deleteVersion, findRow, findTombstone } from './local-versions';
import { findFirstMessage, recoverRecord } from './recover-records';
import { storeServerRecords } from './store-server-records';
import { filterTombstones, type AccountScope } from './sync-context';

/**
 * The id of a copy is that of the first mutation in `history` which `knownIds` lacks. After a
 * restore several devices can hold that mutation or its successors, and they must all use one copy.
 * Returns null if an existing copy already includes all of `history`.
 */
async function findCopyTarget(
  scope: AccountScope,
  kind: RecordKind,
  history: string[],
  knownIds: string[],
): Promise<{ id: string; exists: boolean } | null> {
  const id = history.find((mutationId) => !knownIds.includes(mutationId));
  if (!id) return null;
  const copy = (await findRow(scope, { kind, id })) ?? (await findTombstone(scope, { kind, id }));
  if (!copy) return { id, exists: false };
  const nextTarget = await findCopyTarget(scope, kind, history, [...knownIds, id, ...copy.history]);
  return nextTarget && history.includes(copy.mutationId) ? { id, exists: true } : nextTarget;
}

/** Keeps the local edit: in a copy, or in place of the server's tombstone. */
async function keepEdit(scope: AccountScope, latest: ServerRecord): Promise<void> {
  // The user may have edited or deleted the record while its mutation was in flight.
  const row = await findRow(scope, latest);
  if (!row) return;

  const { kind, id, content: replacement } = latest;
  const { history, mutationId } = row;
  const target = await findCopyTarget(
    scope,
    kind,
    [...history, mutationId],
    [id, ...latest.history],
  );
  if (replacement === null && target?.exists === false) return recoverRecord(scope, latest);

  await deleteVersion(scope, latest);
  await storeServerRecords(scope, [latest]);
  if (!target) return;
  await deleteVersion(scope, { kind, id: target.id });
  const versions = { replaced: getRecordContent(row), replacement };
  await addConflictCopy(scope, kind, versions, { id: target.id, history, mutationId });
}

/** Restores `latest`. If the deleted version has a conflict copy, the tombstone moves to its id. */
async function undoDeletion(scope: AccountScope, latest: ServerRecord): Promise<void> {
  const tombstone = await findTombstone(scope, latest);
  if (!tombstone) return;
  const { kind, id } = latest;
  await scope.database.delete(tombstones).where(filterTombstones(scope.ownerId, kind, [latest]));
  if (await findRow(scope, latest)) return;
  await storeServerRecords(scope, [latest]);
  await recoverRecord(scope, latest);
  if (RECORD_REGISTRY[kind].conflictPolicy !== 'keepBoth') return;

  const target = await findCopyTarget(scope, kind, tombstone.history, [id, ...latest.history]);
  if (!target || target.id === tombstone.mutationId) return;
  await deleteVersion(scope, { kind, id: target.id });
  await scope.database.insert(tombstones).values({ ...tombstone, id: target.id, baseRevision: 0 });
}

/** Lets the deletion win, whether this device made it or the server holds it. */
async function keepDeletion(
  scope: AccountScope,
  mutation: Mutation,
  latest: ServerRecord,
): Promise<void> {
  if (mutation.content === null) {
    const history = mergeHistories(latest.history, mutation.history ?? []);
    await scope.database
      .update(tombstones)
      .set({ baseRevision: latest.revision, history })
      .where(filterTombstones(scope.ownerId, latest.kind, [latest]));
  } else {
    await deleteVersion(scope, latest);
    await storeServerRecords(scope, [latest]);
    await addConflictNotice(scope, mutation.kind, mutation.content, { resolution: 'deleted' });
  }
}

/** False for a conversation without new messages and for a reply, whose only edit is a report. */
async function overridesDeletion(
  scope: AccountScope,
  edit: Mutation | ServerRecord,
): Promise<boolean> {
  if (edit.kind === 'conversation') return (await findFirstMessage(scope, edit.id)) !== undefined;
  return edit.kind !== 'message' || edit.content?.role !== 'assistant';
}

/** Call it after a complete pull: the outcome depends on other devices' messages and copies. */
export async function resolveConflict(
  scope: AccountScope,
  mutation: Mutation,
  latest: ServerRecord,
): Promise<void> {
  const edit = mutation.content ? mutation : latest;
  if (!(await overridesDeletion(scope, edit))) return keepDeletion(scope, mutation, latest);
  return mutation.content ? keepEdit(scope, latest) : undoDeletion(scope, latest);
}
