import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadProfileChart } from './chart-repository';
import type { ProfileChart } from './types';
import { findProfile } from '@/lib/features/profiles/profile-repository';
import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import { useServices } from '@/lib/platform/services/services-context';
import { useCalculationOptions } from '@/lib/platform/settings/settings-store';
import { profiles } from '@/lib/platform/storage/schema';

export type ChartsQuery = Pick<UseQueryResult, 'isError' | 'error' | 'refetch'> & {
  data: ProfileChart[] | undefined;
};

/** In the order of `profileIds`, without profiles that are deleted or hidden. */
export function useProfileCharts(profileIds: string[]): ChartsQuery {
  const { store } = useServices();
  const options = useCalculationOptions();
  const profilesQuery = useLocalQuery({
    key: ['profiles-by-id', profileIds],
    tables: [profiles],
    read: (database, userId) =>
      Promise.all(profileIds.map((id) => findProfile(database, id, userId))),
  });
  const visibleProfiles = profilesQuery.data?.filter((profile) => profile !== null);
  const chartsQuery = useQuery({
    queryKey: ['charts', visibleProfiles, options],
    queryFn: visibleProfiles
      ? () =>
          Promise.all(visibleProfiles.map((profile) => loadProfileChart(store, profile, options)))
      : skipToken,
    staleTime: Infinity,
  });
  const { isError, error, refetch } = profilesQuery.isError ? profilesQuery : chartsQuery;
  return { data: chartsQuery.data, isError, error, refetch };
}
