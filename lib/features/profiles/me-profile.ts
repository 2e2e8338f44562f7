import { and, desc, eq, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/lib/platform/storage/local-store';
import { NEW_UUID } from '@/lib/platform/storage/records';
import { profiles } from '@/lib/platform/storage/schema';

const EDITED_SYNC_COLUMNS = {
  mutationId: NEW_UUID,
  syncState: sql`iif(${profiles.syncState} = 'local', 'local', 'pending')`,
};

/** An account also sees the guest's profiles, whose marks it must neither read nor change. */
function filterOwnProfiles(userId: string | null): SQL {
  return userId ? eq(profiles.ownerId, userId) : isNull(profiles.ownerId);
}

/** Two devices can each mark a profile before they sync. The latest mark wins on both. */
export async function findMeProfileId(
  database: Database,
  userId: string | null,
): Promise<string | null> {
  const [profile] = await database
    .select({ id: profiles.id })
    .from(profiles)
    .where(and(isNotNull(profiles.markedAsMeAt), filterOwnProfiles(userId)))
    .orderBy(desc(profiles.markedAsMeAt), desc(profiles.id))
    .limit(1);
  return profile?.id ?? null;
}

/**
 * Moves the mark to `profileId`, or removes it for null. `updatedAt` is unchanged, so that an open
 * editor on another device does not treat the mark as a conflicting edit.
 */
export async function setMeProfile(
  database: Database,
  profileId: string | null,
  userId: string | null,
): Promise<void> {
  const isTarget = sql`${profiles.id} is ${profileId}`;
  await database
    .update(profiles)
    .set({
      markedAsMeAt: sql`iif(${isTarget}, ${new Date().toISOString()}, null)`,
      ...EDITED_SYNC_COLUMNS,
    })
    .where(and(filterOwnProfiles(userId), or(isTarget, isNotNull(profiles.markedAsMeAt))));
}

/** Runs `addProfiles`, whose profiles can have a later mark, and keeps any existing "Me". */
export async function preserveMeProfile(
  database: Database,
  userId: string | null,
  addProfiles: () => Promise<void>,
): Promise<void> {
  const meId = await findMeProfileId(database, userId);
  await addProfiles();
  if (!meId) return;
  await database
    .update(profiles)
    .set({ markedAsMeAt: null, ...EDITED_SYNC_COLUMNS })
    .where(and(filterOwnProfiles(userId), isNotNull(profiles.markedAsMeAt), ne(profiles.id, meId)));
}
