import { DEFAULT_MAX_LENGTHS } from '@/lib/contract/chat';
import { ChatError, type ChatService } from '@/lib/platform/services/chat';

import { STAND_IN_CONNECTION, streamStandInReply } from './stand-in-stream';

/** The chat service of an app that runs without a server. Reports are printed to the console. */
export function createStandInChatService(): ChatService {
  return {
    async getStatus() {
      return {
        available: true,
        ...STAND_IN_CONNECTION,
        maxLengths: DEFAULT_MAX_LENGTHS,
        remainingCount: Number.MAX_SAFE_INTEGER,
      };
    },
    async streamReply(_token, request, options) {
      const outcome = await streamStandInReply(request.text, options);
      if (outcome === 'failed') throw new ChatError('provider_error');
      return { truncated: false };
    },
    async reportReply(_token, report) {
      console.info('Reported reply:', report);
    },
  };
}
