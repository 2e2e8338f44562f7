import type { InfiniteData, QueryClient, UseInfiniteQueryResult } from '@tanstack/react-query';

import type { SavedItem } from '@/lib/contract/records';
import { useLocalPages } from '@/lib/platform/query/use-local-pages';
import { savedItems } from '@/lib/platform/storage/schema';

import type { PageEdit } from './saved-pages';
import { selectSavedItems, type SourceFilter } from './saved-repository';

const QUERY_NAME = 'saved-items';

/** Edits the displayed list without waiting for every loaded page to be read again. */
export function editDisplayedItems(
  client: QueryClient,
  { items, edit, userId }: { items: SavedItem[]; edit: PageEdit; userId: string | null },
): void {
  const queryKey = ['local', userId, QUERY_NAME];
  for (const item of items) {
    for (const source of ['all', item.sourceType]) {
      client.setQueriesData<InfiniteData<SavedItem[]>>(
        { queryKey: [...queryKey, source] },
        (data) => data && { ...data, pages: edit(data.pages, item) },
      );
    }
  }
  // An edit marks a query fresh, but its page boundaries are right only after a refetch.
  void client.invalidateQueries({ queryKey });
}

export function useSavedItems(source: SourceFilter): UseInfiniteQueryResult<SavedItem[]> {
  return useLocalPages<SavedItem>({
    key: [QUERY_NAME, source],
    table: savedItems,
    readPage: (database, userId, cursor) => selectSavedItems(database, { source, cursor }, userId),
  });
}
