import { transferGuestRecord } from '@/lib/platform/storage/record-owners';
import { saveRecord } from '@/lib/platform/storage/records';
import { answers } from '@/lib/platform/storage/schema';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildAnswer } from '@/test/support/records';

function transferAnswer(previousOwnerId, userId) {
  const answer = buildAnswer();
  return createMemoryStore().write(async (database) => {
    await saveRecord(database, 'answer', answer, previousOwnerId);
    await transferGuestRecord(database, { kind: 'answer', id: answer.id }, userId);
    return database.select().from(answers);
  });
}

test('a guest record becomes a local record of the account', async () => {
  expect(await transferAnswer(null, 'first')).toMatchObject([
    { ownerId: 'first', syncState: 'local' },
  ]);
});

test('another account’s record keeps its owner', async () => {
  expect(await transferAnswer('first', 'second')).toMatchObject([{ ownerId: 'first' }]);
});
