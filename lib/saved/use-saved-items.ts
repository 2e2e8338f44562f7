import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

import { useUserId } from '@/lib/account/session-store';
import type { SavedItem } from '@/lib/contract/records';
import { useServices } from '@/lib/services/services-context';
import { savedItems } from '@/lib/storage/schema';

import {
  SAVED_PAGE_SIZE,
  selectSavedItems,
  type SavedCursor,
  type SourceFilter,
} from './saved-repository';

function getQueryKeyPrefix(userId: string | null): QueryKey {
  return ['local', userId, 'saved-items'];
}

/** Removes an item from the displayed list without waiting for every loaded page to refetch. */
export function removeCachedSavedItem(
  client: QueryClient,
  refId: string,
  userId: string | null,
): void {
  client.setQueriesData<InfiniteData<SavedItem[]>>(
    // Writing to an inactive query would mark it fresh and cancel its refetch.
    { queryKey: getQueryKeyPrefix(userId), type: 'active' },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => page.filter((item) => item.refId !== refId)),
      },
  );
}

export function useSavedItems(source: SourceFilter): UseInfiniteQueryResult<SavedItem[]> {
  const { store } = useServices();
  const userId = useUserId();
  return useInfiniteQuery({
    queryKey: [...getQueryKeyPrefix(userId), source],
    queryFn: ({ pageParam: cursor }) =>
      store.read((database) => selectSavedItems(database, { source, cursor }, userId)),
    initialPageParam: undefined as SavedCursor | undefined,
    getNextPageParam: (lastPage): SavedCursor | undefined =>
      lastPage.length === SAVED_PAGE_SIZE ? lastPage.at(-1) : undefined,
    select: (data) => data.pages.flat(),
    meta: { tableNames: [getTableName(savedItems)] },
    staleTime: Infinity,
  });
}
