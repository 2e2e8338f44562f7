import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { IngressEvent } from '@/lib/astrology';
import { useCalculationOptions } from '@/lib/settings/settings-store';
import type { TimeSpan } from '@/lib/timeline/time-span';

import { searchSaturnIngresses } from './incremental-search';

export function useSaturnIngresses(range: TimeSpan): UseQueryResult<IngressEvent[]> {
  const options = useCalculationOptions();
  return useQuery({
    queryKey: ['saturn-ingresses', range, options],
    queryFn: ({ signal }) => searchSaturnIngresses(range, options, signal),
    staleTime: Infinity,
  });
}
