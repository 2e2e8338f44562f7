import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

import { useUserId } from '@/lib/account/session-store';
import type { SavedItem } from '@/lib/contract/records';
import { useServices } from '@/lib/services/services-context';
import { savedItems } from '@/lib/storage/schema';

import { SAVED_PAGE_SIZE, selectSavedItems, type SourceFilter } from './saved-repository';

export function useSavedItems(source: SourceFilter): UseInfiniteQueryResult<SavedItem[]> {
  const { store } = useServices();
  const userId = useUserId();
  return useInfiniteQuery({
    queryKey: ['local', userId, 'saved-items', source],
    queryFn: ({ pageParam: offset }) =>
      store.read((database) => selectSavedItems(database, { source, offset }, userId)),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === SAVED_PAGE_SIZE ? lastOffset + SAVED_PAGE_SIZE : undefined,
    select: (data) => data.pages.flat(),
    meta: { tableNames: [getTableName(savedItems)] },
    staleTime: Infinity,
  });
}
