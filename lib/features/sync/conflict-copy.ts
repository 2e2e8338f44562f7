import { eq } from 'drizzle-orm';

import { getContentKey } from '@/lib/contract/record-content';
import type { AnyContent, RecordContent, RecordKind } from '@/lib/contract/record-registry';
import { MAX_NAME_LENGTH } from '@/lib/contract/records';
import { getLocale } from '@/lib/platform/settings/use-locale';
import {
  getRecordContent,
  RECORD_TABLES,
  type RecordRow,
  type RecordTable,
} from '@/lib/platform/storage/records';

import { addConflictNotice } from './conflict-notices';
import type { AccountScope } from './sync-context';

/** Shortens `name` by whole code points until the marked name fits. */
function formatCopyName(name: string): string {
  const copyName = getLocale().t('account:conflicts.copyName', { name });
  if (copyName.length <= MAX_NAME_LENGTH) return copyName;
  return formatCopyName(Array.from(name).slice(0, -1).join(''));
}

/** Profiles are picked by name, so the two versions of one must have different names. */
function renameCopy(replaced: AnyContent, replacement: AnyContent | null): AnyContent {
  const areProfiles = 'birthDate' in replaced && replacement !== null && 'birthDate' in replacement;
  if (!areProfiles || replaced.name !== replacement.name) return replaced;
  return { ...replaced, name: formatCopyName(replaced.name) };
}

/** Stores `replaced` as `copy` with a notice, unless `replacement` is a duplicate of it. */
export async function addConflictCopy(
  scope: AccountScope,
  kind: RecordKind,
  { replaced, replacement }: { replaced: AnyContent; replacement: AnyContent | null },
  copy: Pick<RecordRow, 'id' | 'history' | 'mutationId'>,
): Promise<void> {
  if (replacement && getContentKey(kind, replaced) === getContentKey(kind, replacement)) return;

  const { database, ownerId } = scope;
  const table: RecordTable = RECORD_TABLES[kind];
  await database
    .insert(table)
    .values({ ...renameCopy(replaced, replacement), ...copy, ownerId, syncState: 'pending' });
  if (replacement) await addConflictNotice(scope, kind, replacement, { resolution: 'keptBoth' });
}

/** Call before saving `edited`: sync may have stored a newer version while the editor was open. */
export async function preserveUnseenVersion<Kind extends RecordKind>(
  { database, createId }: Omit<AccountScope, 'ownerId'>,
  kind: Kind,
  original: { id: string; updatedAt: string },
  edited: RecordContent[Kind],
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[kind];
  const [row] = await database.select().from(table).where(eq(table.id, original.id));
  if (!row?.ownerId || ('updatedAt' in row && row.updatedAt === original.updatedAt)) return;
  await addConflictCopy(
    { database, createId, ownerId: row.ownerId },
    kind,
    { replaced: getRecordContent(row), replacement: edited },
    { id: createId(), history: [], mutationId: createId() },
  );
}
