import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findEclipses } from '@/lib/domain/calendar/eclipses';
import { localizeEclipse, type LocalEclipse } from '@/lib/domain/calendar/local-eclipses';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import { splitByMonth } from '@/lib/domain/time/calendar-month';
import { mapInSlices } from '@/lib/platform/query/map-in-slices';

import { useCalendarContext } from './calendar-context';

/** The eclipses from `firstDate` to `lastDate` inclusive, as the user's place sees them. */
export function useLocalEclipses(
  firstDate: string,
  lastDate: string,
): UseQueryResult<LocalEclipse[]> {
  const { calendar } = useCalendarContext();
  return useQuery({
    queryKey: ['local-eclipses', calendar.place, firstDate, lastDate],
    queryFn: async ({ signal }) => {
      // The local peak can fall on the date before or after the global one.
      const range = { from: addCalendarDays(firstDate, -1), to: addCalendarDays(lastDate, 1) };
      const months = await mapInSlices(
        splitByMonth(range).map(({ from, to }) => calendar.getCivilSpan(from, to)),
        ({ from, to }) =>
          findEclipses(from, to).map((eclipse) => localizeEclipse(eclipse, calendar)),
        signal,
      );
      return months.flat().filter(({ date }) => firstDate <= date && date <= lastDate);
    },
    staleTime: Infinity,
  });
}
