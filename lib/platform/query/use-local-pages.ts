import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import type { Database } from '@/lib/platform/storage/local-store';
import { LIST_PAGE_SIZE } from '@/lib/platform/storage/page-size';

interface LocalPagesQuery<Row> {
  key: readonly unknown[];
  /** The loaded pages are read again after a write to this table, or to any of these. */
  table: Table | Table[];
  /** Reads up to `LIST_PAGE_SIZE` rows after `cursor`, the last row of the previous page. */
  readPage: (database: Database, userId: string | null, cursor?: Row) => PromiseLike<Row[]>;
  /** Shows the previous key's rows while the next key loads, unless the owner has changed. */
  keepsPreviousRows?: boolean;
}

/** A local list that is read a page at a time. The data holds the rows of all loaded pages. */
export function useLocalPages<Row>({
  key,
  table,
  readPage,
  keepsPreviousRows,
}: LocalPagesQuery<Row>): UseInfiniteQueryResult<Row[]> {
  const { store } = useServices();
  const userId = useUserId();
  return useInfiniteQuery({
    queryKey: ['local', userId, ...key],
    // A write aborts `signal`, which stops a superseded refetch from reading its remaining pages.
    queryFn: ({ pageParam, signal }) =>
      store.read(async (database) =>
        signal.aborted ? [] : readPage(database, userId, pageParam.cursor),
      ),
    initialPageParam: {} as { cursor?: Row },
    getNextPageParam: (lastPage: Row[]) =>
      lastPage.length === LIST_PAGE_SIZE ? { cursor: lastPage.at(-1) } : undefined,
    placeholderData: (previousData, previousQuery) =>
      keepsPreviousRows && previousQuery?.queryKey[1] === userId ? previousData : undefined,
    select: (data) => data.pages.flat(),
    meta: { tableNames: [table].flat().map(getTableName) },
    staleTime: Infinity,
  });
}

/** For a list's `onEndReached`. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  // A list reports its end once, and `fetchNextPage` does nothing during a refetch.
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  else if (!query.hasNextPage) return;
  await query.fetchNextPage({ cancelRefetch: false });
}
