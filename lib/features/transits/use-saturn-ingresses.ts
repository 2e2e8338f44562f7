import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { IngressEvent } from '@/lib/domain/astrology';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

import { searchSlowIngresses } from './incremental-search';

export function useSaturnIngresses(range: TimeSpan): UseQueryResult<IngressEvent[]> {
  const options = useCalculationOptions();
  return useQuery({
    queryKey: ['saturn-ingresses', range, options],
    queryFn: ({ signal }) => searchSlowIngresses('saturn', range, options, signal),
    staleTime: Infinity,
  });
}
