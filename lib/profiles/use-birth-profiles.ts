import type { UseQueryResult } from '@tanstack/react-query';

import type { BirthProfile } from '@/lib/contract/records';
import { useLocalQuery } from '@/lib/query/use-local-query';
import { useSettings } from '@/lib/settings/settings-store';
import { profiles } from '@/lib/storage/schema';

import { findActiveProfile, selectProfiles, type ProfileRow } from './profile-repository';

export function useBirthProfiles(): UseQueryResult<ProfileRow[]> {
  return useLocalQuery({ key: ['profiles'], tables: [profiles], read: selectProfiles });
}

/** The data is null when no profile exists. */
export function useActiveProfile(): UseQueryResult<BirthProfile | null> {
  const activeProfileId = useSettings((settings) => settings.activeProfileId);
  return useLocalQuery({
    key: ['active-profile', activeProfileId],
    tables: [profiles],
    read: (database, userId) => findActiveProfile(database, activeProfileId, userId),
  });
}
