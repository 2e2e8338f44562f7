import {
  findObservances,
  type Observance,
} from '@/lib/domain/calendar/observances/find-observances';
import { getYearRange, splitByMonth } from '@/lib/domain/time/calendar-month';
import { useSlicedQuery, type SlicedResult } from '@/lib/platform/query/use-sliced-query';

import { useCalendarContext } from './calendar-context';

/** The observances of every tradition in `year` (`YYYY`), a page for each month. */
export function useYearObservances(year: string): SlicedResult<Observance[]> {
  const { calendar } = useCalendarContext();
  return useSlicedQuery({
    key: ['observances', calendar.place, year],
    slices: splitByMonth(getYearRange(year)),
    computeSlice: ({ from, to }) => findObservances(from, to, calendar),
  });
}
