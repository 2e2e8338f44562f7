import { MAX_HISTORY_MESSAGE_COUNT, type ChatConnection } from '@/lib/contract/chat';
import type { BirthProfile } from '@/lib/contract/records';
import { loadProfileChart } from '@/lib/features/chart/chart-repository';
import type { Services } from '@/lib/platform/services/services';
import { useSettings } from '@/lib/platform/settings/settings-store';

import { buildChatRequest } from './chat-request';
import { useChat } from './chat-store';
import { findConversation } from './conversation-repository';
import type { Exchange } from './exchange-repository';
import { selectRecentMessages } from './message-repository';

/** `id` is set when a failed message is retried. */
export interface Question {
  text: string;
  id?: string;
}

interface ExchangeInput {
  question: Question;
  connection: ChatConnection;
  profile: BirthProfile | null;
  userId: string | null;
}

/** Builds the request for a question in the open conversation. It stores and sends no message. */
export async function prepareExchange(
  { store, createId }: Pick<Services, 'store' | 'createId'>,
  { question, connection, profile, userId }: ExchangeInput,
): Promise<Exchange> {
  const settings = useSettings.getState();
  const conversation = await store.read((database) =>
    findConversation(database, useChat.getState().conversationId, userId),
  );
  const conversationId = conversation?.id ?? createId();
  const recentMessages = await store.read((database) =>
    selectRecentMessages(database, conversationId, MAX_HISTORY_MESSAGE_COUNT),
  );
  const options = { ayanamsa: settings.ayanamsa, node: settings.node };
  const chart =
    settings.attachChart && profile ? await loadProfileChart(store, profile, options) : null;

  return {
    request: buildChatRequest({
      conversationId,
      text: question.text,
      connection,
      recentMessages,
      chartWindow: chart?.chartWindow ?? null,
      nameStyle: settings.nameStyle,
    }),
    questionId: question.id ?? createId(),
    replyId: createId(),
    profileId: chart?.profile.id ?? null,
    userId,
  };
}
