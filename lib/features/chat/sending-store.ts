import isEqual from 'fast-deep-equal';
import { create } from 'zustand';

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
  lastExchange: Exchange | null;
}

/** State that lasts for one run of the app. */
export const useSending = create<SendingState>(() => ({
  activeReply: null,
  streamedText: '',
  lastExchange: null,
}));

function listReviewedFields({ request, profile, userId }: Exchange): unknown[] {
  return [request.provider, request.model, request.chartContext, profile?.id, userId];
}

/** True for the first exchange of a run, and when a reviewed field differs from the last one's. */
export function isReviewRequired(exchange: Exchange): boolean {
  const { lastExchange } = useSending.getState();
  return !lastExchange || !isEqual(listReviewedFields(lastExchange), listReviewedFields(exchange));
}

export async function stopActiveReply(): Promise<void> {
  const { activeReply } = useSending.getState();
  activeReply?.stopReply();
  await activeReply?.completion;
}
