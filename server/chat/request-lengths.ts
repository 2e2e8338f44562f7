import type { ChatRequest, MaxLengths } from '@/lib/contract/chat';

import { ApiError } from '../http/api-error';
import type { ChatConfig } from './chat-config';

export function getMaxLengths(config: ChatConfig): MaxLengths {
  return {
    text: config.AI_MAX_MESSAGE_LENGTH,
    chartContext: config.AI_MAX_SUMMARY_LENGTH,
    history: config.AI_MAX_HISTORY_LENGTH,
  };
}

export function assertRequestLengths(request: ChatRequest, maxLengths: MaxLengths): void {
  const { text, chartContext = '', history = [] } = request;
  const lengths: MaxLengths = {
    text: text.length,
    chartContext: chartContext.length,
    history: history.reduce((total, message) => total + message.text.length, 0),
  };
  for (const field of ['text', 'chartContext', 'history'] as const) {
    if (lengths[field] > maxLengths[field]) {
      const message = `${field} has ${lengths[field]} characters; the limit is ${maxLengths[field]}`;
      throw new ApiError('text_too_long', message);
    }
  }
}
