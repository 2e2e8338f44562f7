import { ProviderError, type ChatProvider } from '@/server/chat/chat-provider';

import { STAND_IN_CONNECTION, streamStandInReply } from './stand-in-stream';

export function createStandInProvider(): ChatProvider {
  return {
    name: STAND_IN_CONNECTION.provider,
    model: STAND_IN_CONNECTION.model,
    async streamReply(prompt, options) {
      const outcome = await streamStandInReply(prompt[prompt.length - 1].content, options);
      if (outcome === 'failed') throw new ProviderError('provider_error', 'Simulated failure');
      return { truncated: false };
    },
  };
}
