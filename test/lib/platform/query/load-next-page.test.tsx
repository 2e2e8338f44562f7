import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { loadNextPage } from '@/lib/platform/query/use-local-pages';

test('a page that is requested during a refetch loads after it', async () => {
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['pages'],
    queryFn: async ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (pageNumber) => pageNumber + 1,
    gcTime: Infinity,
  });
  await observer.refetch();
  const unsubscribe = observer.subscribe(() => {});
  void observer.refetch();

  await loadNextPage(observer.getCurrentResult());

  expect(observer.getCurrentResult().data.pages).toEqual([1, 2]);
  unsubscribe();
});
