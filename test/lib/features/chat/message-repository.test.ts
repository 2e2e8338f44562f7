import { randomUUID } from 'node:crypto';

import { findInitialRange, selectMessagePage } from '@/lib/features/chat/message-repository';
import { saveRecord } from '@/lib/platform/storage/records';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildMessage } from '@/test/support/records';

const store = createMemoryStore();
const conversationId = randomUUID();
const messages = Array.from({ length: 50 }, (_value, index) =>
  buildMessage({ conversationId, text: String(index), createdAt: new Date(index).toISOString() }),
);

beforeAll(() =>
  store.write(async (database) => {
    for (const message of messages) await saveRecord(database, 'message', message, null);
  }),
);

function selectInitialPage(focusedMessageId) {
  return store.read(async (database) => {
    const range = await findInitialRange(database, conversationId, focusedMessageId);
    return selectMessagePage(database, conversationId, range);
  });
}

test.each([
  ['no focused message', null],
  ['an unknown focused message', randomUUID()],
])('with %s a conversation opens on its newest 20 messages', async (_name, focusedMessageId) => {
  expect(await selectInitialPage(focusedMessageId)).toMatchObject({
    messages: messages.slice(30),
    earlierCount: 30,
    laterCount: 0,
  });
});

test('with a focused reply it opens on the question before that reply', async () => {
  expect(await selectInitialPage(messages[11].id)).toMatchObject({
    messages: messages.slice(10, 30),
    earlierCount: 10,
    laterCount: 20,
  });
});
