import { and, asc, desc, eq, ne, sql, type SQL } from 'drizzle-orm';

import type { Choices } from '@/lib/platform/settings/choices';
import type { Database } from '@/lib/platform/storage/local-store';
import { LIST_PAGE_SIZE } from '@/lib/platform/storage/page-size';
import { filterVisible, ROW_ID } from '@/lib/platform/storage/records';
import { profiles } from '@/lib/platform/storage/schema';

import { reconcileBirthTime } from './birth-time';
import { findMeProfileId } from './me-profile';

export type ProfileRow = typeof profiles.$inferSelect & { isMe: boolean };

export interface ProfileListOptions {
  sortOrder: Choices['profileSortOrder'];
  groupName?: string | null;
  /** The result of `searchProfiles`. Without it, all rows are listed. */
  rowIdsJson?: string;
}

interface SortDefinition {
  getKey: (profile: ProfileRow | typeof profiles) => SQL;
  isDescending?: boolean;
}

/** Each key has an index in schema.ts, so a page costs the same in a library of any size. */
const SORT_DEFINITIONS: Record<ProfileListOptions['sortOrder'], SortDefinition> = {
  name: { getKey: ({ name }) => sql`lower(${name})` },
  birthDate: { getKey: ({ birthDate }) => sql`${birthDate}` },
  newest: { getKey: ({ createdAt }) => sql`${createdAt}`, isDescending: true },
};

function filterAfterCursor({ getKey, isDescending }: SortDefinition, cursor: ProfileRow): SQL {
  const operator = isDescending ? sql`<` : sql`>`;
  return sql`(${getKey(profiles)}, ${profiles.id}) ${operator} (${getKey(cursor)}, ${cursor.id})`;
}

/** One page. "Me" comes first on the first page. `cursor` is the last row of the previous page. */
export async function selectProfiles(
  database: Database,
  userId: string | null,
  cursor?: ProfileRow,
  { sortOrder, groupName, rowIdsJson }: ProfileListOptions = { sortOrder: 'name' },
): Promise<ProfileRow[]> {
  const sort = SORT_DEFINITIONS[sortOrder];
  const applyDirection = sort.isDescending ? desc : asc;
  const isListed = and(
    filterVisible(profiles, userId),
    groupName ? sql`lower(${profiles.groupName}) = lower(${groupName})` : undefined,
    // The unary plus makes SQLite follow the sort's index, instead of reading and sorting every match.
    rowIdsJson ? sql`+${ROW_ID} in (select value from json_each(${rowIdsJson}))` : undefined,
  );

  const meId = await findMeProfileId(database, userId);
  const pinnedRows =
    meId && !cursor
      ? await database
          .select()
          .from(profiles)
          .where(and(eq(profiles.id, meId), isListed))
      : [];
  const otherRows = await database
    .select()
    .from(profiles)
    .where(and(isListed, ne(profiles.id, meId ?? ''), cursor && filterAfterCursor(sort, cursor)))
    .orderBy(applyDirection(sort.getKey(profiles)), applyDirection(profiles.id))
    .limit(LIST_PAGE_SIZE - pinnedRows.length);
  return [...pinnedRows, ...otherRows].map((row) => ({
    ...reconcileBirthTime(row),
    isMe: row.id === meId,
  }));
}
