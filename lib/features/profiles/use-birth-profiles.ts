import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import type { BirthProfile } from '@/lib/contract/records';
import { useLocalPages } from '@/lib/platform/query/use-local-pages';
import { useLocalQuery, type LocalQuery } from '@/lib/platform/query/use-local-query';
import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { conversations, profiles } from '@/lib/platform/storage/schema';

import {
  countProfileConversations,
  findActiveProfile,
  findProfile,
  selectProfiles,
  type ProfileRow,
} from './profile-repository';

export function useBirthProfiles(): UseInfiniteQueryResult<ProfileRow[]> {
  return useLocalPages<ProfileRow>({
    key: ['profiles'],
    table: profiles,
    readPage: selectProfiles,
  });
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

/**
 * Reads a profile once for an editor: never from the cache, which can be stale, and never again
 * after a write, so that a sync cannot close or reset the form. The data is null if it is not found.
 */
export function useProfileSnapshot(profileId: string): UseQueryResult<BirthProfile | null> {
  const { store } = useServices();
  const userId = useUserId();
  return useQuery({
    queryKey: ['profile-snapshot', profileId],
    queryFn: () => store.read((database) => findProfile(database, profileId, userId)),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useProfileConversationCount(profileId: string): UseQueryResult<number> {
  return useLocalQuery({
    key: ['profile-conversation-count', profileId],
    tables: [conversations],
    read: (database, userId) => countProfileConversations(database, profileId, userId),
  });
}
