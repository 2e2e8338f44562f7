import {
  useQuery,
  type QueryExecuteOptions,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { BirthProfile } from '@/lib/contract/records';
import type { CalculationOptions } from '@/lib/domain/astrology';
import {
  createActiveProfileQuery,
  useActiveProfile,
} from '@/lib/features/profiles/use-birth-profiles';
import { createLocalQueryOptions } from '@/lib/platform/query/use-local-query';
import { useServices } from '@/lib/platform/services/services-context';
import { getUserId } from '@/lib/platform/session/session-store';
import {
  selectCalculationOptions,
  useCalculationOptions,
  useSettings,
} from '@/lib/platform/settings/settings-store';
import type { LocalStore } from '@/lib/platform/storage/local-store';

import { loadProfileChart } from './chart-repository';
import type { ProfileChart } from './types';

export interface ActiveChartQuery {
  /** Undefined while loading, and null when no profile exists. */
  data: ProfileChart | null | undefined;
  isPending: boolean;
  isError: boolean;
  error: Error | null;
  refetch: () => unknown;
}

function createChartQueryOptions(
  store: LocalStore,
  profile: BirthProfile | null | undefined,
  options: CalculationOptions,
): QueryExecuteOptions<ProfileChart | null> {
  return {
    queryKey: ['chart', profile, options],
    queryFn: async () => (profile ? loadProfileChart(store, profile, options) : null),
    staleTime: Infinity,
  };
}

/** Stays pending while `profile` is undefined, and gives null for a null profile. */
export function useProfileChart(
  profile: BirthProfile | null | undefined,
): UseQueryResult<ProfileChart | null> {
  const { store } = useServices();
  const options = useCalculationOptions();
  return useQuery({
    ...createChartQueryOptions(store, profile, options),
    enabled: profile !== undefined,
  });
}

export function useActiveChart(): ActiveChartQuery {
  const profileQuery = useActiveProfile();
  const chartQuery = useProfileChart(profileQuery.data);
  const { isPending, isError, error, refetch } = profileQuery.isError ? profileQuery : chartQuery;
  return { data: chartQuery.data, isPending, isError, error, refetch };
}

/** Fills the cache behind `useActiveChart`, so that the first screen renders once, with its data. */
export async function preloadActiveChart(client: QueryClient, store: LocalStore): Promise<void> {
  const settings = useSettings.getState();
  const profileQuery = createActiveProfileQuery(settings.activeProfileId);
  const profile = await client.query(createLocalQueryOptions(store, getUserId(), profileQuery));
  await client.query(createChartQueryOptions(store, profile, selectCalculationOptions(settings)));
}
