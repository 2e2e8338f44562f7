import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findEclipses } from '@/lib/domain/calendar/eclipses';
import { localizeEclipse, type LocalEclipse } from '@/lib/domain/calendar/local-eclipses';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import { yieldToEventLoop } from '@/lib/platform/query/yield-to-event-loop';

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
      await yieldToEventLoop(signal);
      // The local peak can fall on the date before or after the global one.
      const span = calendar.getCivilSpan(
        addCalendarDays(firstDate, -1),
        addCalendarDays(lastDate, 1),
      );
      const eclipses: LocalEclipse[] = [];
      for (const eclipse of findEclipses(span.from, span.to)) {
        await yieldToEventLoop(signal);
        eclipses.push(localizeEclipse(eclipse, calendar));
      }
      return eclipses.filter(({ date }) => firstDate <= date && date <= lastDate);
    },
    staleTime: Infinity,
  });
}
