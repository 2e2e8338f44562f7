import { useShallow } from 'zustand/react/shallow';

import { useSettings } from '@/lib/platform/settings/settings-store';

import { useChat, type ChatState } from './chat-store';

type ConversationSelection = Pick<ChatState, 'conversationId' | 'focusedMessageId'>;

/** After a profile switch the next question starts a new conversation. */
function selectConversation(
  state: ChatState,
  activeProfileId: string | null,
): ConversationSelection {
  const { conversationId, focusedMessageId, openingProfileId } = state;
  return openingProfileId === activeProfileId
    ? { conversationId, focusedMessageId }
    : { conversationId: null, focusedMessageId: null };
}

export function getConversationSelection(): ConversationSelection {
  return selectConversation(useChat.getState(), useSettings.getState().activeProfileId);
}

export function useConversationSelection(): ConversationSelection {
  const activeProfileId = useSettings((settings) => settings.activeProfileId);
  return useChat(useShallow((state) => selectConversation(state, activeProfileId)));
}
