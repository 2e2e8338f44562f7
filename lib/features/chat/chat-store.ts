import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { mergeDraftText } from '@/lib/platform/session/merge-draft-text';
import { registerPersonalState } from '@/lib/platform/session/personal-state';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { createPersistOptions } from '@/lib/platform/storage/persist-options';
import {
  defineField,
  getInitialValues,
  type FieldValues,
} from '@/lib/platform/storage/persisted-fields';

const CHAT_FIELDS = {
  draft: defineField(v.string(), ''),
  /** The question that the last "Ask about this" put into `draft`. */
  suggestedQuestion: defineField(v.string(), ''),
  /** The open conversation, or null for a new one. */
  conversationId: defineField(v.nullable(v.string()), null),
  /** The active profile when the conversation was opened. */
  openingProfileId: defineField(v.nullable(v.string()), null),
};

export interface ChatState extends FieldValues<typeof CHAT_FIELDS> {
  /** The message that the list opens at, or null for the newest. */
  focusedMessageId: string | null;
}

export const useChat = create<ChatState>()(
  persist(
    (): ChatState => ({ ...getInitialValues(CHAT_FIELDS), focusedMessageId: null }),
    createPersistOptions('taravali.chat', CHAT_FIELDS),
  ),
);

registerPersonalState('chat', {
  store: useChat,
  fields: CHAT_FIELDS,
  adoptGuestValues: (guest) =>
    useChat.setState(({ draft }) => ({ draft: mergeDraftText(draft, guest.draft) })),
});

export function setDraft(draft: string): void {
  useChat.setState({ draft });
}

/** Puts `question` after whatever the user has typed, in place of the previous suggestion. */
export function suggestQuestion(question: string): void {
  const { draft, suggestedQuestion } = useChat.getState();
  const typedText = draft.replace(suggestedQuestion, '').trim();
  useChat.setState({
    draft: typedText ? `${typedText}\n\n${question}` : question,
    suggestedQuestion: question,
  });
}

export function openConversation(
  conversationId: string | null,
  focusedMessageId: string | null = null,
): void {
  const openingProfileId = useSettings.getState().activeProfileId;
  useChat.setState({ conversationId, focusedMessageId, openingProfileId });
}
