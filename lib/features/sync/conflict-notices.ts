import { desc, eq } from 'drizzle-orm';

import type { RecordKind } from '@/lib/contract/sync';
import type { Database } from '@/lib/platform/storage/local-store';
import type { RecordContent } from '@/lib/platform/storage/records';
import { syncConflicts } from '@/lib/platform/storage/schema';

import type { AccountScope } from './sync-context';

export type ConflictNotice = typeof syncConflicts.$inferSelect;

/** A message gets no notice of its own: the notice about its conversation covers it. */
export async function addConflictNotice(
  { database, ownerId }: AccountScope,
  resolution: ConflictNotice['resolution'],
  content: RecordContent[RecordKind],
): Promise<void> {
  if ('conversationId' in content) return;
  const label = 'name' in content ? content.name : content.title;
  await database.insert(syncConflicts).values({ ownerId, resolution, label });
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
