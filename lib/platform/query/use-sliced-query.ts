import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { yieldToEventLoop } from './yield-to-event-loop';

interface SlicedQuery<Slice, Page> {
  /** Must determine `slices` and the results of `computeSlice`. */
  key: readonly unknown[];
  slices: readonly Slice[];
  computeSlice: (slice: Slice) => Page;
  isPaused?: boolean;
}

export type SlicedResult<Page> = UseInfiniteQueryResult<{ pages: Page[] }>;

/**
 * Computes a page for each slice, each in a task of its own. It stops when `key` changes or the
 * caller unmounts.
 */
export function useSlicedQuery<Slice, Page>({
  key,
  slices,
  computeSlice,
  isPaused = false,
}: SlicedQuery<Slice, Page>): SlicedResult<Page> {
  const query = useInfiniteQuery({
    queryKey: key,
    queryFn: async ({ pageParam: index, signal }): Promise<Page> => {
      await yieldToEventLoop(signal);
      return computeSlice(slices[index]);
    },
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => (pages.length < slices.length ? pages.length : null),
    staleTime: Infinity,
    structuralSharing: false,
  });

  const { data, hasNextPage, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isPaused) void fetchNextPage({ cancelRefetch: false });
  }, [data, hasNextPage, isPaused, fetchNextPage]);
  return query;
}
