import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';

import type { Anniversary, BirthProfile } from '@/lib/contract/records';
import type { Database } from '@/lib/platform/storage/local-store';
import { deleteRecords, filterVisible, saveRecord } from '@/lib/platform/storage/records';
import { anniversaries, birthdays, profiles } from '@/lib/platform/storage/schema';

/** Each profile appears once, even if two devices have each added its birthday. */
export async function selectBirthdayProfiles(
  database: Database,
  userId: string | null,
): Promise<BirthProfile[]> {
  const profileIds = database
    .select({ id: birthdays.profileId })
    .from(birthdays)
    .where(filterVisible(birthdays, userId));
  return database
    .select()
    .from(profiles)
    .where(and(inArray(profiles.id, profileIds), filterVisible(profiles, userId)))
    .orderBy(sql`lower(${profiles.name})`, profiles.id);
}

/** Adds and deletes birthday records until exactly `profileIds` have one. */
export async function setBirthdayProfiles(
  { database, createId }: { database: Database; createId: () => string },
  profileIds: string[],
  userId: string | null,
): Promise<void> {
  const isDeselected = and(
    notInArray(birthdays.profileId, profileIds),
    filterVisible(birthdays, userId),
  );
  await deleteRecords(database, 'birthday', isDeselected);
  const storedIds = (await selectBirthdayProfiles(database, userId)).map(({ id }) => id);
  const additions = await database
    .select({ profileId: profiles.id, ownerId: profiles.ownerId, syncState: profiles.syncState })
    .from(profiles)
    .where(and(inArray(profiles.id, profileIds), notInArray(profiles.id, storedIds)));
  const createdAt = new Date().toISOString();
  for (const { profileId, ownerId, syncState } of additions) {
    const birthday = { id: createId(), profileId, createdAt };
    await saveRecord(database, 'birthday', birthday, ownerId, { isLocal: syncState === 'local' });
  }
}

export async function selectAnniversaries(
  database: Database,
  userId: string | null,
): Promise<Anniversary[]> {
  return database
    .select()
    .from(anniversaries)
    .where(filterVisible(anniversaries, userId))
    .orderBy(sql`lower(${anniversaries.name})`, anniversaries.id);
}

export async function findStoredAnniversary(
  database: Database,
  id: string,
  userId: string | null,
): Promise<Anniversary | null> {
  const [anniversary] = await database
    .select()
    .from(anniversaries)
    .where(and(eq(anniversaries.id, id), filterVisible(anniversaries, userId)));
  return anniversary ?? null;
}

export function deleteAnniversary(database: Database, id: string): Promise<void> {
  return deleteRecords(database, 'anniversary', eq(anniversaries.id, id));
}
