import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BirthProfile } from '@/lib/contract/records';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

import { type BirthDay, computeBirthDay } from './birth-day';

export function useBirthDay(profile: BirthProfile): UseQueryResult<BirthDay> {
  const options = useCalculationOptions();
  return useQuery({
    queryKey: ['birth-day', profile, options],
    queryFn: () => computeBirthDay(profile, options),
    staleTime: Infinity,
  });
}
