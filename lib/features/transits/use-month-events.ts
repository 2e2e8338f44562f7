import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { BODIES, findSkyEvents, type SkyEvent } from '@/lib/domain/astrology';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { yieldToEventLoop } from '@/lib/platform/query/yield-to-event-loop';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

export function useMonthEvents(month: TimeSpan, includesMoon: boolean): UseQueryResult<SkyEvent[]> {
  const options = useCalculationOptions();
  return useQuery({
    queryKey: ['sky-events', month, includesMoon, options],
    queryFn: async ({ signal }) => {
      await yieldToEventLoop(signal);
      const bodies = BODIES.filter((body) => includesMoon || body !== 'moon');
      return findSkyEvents(month.from, month.to, { ...options, bodies });
    },
    staleTime: Infinity,
  });
}
