import { eq } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import { MAX_NAME_LENGTH, type BirthProfile } from '@/lib/contract/records';
import { getLocale } from '@/lib/platform/settings/use-locale';
import { getRecordContent, type RecordRow } from '@/lib/platform/storage/records';
import { profiles, tombstones } from '@/lib/platform/storage/schema';

import { addConflictNotice } from './conflict-notices';
import { filterTombstones, type AccountScope } from './sync-context';

/** Shortens `name` by whole code points until the marked name fits. */
function formatCopyName(name: string): string {
  const copyName = getLocale().t('account:conflicts.copyName', { name });
  if (copyName.length <= MAX_NAME_LENGTH) return copyName;
  return formatCopyName(Array.from(name).slice(0, -1).join(''));
}

/**
 * The id of a copy is that of the first mutation which the server's version lacks. After a restore
 * several devices can hold that mutation or its successors, and they must all use one copy.
 */
export async function chooseCopyId(
  { database, ownerId, createId }: AccountScope,
  localHistory: string[],
  serverHistory: string[],
): Promise<string> {
  const id = localHistory.find((mutationId) => !serverHistory.includes(mutationId)) ?? createId();
  const useCount =
    (await database.$count(profiles, eq(profiles.id, id))) +
    (await database.$count(tombstones, filterTombstones(ownerId, 'profile', [{ id }])));
  return useCount === 0 ? id : createId();
}

/** Stores `replaced` as `copy` with a notice, unless `replacement` has the same details. */
export async function addConflictCopy(
  scope: AccountScope,
  replaced: BirthProfile,
  replacement: BirthProfile,
  copy: Pick<RecordRow, 'id' | 'history' | 'mutationId'>,
): Promise<void> {
  if (isEqual(replaced, { ...replacement, id: replaced.id, updatedAt: replaced.updatedAt })) return;

  const { database, ownerId } = scope;
  const name = replaced.name === replacement.name ? formatCopyName(replaced.name) : replaced.name;
  await database
    .insert(profiles)
    .values({ ...replaced, ...copy, name, ownerId, syncState: 'pending' });
  await addConflictNotice(scope, 'keptBoth', replacement);
}

/** Call before saving `edited`: sync may have stored a newer version while the editor was open. */
export async function preserveUnseenVersion(
  { database, createId }: Omit<AccountScope, 'ownerId'>,
  original: BirthProfile,
  edited: BirthProfile,
): Promise<void> {
  const [row] = await database.select().from(profiles).where(eq(profiles.id, original.id));
  if (!row?.ownerId || row.updatedAt === original.updatedAt) return;
  await addConflictCopy(
    { database, createId, ownerId: row.ownerId },
    getRecordContent(row),
    edited,
    { id: createId(), history: [], mutationId: createId() },
  );
}
