import { randomUUID } from 'node:crypto';

import { setDraft, useChat } from '@/lib/features/chat/chat-store';
import { deleteConversation, findConversation } from '@/lib/features/chat/conversation-repository';
import { recoverInterruptedExchanges } from '@/lib/features/chat/interrupted-exchanges';
import { selectRecentMessages } from '@/lib/features/chat/message-repository';
import { resetChat } from '@/lib/features/chat/reset-chat';
import { sendExchange } from '@/lib/features/chat/send-exchange';
import { isReviewRequired, stopActiveReply } from '@/lib/features/chat/sending-store';
import { countPendingChanges } from '@/lib/features/sync/record-counts';
import { INITIAL_SETTINGS } from '@/lib/platform/settings/settings';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { saveRecord } from '@/lib/platform/storage/records';
import { useToast } from '@/lib/platform/toast/toast-store';
import { buildMessage } from '@/test/support/records';
import { createScriptedChat } from '@/test/support/scripted-chat';
import { createTestServices } from '@/test/support/test-services';

const conversationId = randomUUID();
const request = { conversationId, text: 'Question', provider: 'Provider', model: 'model' };
let services;

beforeEach(async () => {
  services = createTestServices({ chat: createScriptedChat() });
  await services.store.open();
  await useSettings.setState(INITIAL_SETTINGS);
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 50) });
});

afterEach(async () => {
  await resetChat();
  jest.useRealTimers();
});

async function startExchange(overrides = {}) {
  const ids = { questionId: randomUUID(), replyId: randomUUID(), profile: null, userId: null };
  const exchange = { request, ...ids, ...overrides };
  const completion = sendExchange(services, exchange);
  await jest.advanceTimersByTimeAsync(0);
  return { exchange, completion, stream: services.chat.streams.at(-1) };
}

async function completeExchange(overrides = {}) {
  const { stream, completion } = await startExchange(overrides);
  stream.emitText('Answer');
  stream.finishReply();
  await completion;
}

const selectMessages = () =>
  services.store.read((database) => selectRecentMessages(database, conversationId, 100));
const describeMessages = async () =>
  (await selectMessages()).map(({ text, status }) => `${text}: ${status}`);
const storeRecord = (kind, content) =>
  services.store.write((database) => saveRecord(database, kind, content, null));

describe('outcomes', () => {
  test('a finished reply completes both messages', async () => {
    await completeExchange();

    expect(await describeMessages()).toEqual(['Question: complete', 'Answer: complete']);
  });

  test('Stop keeps all text received so far', async () => {
    const { stream } = await startExchange();
    stream.emitText('Half an');
    stream.emitText(' answer');

    await stopActiveReply();

    expect(await describeMessages()).toEqual(['Question: complete', 'Half an answer: stopped']);
  });

  test('Stop before any text creates no reply', async () => {
    await startExchange();

    await stopActiveReply();

    expect(await describeMessages()).toEqual(['Question: stopped']);
  });

  test('a failure in mid-reply deletes the partial text', async () => {
    const { stream, completion } = await startExchange();
    stream.emitText('Half');

    stream.failReply('provider_error');
    await completion;

    expect(await describeMessages()).toEqual(['Question: failed']);
  });

  test('a retry does not duplicate the question', async () => {
    const { exchange, stream, completion } = await startExchange();
    stream.failReply('provider_error');
    await completion;

    await completeExchange({ questionId: exchange.questionId });

    expect(await describeMessages()).toEqual(['Question: complete', 'Answer: complete']);
  });

  test('30 seconds without text fail the question as a timeout', async () => {
    await startExchange();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await selectMessages()).toMatchObject([{ status: 'failed', failureReason: 'timeout' }]);
  });

  test.each([
    ['\n', 30],
    ['word ', 300],
  ])('%j every 10 seconds times out after %i seconds', async (chunk, expectedSeconds) => {
    const { stream } = await startExchange();

    for (let seconds = 0; seconds < expectedSeconds; seconds += 10) {
      stream.emitText(chunk);
      await jest.advanceTimersByTimeAsync(10_000);
    }

    expect(await selectMessages()).toMatchObject([{ failureReason: 'timeout' }]);
  });

  test('each reply keeps the model that wrote it', async () => {
    await completeExchange();
    await completeExchange({ request: { ...request, model: 'newer' } });

    expect((await selectMessages()).map(({ model }) => model)).toEqual([
      null,
      'model',
      null,
      'newer',
    ]);
  });

  test('each chunk restarts the timeout', async () => {
    const { stream } = await startExchange();
    await jest.advanceTimersByTimeAsync(29_000);
    stream.emitText('Half');

    await jest.advanceTimersByTimeAsync(29_000);
    expect(stream.signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1000);
    expect(stream.signal.aborted).toBe(true);
  });

  test('a second send during a reply is ignored', async () => {
    await startExchange();
    await startExchange();

    expect(await describeMessages()).toEqual(['Question: sending']);
  });

  test('a question that cannot be stored stays in the draft and is not sent', async () => {
    setDraft('Question');
    jest.spyOn(services.store, 'write').mockRejectedValue(new Error('SQLITE_FULL'));

    await startExchange();

    expect(useChat.getState().draft).toBe('Question');
    expect(services.chat.streams).toEqual([]);
    expect(useToast.getState().toast.message).toMatch(/could not be saved/);
  });
});

