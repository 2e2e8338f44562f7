import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { monthsInYear } from 'date-fns/constants';
import { useEffect } from 'react';

import {
  findObservances,
  type Observance,
} from '@/lib/domain/calendar/observances/find-observances';
import { getMonthEnd, getMonthStart } from '@/lib/domain/time/calendar-month';
import { yieldToEventLoop } from '@/lib/platform/query/yield-to-event-loop';

import { useCalendarContext } from './calendar-context';

/**
 * The observances of every tradition in `year` (`YYYY`), a page for each month. Each page is a task
 * of its own, and the search stops when the year changes or the caller unmounts.
 */
export function useYearObservances(
  year: string,
): UseInfiniteQueryResult<{ pages: Observance[][] }> {
  const { calendar } = useCalendarContext();
  const query = useInfiniteQuery({
    queryKey: ['observances', calendar.place, year],
    queryFn: async ({ pageParam: monthIndex, signal }) => {
      await yieldToEventLoop(signal);
      const monthStart = getMonthStart(`${year}-01-01`, monthIndex);
      return findObservances(monthStart, getMonthEnd(monthStart), calendar);
    },
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => (pages.length < monthsInYear ? pages.length : null),
    staleTime: Infinity,
    structuralSharing: false,
  });

  const { data, hasNextPage, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [data, hasNextPage, fetchNextPage]);
  return query;
}
