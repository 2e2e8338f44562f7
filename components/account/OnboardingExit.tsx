import { useEffect } from 'react';

import { openRoute } from '@/components/navigation/open-route';
import { useSyncStatus } from '@/lib/features/account/use-sync-summary';
import { useActiveProfile } from '@/lib/features/profiles/use-birth-profiles';

function useDestination(): '/' | '/profiles' | null {
  const { isSyncing } = useSyncStatus();
  const { data: profile, isFetching } = useActiveProfile();
  if (profile) return '/';
  return isSyncing || isFetching ? null : '/profiles';
}

/** Opens the chart as soon as the first sync brings a profile, or Profiles if it brings none. */
export function OnboardingExit(): null {
  const destination = useDestination();
  useEffect(() => {
    if (destination) openRoute(destination);
  }, [destination]);
  return null;
}
