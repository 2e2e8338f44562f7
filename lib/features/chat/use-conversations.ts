import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { Conversation } from '@/lib/contract/records';
import { useLocalPages } from '@/lib/platform/query/use-local-pages';
import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import { conversations } from '@/lib/platform/storage/schema';

import { findConversation, selectConversations } from './conversation-repository';
import { useConversationSelection } from './conversation-selection';

export function useConversations(): UseInfiniteQueryResult<Conversation[]> {
  return useLocalPages<Conversation>({
    key: ['conversations'],
    table: conversations,
    readPage: selectConversations,
  });
}

/** The data is null for a new conversation, a deleted one, and another account's. */
export function useOpenConversation(): UseQueryResult<Conversation | null> {
  const { conversationId } = useConversationSelection();
  return useLocalQuery<Conversation | null>({
    key: ['conversation', conversationId],
    tables: [conversations],
    read: (database, userId) => findConversation(database, conversationId, userId),
  });
}
