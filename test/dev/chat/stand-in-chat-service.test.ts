import { createStandInChatService } from '@/dev/chat/stand-in-chat-service';
import { receiveReply } from '@/lib/features/chat/receive-reply';

jest.useFakeTimers();

test.each([
  ['Hello', { status: 'complete', text: expect.stringContaining('It is no AI') }],
  ['/error', { status: 'failed', reason: 'provider_error' }],
  ['/hang', { status: 'failed', reason: 'timeout' }],
])('the outcome of the message "%s"', async (text, expected) => {
  const outcome = receiveReply(createStandInChatService(), null, { text }, new AbortController());

  await jest.runAllTimersAsync();

  expect(await outcome).toMatchObject(expected);
});
