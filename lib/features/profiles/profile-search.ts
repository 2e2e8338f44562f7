import { buildSearchText, createWordMatcher } from '@/lib/domain/script/word-matcher';
import type { Database } from '@/lib/platform/storage/local-store';
import { filterVisible, ROW_ID } from '@/lib/platform/storage/records';
import { profiles } from '@/lib/platform/storage/schema';

type SearchIndex = { rowId: number; text: string }[];

/** The index is in memory, because SQLite cannot ignore accents or the case of non-ASCII letters. */
export async function buildSearchIndex(
  database: Database,
  userId: string | null,
): Promise<SearchIndex> {
  const { name, groupName, note, placeLabel, birthDate } = profiles;
  const rows = await database
    .select({ rowId: ROW_ID, name, groupName, note, placeLabel, birthDate })
    .from(profiles)
    .where(filterVisible(profiles, userId));
  return rows.map((row) => {
    // The region and country are omitted: "Indi" must find Indira, not every birth in India.
    const [town] = row.placeLabel.split(',');
    const fields = [row.name, row.groupName, row.note, town, row.birthDate.slice(0, 4)];
    return { rowId: row.rowId, text: buildSearchText(fields) };
  });
}

/**
 * The row ids of the profiles in which each word of `query` starts a word. They are serialised once
 * here, because they become part of a query key, which is hashed on every render.
 */
export function searchProfiles(index: SearchIndex, query: string): string {
  const matchesQuery = createWordMatcher(query);
  const rowIds = index.filter(({ text }) => matchesQuery(text)).map(({ rowId }) => rowId);
  return JSON.stringify(rowIds);
}
