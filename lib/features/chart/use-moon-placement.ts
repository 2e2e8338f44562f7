import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BirthProfile } from '@/lib/contract/records';
import { castChartWindow, resolvePlacement, type UncertainPlacement } from '@/lib/domain/astrology';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';

import { resolveBirthWindow } from './birth-window';

/** For a list row. Unlike `useProfileChart` it stores no chart, so scrolling writes nothing. */
export function useMoonPlacement(profile: BirthProfile): UseQueryResult<UncertainPlacement> {
  const options = useCalculationOptions();
  return useQuery({
    queryKey: ['moon-placement', profile, options],
    queryFn: async () => {
      const { birth } = await resolveBirthWindow(profile);
      return resolvePlacement(castChartWindow(birth, options), 'moon');
    },
    staleTime: Infinity,
  });
}
