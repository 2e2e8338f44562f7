import type { UseQueryResult } from '@tanstack/react-query';

import type { BirthProfile } from '@/lib/contract/records';
import { findActiveProfile, findProfile } from '@/lib/features/profiles/profile-repository';
import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import { useSettings } from '@/lib/platform/settings/settings-store';
import type { Database } from '@/lib/platform/storage/local-store';
import { profiles } from '@/lib/platform/storage/schema';

import { useOpenConversation } from './use-conversations';

interface ProfileIds {
  conversationProfileId: string | null;
  activeProfileId: string | null;
}

/** A conversation holds one person's chart: that of its own profile, once it has one. */
export function findChatProfile(
  database: Database,
  { conversationProfileId, activeProfileId }: ProfileIds,
  userId: string | null,
): Promise<BirthProfile | null> {
  return conversationProfileId
    ? findProfile(database, conversationProfileId, userId)
    : findActiveProfile(database, activeProfileId, userId);
}

/** The profile whose chart the open conversation can attach. */
export function useChatProfile(): UseQueryResult<BirthProfile | null> {
  const profileIds = {
    conversationProfileId: useOpenConversation().data?.profileId ?? null,
    activeProfileId: useSettings((settings) => settings.activeProfileId),
  };
  return useLocalQuery({
    key: ['chat-profile', profileIds],
    tables: [profiles],
    read: (database, userId) => findChatProfile(database, profileIds, userId),
  });
}

/** The profile whose chart goes with the next message, or null. */
export function useAttachedProfile(): BirthProfile | null {
  const attachChart = useSettings((settings) => settings.attachChart);
  const profile = useChatProfile().data ?? null;
  return attachChart ? profile : null;
}

export function useProfileName(profileId: string | null): string | undefined {
  const { data: profile } = useLocalQuery({
    key: ['conversation-profile', profileId],
    tables: [profiles],
    read: async (database, userId) => (profileId ? findProfile(database, profileId, userId) : null),
  });
  return profile?.name;
}
