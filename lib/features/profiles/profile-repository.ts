import { and, count, desc, eq, ne, sql } from 'drizzle-orm';

import type { BirthProfile } from '@/lib/contract/records';
import { deleteWithDependents } from '@/lib/platform/storage/dependent-records';
import type { Database } from '@/lib/platform/storage/local-store';
import { filterVisible } from '@/lib/platform/storage/records';
import { profiles } from '@/lib/platform/storage/schema';

import { reconcileBirthTime } from './birth-time';

const MAX_LISTED_GROUPS = 30;

/** The largest groups first. Search finds the others. */
export async function selectGroupNames(
  database: Database,
  userId: string | null,
): Promise<string[]> {
  const groups = await database
    .select({ name: sql<string>`${profiles.groupName}` })
    .from(profiles)
    .where(and(ne(profiles.groupName, ''), filterVisible(profiles, userId)))
    .groupBy(sql`lower(${profiles.groupName})`)
    .orderBy(desc(count()), profiles.groupName)
    .limit(MAX_LISTED_GROUPS);
  return groups.map(({ name }) => name);
}

/** Oldest first. Screens read pages instead, with `selectProfiles`. */
export async function selectAllProfiles(
  database: Database,
  userId: string | null,
): Promise<BirthProfile[]> {
  const rows = await database
    .select()
    .from(profiles)
    .where(filterVisible(profiles, userId))
    .orderBy(profiles.createdAt, profiles.id);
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
