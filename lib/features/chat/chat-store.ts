import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ChatState {
  draft: string;
  /** The open conversation, or null for a new one. */
  conversationId: string | null;
  /** The message that the list opens at, or null for the newest. */
  focusedMessageId: string | null;
}

export const useChat = create<ChatState>()(
  persist((): ChatState => ({ draft: '', conversationId: null, focusedMessageId: null }), {
    name: 'taravali.chat',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ draft, conversationId }) => ({ draft, conversationId }),
    skipHydration: true,
  }),
);

export function setDraft(draft: string): void {
  useChat.setState({ draft });
}

/** Adds `text` after whatever the user has typed, unless the draft already contains it. */
export function appendToDraft(text: string): void {
  const typedText = useChat.getState().draft.trimEnd();
  if (!typedText.includes(text)) setDraft(typedText ? `${typedText}\n\n${text}` : text);
}

export function openConversation(
  conversationId: string | null,
  focusedMessageId: string | null = null,
): void {
  useChat.setState({ conversationId, focusedMessageId });
}
