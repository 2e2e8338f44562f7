import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BirthProfile } from '@/lib/contract/records';
import { useActiveProfile } from '@/lib/profiles/use-birth-profiles';
import { useServices } from '@/lib/services/services-context';
import { useCalculationOptions } from '@/lib/settings/settings-store';

import { loadProfileChart } from './chart-repository';
import type { ProfileChart } from './types';

export interface ActiveChartQuery {
  /** Undefined while loading, and null when no profile exists. */
  data: ProfileChart | null | undefined;
  isPending: boolean;
  isError: boolean;
  refetch: () => unknown;
}

/** Stays pending while `profile` is undefined, and gives null for a null profile. */
export function useProfileChart(
  profile: BirthProfile | null | undefined,
): UseQueryResult<ProfileChart | null> {
  const { store } = useServices();
  const options = useCalculationOptions();
  return useQuery({
    queryKey: ['chart', profile, options],
    queryFn: async () => (profile ? loadProfileChart(store, profile, options) : null),
    enabled: profile !== undefined,
    staleTime: Infinity,
  });
}

export function useActiveChart(): ActiveChartQuery {
  const profileQuery = useActiveProfile();
  const chartQuery = useProfileChart(profileQuery.data);
  const { isPending, isError, refetch } = profileQuery.isError ? profileQuery : chartQuery;
  return { data: chartQuery.data, isPending, isError, refetch };
}
