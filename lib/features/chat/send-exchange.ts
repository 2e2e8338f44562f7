import type { Services } from '@/lib/platform/services/services';
import type { LocalStore } from '@/lib/platform/storage/local-store';

import { openConversation, setDraft, useChat } from './chat-store';
import { countSentMessage, isDailyLimitReached } from './daily-limit';
import { discardReply, saveQuestion, saveReply, type Exchange } from './exchange-repository';
import { recoverInterruptedExchanges, showSaveFailure } from './interrupted-exchanges';
import { receiveReply, type ReplyOutcome } from './receive-reply';
import { startCheckpoints, watchForDeletion } from './reply-watchers';
import { useSending } from './sending-store';

type SendServices = Pick<Services, 'store' | 'chat' | 'tokenStorage'>;

async function saveOutcome(
  store: LocalStore,
  exchange: Exchange,
  outcome: ReplyOutcome,
): Promise<void> {
  if (outcome.status === 'failed') {
    await store.write((database) => discardReply(database, exchange, outcome));
  } else if (outcome.text.trim() === '') {
    await store.write((database) => discardReply(database, exchange, { status: 'stopped' }));
  } else {
    await store.write((database) => saveReply(database, exchange, outcome));
    await countSentMessage();
  }
}

async function runExchange(
  { store, chat, tokenStorage }: SendServices,
  exchange: Exchange,
  controller: AbortController,
): Promise<void> {
  const { request } = exchange;
  const token = await tokenStorage.getToken();
  await store.write((database) => saveQuestion(database, exchange));
  // A retry or a suggested question leaves the draft as it is.
  if (useChat.getState().draft.trim() === request.text) setDraft('');
  openConversation(request.conversationId);

  const endCheckpoints = startCheckpoints(store, exchange);
  const endWatch = watchForDeletion(store, exchange.questionId, () => controller.abort());
  const outcome = await receiveReply(chat, token, request, controller);
  endWatch();
  endCheckpoints();
  await saveOutcome(store, exchange, outcome);
}

/** A failed final write would otherwise leave the messages as `sending` and `streaming`. */
async function handleStorageFailure(store: LocalStore, error: unknown): Promise<void> {
  showSaveFailure(error);
  await recoverInterruptedExchanges(store);
}

/**
 * Sends a question and stores its reply, whichever screen is showing. It does nothing while
 * another reply is running or once the device's daily limit is reached.
 */
export async function sendExchange(services: SendServices, exchange: Exchange): Promise<void> {
  if (useSending.getState().activeReply || isDailyLimitReached()) return;
  const controller = new AbortController();
  const completion = runExchange(services, exchange, controller)
    .catch((error) => handleStorageFailure(services.store, error))
    .finally(() => useSending.setState({ activeReply: null }));
  useSending.setState({
    activeReply: { stopReply: () => controller.abort(), completion },
    streamedText: '',
    lastExchange: exchange,
  });
  await completion;
}
