import type { InfiniteData, QueryClient, UseInfiniteQueryResult } from '@tanstack/react-query';

import type { SavedItem } from '@/lib/contract/records';
import { useLocalPages } from '@/lib/query/use-local-pages';
import { savedItems } from '@/lib/storage/schema';

import { selectSavedItems, type SourceFilter } from './saved-repository';

const QUERY_NAME = 'saved-items';

/** Removes an item from the displayed list without waiting for every loaded page to refetch. */
export function removeCachedSavedItem(
  client: QueryClient,
  refId: string,
  userId: string | null,
): void {
  client.setQueriesData<InfiniteData<SavedItem[]>>(
    // Writing to an inactive query would mark it fresh and cancel its refetch.
    { queryKey: ['local', userId, QUERY_NAME], type: 'active' },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => page.filter((item) => item.refId !== refId)),
      },
  );
}

export function useSavedItems(source: SourceFilter): UseInfiniteQueryResult<SavedItem[]> {
  return useLocalPages<SavedItem>({
    key: [QUERY_NAME, source],
    table: savedItems,
    readPage: (database, userId, cursor) => selectSavedItems(database, { source, cursor }, userId),
  });
}
