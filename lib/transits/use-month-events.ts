import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { BODIES, skyEvents, type SkyEvent } from '@/lib/astrology';
import { useCalculationOptions } from '@/lib/settings/settings-store';
import type { TimeSpan } from '@/lib/timeline/time-span';

import { yieldToEventLoop } from './incremental-search';

export function useMonthEvents(month: TimeSpan, includesMoon: boolean): UseQueryResult<SkyEvent[]> {
  const options = useCalculationOptions();
  return useQuery({
    queryKey: ['sky-events', month, includesMoon, options],
    queryFn: async ({ signal }) => {
      await yieldToEventLoop(signal);
      const bodies = BODIES.filter((body) => includesMoon || body !== 'moon');
      return skyEvents(month.from, month.to, { ...options, bodies });
    },
    staleTime: Infinity,
  });
}
