import { MAX_HISTORY_MESSAGE_COUNT, type ChatConnection } from '@/lib/contract/chat';
import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import { loadProfileChart } from '@/lib/features/chart/chart-repository';
import type { Services } from '@/lib/platform/services/services';
import { selectLocale } from '@/lib/platform/settings/select-locale';
import { selectCalculationOptions, useSettings } from '@/lib/platform/settings/settings-store';

import { buildChartSummary } from './chart-summary';
import { findChatProfile } from './chat-profile';
import { buildChatRequest } from './chat-request';
import { findConversation } from './conversation-repository';
import { getConversationSelection } from './conversation-selection';
import type { Exchange } from './exchange-repository';
import { selectRecentMessages } from './message-repository';

/** `id` is set when an unanswered question is retried. */
export interface Question {
  text: string;
  id?: string;
}

interface ExchangeInput {
  question: Question;
  connection: ChatConnection;
  userId: string | null;
}

/** Builds the request for a question in the open conversation. It stores and sends no message. */
export async function prepareExchange(
  { store, createId }: Pick<Services, 'store' | 'createId'>,
  { question, connection, userId }: ExchangeInput,
): Promise<Exchange> {
  const settings = useSettings.getState();
  const conversation = await store.read((database) =>
    findConversation(database, getConversationSelection().conversationId, userId),
  );
  const conversationId = conversation?.id ?? createId();
  const recentMessages = await store.read((database) =>
    selectRecentMessages(database, conversationId, MAX_HISTORY_MESSAGE_COUNT),
  );
  const profileIds = {
    conversationProfileId: conversation?.profileId ?? null,
    activeProfileId: settings.activeProfileId,
  };
  const profile = settings.attachChart
    ? await store.read((database) => findChatProfile(database, profileIds, userId))
    : null;

  const request = buildChatRequest({
    conversationId,
    text: question.text,
    connection,
    recentMessages,
  });
  if (profile) {
    const options = selectCalculationOptions(settings);
    const { chartWindow } = await loadProfileChart(store, profile, options);
    const today = getDeviceDate(new Date());
    request.chartContext = buildChartSummary(
      { chartWindow, today, options },
      selectLocale(settings),
    );
  }
  return { request, questionId: question.id ?? createId(), replyId: createId(), profile, userId };
}
