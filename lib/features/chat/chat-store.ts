import * as s from 'superstruct';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/lib/platform/storage/persist-options';
import {
  defineField,
  getInitialValues,
  type FieldValues,
} from '@/lib/platform/storage/persisted-fields';

const CHAT_FIELDS = {
  draft: defineField(s.string(), ''),
  /** The open conversation, or null for a new one. */
  conversationId: defineField(s.nullable(s.string()), null),
};

interface ChatState extends FieldValues<typeof CHAT_FIELDS> {
  /** The message that the list opens at, or null for the newest. */
  focusedMessageId: string | null;
}

export const useChat = create<ChatState>()(
  persist(
    (): ChatState => ({ ...getInitialValues(CHAT_FIELDS), focusedMessageId: null }),
    createPersistOptions('taravali.chat', CHAT_FIELDS),
  ),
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
