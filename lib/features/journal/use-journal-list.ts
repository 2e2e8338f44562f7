import { loadNextPage, useLocalPages } from '@/lib/platform/query/use-local-pages';
import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import type { Database } from '@/lib/platform/storage/local-store';
import { LIST_PAGE_SIZE } from '@/lib/platform/storage/page-size';
import { answers, lifeEvents, profiles } from '@/lib/platform/storage/schema';

import type { EntryFilter, ListedEntry } from './journal-entry';
import { selectEntries } from './journal-repository';
import { indexEntry, searchEntries, type IndexedEntry } from './journal-search';

const LISTED_TABLES = [answers, lifeEvents, profiles];

interface JournalList {
  data: ListedEntry[] | undefined;
  isError: boolean;
  error: Error | null;
  refetch: () => unknown;
  loadMore: () => void;
}

/** SQLite folds the case of ASCII letters only and keeps accents, so search runs in memory. */
async function readSearchIndex(database: Database, userId: string | null): Promise<IndexedEntry[]> {
  const request = { filter: 'all', limit: Number.MAX_SAFE_INTEGER } as const;
  return (await selectEntries(database, request, userId)).map(indexEntry);
}

interface ListRequest {
  filter: EntryFilter;
  query: string;
  /** Starts reading the search index while the keyboard opens. */
  isSearchFocused: boolean;
}

/** Reads a page at a time. Search reads the whole journal, once until its next change. */
export function useJournalList({ filter, query, isSearchFocused }: ListRequest): JournalList {
  const isSearching = query !== '';
  const needsIndex = isSearching || isSearchFocused;
  const pages = useLocalPages<ListedEntry>({
    key: ['journal', filter],
    table: LISTED_TABLES,
    readPage: (database, userId, cursor) =>
      selectEntries(database, { filter, cursor, limit: LIST_PAGE_SIZE }, userId),
  });
  const index = useLocalQuery({
    key: ['journal-search-index', needsIndex],
    tables: LISTED_TABLES,
    read: async (database, userId) => (needsIndex ? readSearchIndex(database, userId) : []),
  });
  const matches = index.data && searchEntries(index.data, query, filter);

  function loadMore(): void {
    if (!isSearching) void loadNextPage(pages);
  }

  const { isError, error, refetch } = isSearching ? index : pages;
  return { data: isSearching ? matches : pages.data, isError, error, refetch, loadMore };
}
