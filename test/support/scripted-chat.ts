import { DEFAULT_MAX_LENGTHS } from '@/lib/contract/chat';
import { ChatError } from '@/lib/platform/services/chat';

export const TEST_CONNECTION = {
  available: true,
  provider: 'Test provider',
  model: 'test-model',
  maxLengths: DEFAULT_MAX_LENGTHS,
  remainingCount: 200,
};

/** A chat service whose replies a test drives through `streams`, one entry per request. */
export function createScriptedChat(status = TEST_CONNECTION) {
  const streams = [];
  return {
    streams,
    getStatus: jest.fn(async () => status),
    reportReply: jest.fn(async () => {}),
    streamReply: (token, request, { signal, onText }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new ChatError('no_connection')));
        streams.push({
          token,
          request,
          signal,
          emitText: onText,
          finishReply: (truncated = false) => resolve({ truncated }),
          failReply: (reason) => reject(new ChatError(reason)),
        });
      }),
  };
}
