import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChatConnection } from '@/lib/contract/chat';
import { useServices } from '@/lib/platform/services/services-context';
import { useUserId } from '@/lib/platform/session/session-store';
import { showToast } from '@/lib/platform/toast/toast-store';

import type { Exchange } from './exchange-repository';
import { prepareExchange, type Question } from './prepare-exchange';
import { sendExchange } from './send-exchange';
import { isReviewRequired, useSending } from './sending-store';
import type { ChatAvailability } from './use-chat-availability';

export interface QuestionSender {
  canSend: boolean;
  /** Sends the question, or opens the review first when one is required or forced. */
  submitQuestion: (question: Question, options?: { isReviewForced: boolean }) => void;
  exchangeInReview: Exchange | null;
  confirmExchange: (exchange: Exchange) => void;
  cancelReview: () => void;
}

export function useQuestionSender({ connection, checkStatus }: ChatAvailability): QuestionSender {
  const { t } = useTranslation('chat');
  const services = useServices();
  const userId = useUserId();
  const isReplying = useSending((state) => state.activeReply !== null);
  const [exchangeInReview, setExchangeInReview] = useState<Exchange | null>(null);
  const preparation = useMutation({
    mutationFn: (input: { question: Question; connection: ChatConnection }) =>
      prepareExchange(services, { ...input, userId }),
    onError: () => showToast({ message: t('composer.prepareFailed') }),
  });

  function confirmExchange(exchange: Exchange): void {
    setExchangeInReview(null);
    // The send may have reached a limit or met a changed provider.
    void sendExchange(services, exchange).then(checkStatus);
  }

  function submitQuestion(question: Question, { isReviewForced = false } = {}): void {
    if (!connection) return;
    preparation.mutate(
      { question, connection },
      {
        onSuccess: (exchange) => {
          if (isReviewForced || isReviewRequired(exchange)) setExchangeInReview(exchange);
          else confirmExchange(exchange);
        },
      },
    );
  }

  return {
    canSend: connection !== null && !isReplying && !preparation.isPending,
    submitQuestion,
    exchangeInReview,
    confirmExchange,
    cancelReview: () => setExchangeInReview(null),
  };
}
