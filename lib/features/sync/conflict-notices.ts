import { desc, eq } from 'drizzle-orm';

import {
  RECORD_REGISTRY,
  type RecordContent,
  type RecordKind,
} from '@/lib/contract/record-registry';
import type { ServerRecord } from '@/lib/contract/sync';
import type { Database } from '@/lib/platform/storage/local-store';
import { syncConflicts } from '@/lib/platform/storage/schema';

import type { AccountScope } from './sync-context';

export type ConflictNotice = typeof syncConflicts.$inferSelect;

export async function addConflictNotice<Kind extends RecordKind>(
  { database, ownerId }: AccountScope,
  kind: Kind,
  content: RecordContent[Kind],
  outcome: { resolution: ConflictNotice['resolution']; replacedLabel?: string },
): Promise<void> {
  const label = RECORD_REGISTRY[kind].getLabel(content);
  if (label === null) return;
  await database.insert(syncConflicts).values({ ownerId, kind, label, ...outcome });
}

/** Adds a notice for each conflict that `record` has been through since the `local` version. */
export async function announceRemoteResolutions(
  scope: AccountScope,
  local: { history: string[]; recoveryCount: number; renameId?: string | null },
  { kind, content, history, recoveryCount = 0, replacedRename }: ServerRecord,
): Promise<void> {
  if (!content) return;
  if (recoveryCount > local.recoveryCount) {
    await addConflictNotice(scope, kind, content, { resolution: 'recovered' });
  }
  if (!replacedRename) return;
  const { id, title } = replacedRename;
  const hasMissedRename = history.includes(id) && !local.history.includes(id);
  if (hasMissedRename || local.renameId === id) {
    await addConflictNotice(scope, kind, content, { resolution: 'renamed', replacedLabel: title });
  }
}

/** The newest notice comes first. */
export async function selectConflictNotices(
  database: Database,
  ownerId: string,
): Promise<ConflictNotice[]> {
  return database
    .select()
    .from(syncConflicts)
    .where(eq(syncConflicts.ownerId, ownerId))
    .orderBy(desc(syncConflicts.id));
}

export async function deleteConflictNotices(database: Database, ownerId: string): Promise<void> {
  await database.delete(syncConflicts).where(eq(syncConflicts.ownerId, ownerId));
}
