import isEqual from 'fast-deep-equal';
import { create } from 'zustand';

import type { ChatRequest } from '@/lib/contract/chat';
import type { ChatFailureReason } from '@/lib/contract/chat-failures';

import type { Exchange } from './exchange-repository';

interface ActiveReply {
  stopReply: () => void;
  /** Resolves after the reply's last write. */
  completion: Promise<void>;
}

interface SendingState {
  activeReply: ActiveReply | null;
  /** The reply text of `lastExchange` so far. The database receives it only at checkpoints. */
  streamedText: string;
  /** Why each failed message failed, by message id. */
  failureReasons: Record<string, ChatFailureReason | undefined>;
  lastExchange: Exchange | null;
}

/** State that lasts for one run of the app. */
export const useSending = create<SendingState>(() => ({
  activeReply: null,
  streamedText: '',
  failureReasons: {},
  lastExchange: null,
}));

function listReviewedFields({ provider, model, chartContext }: ChatRequest): unknown[] {
  return [provider, model, chartContext];
}

/** True for the first request of a run, and when the provider, model or summary has changed. */
export function isReviewRequired(request: ChatRequest): boolean {
  const lastRequest = useSending.getState().lastExchange?.request;
  return !lastRequest || !isEqual(listReviewedFields(lastRequest), listReviewedFields(request));
}

export async function stopActiveReply(): Promise<void> {
  const { activeReply } = useSending.getState();
  activeReply?.stopReply();
  await activeReply?.completion;
}
