import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '@/lib/contract/records';

import { openConversation, suggestQuestion } from './chat-store';

const optionalText = z.string().trim().min(1).max(MAX_TEXT_LENGTH).optional().catch(undefined);
const linkSchema = z.object({
  draft: optionalText,
  conversation: optionalText,
  message: optionalText,
});

/** Applies `?draft=`, in a new conversation, and `?conversation=&message=`. Nothing is sent. */
export function useChatLink(): void {
  const { draft, conversation, message } = linkSchema.parse(useLocalSearchParams());
  const navigation = useNavigation<{ setParams: (params: z.infer<typeof linkSchema>) => void }>();

  const applyLink = useCallback(() => {
    if (!draft && !conversation) return;
    if (draft) suggestQuestion(draft);
    openConversation(conversation ?? null, message);
    // The tab stays mounted, so the parameters are cleared to let the same link apply again.
    navigation.setParams({ draft: undefined, conversation: undefined, message: undefined });
  }, [draft, conversation, message, navigation]);
  useFocusEffect(applyLink);
}