describe('interruptions', () => {
  test('a restart in mid-reply stops the reply at its last checkpoint', async () => {
    const { stream } = await startExchange();
    stream.emitText('Half an');
    stream.emitText(' answer');
    await jest.advanceTimersByTimeAsync(500);

    await recoverInterruptedExchanges(services.store);

    expect(await describeMessages()).toEqual(['Question: complete', 'Half an answer: stopped']);
    expect(useSettings.getState().aiDailyCount).toBe(1);
  });

  test('a reply whose final write fails is stopped at its last checkpoint', async () => {
    const { stream, completion } = await startExchange();
    stream.emitText('Half');
    jest.spyOn(services.store, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    stream.finishReply();
    await completion;

    expect(await describeMessages()).toEqual(['Question: complete', 'Half: stopped']);
  });

  test('a restart before any text fails the question', async () => {
    await startExchange();

    await recoverInterruptedExchanges(services.store);

    expect(await describeMessages()).toEqual(['Question: failed']);
  });

  test('deleting the conversation aborts its reply and leaves no message', async () => {
    const { stream, completion } = await startExchange();
    stream.emitText('Half');

    await services.store.write((database) => deleteConversation(database, conversationId));
    await completion;

    expect(stream.signal.aborted).toBe(true);
    expect(await describeMessages()).toEqual([]);
  });

  test('resetChat aborts the reply', async () => {
    const { stream } = await startExchange();

    await resetChat();

    expect(stream.signal.aborted).toBe(true);
  });

  test('resetChat clears the draft and the open conversation', async () => {
    await completeExchange();
    setDraft('Next question');

    await resetChat();

    expect(useChat.getState()).toMatchObject({ draft: '', conversationId: null });
  });

  test('the first request after resetChat needs a review', async () => {
    await completeExchange();

    await resetChat();

    expect(isReviewRequired({ request, userId: null })).toBe(true);
  });
});

describe('daily limit', () => {
  test('the 21st message of a day is not sent', async () => {
    for (let index = 0; index < 20; index++) await completeExchange();

    await startExchange();

    expect(services.chat.streams).toHaveLength(20);
  });

  test('the count resets at local midnight', async () => {
    await useSettings.setState({ aiDailyCount: 20, aiCountDate: '2027-01-08' });
    jest.setSystemTime(new Date(2027, 0, 9, 0, 0));

    await completeExchange();

    expect(useSettings.getState()).toMatchObject({ aiDailyCount: 1, aiCountDate: '2027-01-09' });
  });

  test.each([
    ['stopped', 'Half', 1, () => stopActiveReply()],
    ['stopped', '\n', 0, () => stopActiveReply()],
    ['failed', 'Half', 0, (stream) => stream.failReply('refused')],
  ])(
    'a %s send with the text %j adds %i to the count',
    async (_status, text, expectedCount, endStream) => {
      const { stream, completion } = await startExchange();
      stream.emitText(text);

      endStream(stream);
      await completion;

      expect(useSettings.getState().aiDailyCount).toBe(expectedCount);
    },
  );
});

test.each([
  [{ text: 'Another question' }, false],
  [{ provider: 'Other' }, true],
  [{ model: 'other' }, true],
  [{ chartContext: 'Sun: Leo' }, true],
])('after one send, a request with %j needs a review: %s', async (change, expected) => {
  await completeExchange();

  expect(isReviewRequired({ request: { ...request, ...change }, userId: null })).toBe(expected);
});

test('another profile with the same summary needs a review', async () => {
  await completeExchange({ profile: { id: randomUUID() } });

  expect(isReviewRequired({ request, profile: { id: randomUUID() }, userId: null })).toBe(true);
});

test('another account needs its own review', async () => {
  await completeExchange();

  expect(isReviewRequired({ request, userId: 'other' })).toBe(true);
});

test('new messages sort after one from a device whose clock is ahead', async () => {
  const createdAt = '2030-01-01T00:00:00.000Z';
  await storeRecord('message', buildMessage({ conversationId, text: 'Earlier', createdAt }));

  await completeExchange();

  expect((await selectMessages()).map(({ text }) => text)).toEqual([
    'Earlier',
    'Question',
    'Answer',
  ]);
});

describe('a guest conversation that an account continues', () => {
  beforeEach(async () => {
    await completeExchange();
    await completeExchange({ userId: 'account' });
  });

  test('is hidden from the guest', async () => {
    const conversation = await services.store.read((database) =>
      findConversation(database, conversationId, null),
    );

    expect(conversation).toBeNull();
  });

  test('belongs to the account with all its messages', async () => {
    expect(await selectMessages()).toMatchObject(Array(4).fill({ ownerId: 'account' }));
  });

  test('is not queued for upload, also after a further question', async () => {
    await completeExchange({ userId: 'account' });

    const counts = await services.store.read((database) =>
      countPendingChanges(database, 'account'),
    );
    expect(counts).toEqual([]);
  });
});
