import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import * as v from 'valibot';

import { MAX_TEXT_LENGTH } from '@/lib/contract/records';

import { openConversation, suggestQuestion } from './chat-store';

const text = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxCodePoints(MAX_TEXT_LENGTH));
const optionalText = v.fallback(v.optional(text), undefined);
const linkSchema = v.object({
  draft: optionalText,
  conversation: optionalText,
  message: optionalText,
});

/** Applies `?draft=`, in a new conversation, and `?conversation=&message=`. Nothing is sent. */
export function useChatLink(): void {
  const { draft, conversation, message } = v.parse(linkSchema, useLocalSearchParams());
  const navigation = useNavigation<{
    setParams: (params: v.InferOutput<typeof linkSchema>) => void;
  }>();

  // Each new identity of a focus effect applies the link again.
  const applyLink = useCallback(() => {
    if (!draft && !conversation) return;
    if (draft) suggestQuestion(draft);
    openConversation(conversation ?? null, message);
    // The tab stays mounted, so the parameters are cleared to let the same link apply again.
    navigation.setParams({ draft: undefined, conversation: undefined, message: undefined });
  }, [draft, conversation, message, navigation]);
  useFocusEffect(applyLink);
}
