import { and, eq, sql } from 'drizzle-orm';

import type { BirthProfile } from '@/lib/contract/records';
import { deleteWithDependents } from '@/lib/platform/storage/dependent-records';
import type { Database } from '@/lib/platform/storage/local-store';
import { LIST_PAGE_SIZE } from '@/lib/platform/storage/page-size';
import { filterVisible } from '@/lib/platform/storage/records';
import { profiles } from '@/lib/platform/storage/schema';

import { reconcileBirthTime } from './birth-time';

export type ProfileRow = typeof profiles.$inferSelect;

/** One page, oldest first. `cursor` is the last row of the previous page. */
export async function selectProfiles(
  database: Database,
  userId: string | null,
  cursor?: Pick<ProfileRow, 'createdAt' | 'id'>,
): Promise<ProfileRow[]> {
  const rows = await database
    .select()
    .from(profiles)
    .where(
      and(
        filterVisible(profiles, userId),
        cursor &&
          sql`(${profiles.createdAt}, ${profiles.id}) > (${cursor.createdAt}, ${cursor.id})`,
      ),
    )
    .orderBy(profiles.createdAt, profiles.id)
    .limit(LIST_PAGE_SIZE);
  return rows.map(reconcileBirthTime);
}

export async function findProfile(
  database: Database,
  profileId: string,
  userId: string | null,
): Promise<BirthProfile | null> {
  const [profile] = await database
    .select()
    .from(profiles)
    .where(and(eq(profiles.id, profileId), filterVisible(profiles, userId)));
  return profile ? reconcileBirthTime(profile) : null;
}

/** Falls back to the first visible profile when `activeProfileId` is unset, deleted or hidden. */
export async function findActiveProfile(
  database: Database,
  activeProfileId: string | null,
  userId: string | null,
): Promise<BirthProfile | null> {
  const selectedProfile = activeProfileId && (await findProfile(database, activeProfileId, userId));
  if (selectedProfile) return selectedProfile;
  const [firstProfile] = await database
    .select()
    .from(profiles)
    .where(filterVisible(profiles, userId))
    .orderBy(profiles.createdAt, profiles.id)
    .limit(1);
  return firstProfile ? reconcileBirthTime(firstProfile) : null;
}

/** Its chart and dashas cascade by foreign key. */
export function deleteBirthProfile(
  database: Database,
  id: string,
  userId: string | null,
): Promise<void> {
  return deleteWithDependents(database, { kind: 'profile', id }, userId);
}
