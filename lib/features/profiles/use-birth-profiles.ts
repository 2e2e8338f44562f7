import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import type { BirthProfile } from '@/lib/contract/records';
import { useLocalPages } from '@/lib/platform/query/use-local-pages';
import { useLocalQuery, type LocalQuery } from '@/lib/platform/query/use-local-query';
import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { countDependents } from '@/lib/platform/storage/dependent-records';
import type { RecordCounts } from '@/lib/platform/storage/record-counts';
import { RECORD_TABLES } from '@/lib/platform/storage/records';
import { profiles } from '@/lib/platform/storage/schema';

import { selectProfiles, type ProfileListOptions, type ProfileRow } from './profile-pages';
import { findActiveProfile, findProfile, selectGroupNames } from './profile-repository';

/** The data holds only the pages loaded so far. Read a chosen profile with `useBirthProfile`. */
export function useBirthProfiles(
  options?: ProfileListOptions,
): UseInfiniteQueryResult<ProfileRow[]> {
  return useLocalPages<ProfileRow>({
    key: ['profiles', options],
    table: profiles,
    readPage: (database, userId, cursor) => selectProfiles(database, userId, cursor, options),
    keepsPreviousRows: true,
  });
}

export function useGroupNames(): string[] {
  return (
    useLocalQuery({ key: ['profile-groups'], tables: [profiles], read: selectGroupNames }).data ??
    []
  );
}

export function createActiveProfileQuery(
  activeProfileId: string | null,
): LocalQuery<BirthProfile | null> {
  return {
    key: ['active-profile', activeProfileId],
    tables: [profiles],
    read: (database, userId) => findActiveProfile(database, activeProfileId, userId),
  };
}

/** The data is null when no profile exists. */
export function useActiveProfile(): UseQueryResult<BirthProfile | null> {
  const activeProfileId = useSettings((settings) => settings.activeProfileId);
  return useLocalQuery(createActiveProfileQuery(activeProfileId));
}

/** The data is null without `profileId`, and when that profile is deleted or hidden. */
export function useBirthProfile(
  profileId: string | undefined,
): UseQueryResult<BirthProfile | null> {
  return useLocalQuery({
    key: ['profile', profileId],
    tables: [profiles],
    read: async (database, userId) => (profileId ? findProfile(database, profileId, userId) : null),
  });
}

/**
 * Reads a profile once for an editor: never from the cache, which can be stale, and never again
 * after a write, so that a sync cannot close or reset the form. The data is null if it is not found.
 */
export function useProfileSnapshot(profileId: string): UseQueryResult<BirthProfile | null> {
  const { store } = useServices();
  const userId = useUserId();
  return useQuery({
    queryKey: ['profile-snapshot', userId, profileId],
    queryFn: () => store.read((database) => findProfile(database, profileId, userId)),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Counts the records that would be deleted with the profile. */
export function useProfileDependents(id: string): UseQueryResult<RecordCounts> {
  return useLocalQuery({
    key: ['profile-dependents', id],
    tables: Object.values(RECORD_TABLES),
    read: (database, userId) => countDependents(database, { kind: 'profile', id }, userId),
  });
}
