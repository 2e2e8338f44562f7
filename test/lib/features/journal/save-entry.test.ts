import { randomUUID } from 'node:crypto';

import { createEditDraft } from '@/lib/features/journal/entry-draft';
import { saveEntry } from '@/lib/features/journal/save-entry';
import { deleteWithDependents } from '@/lib/platform/storage/dependent-records';
import { answers } from '@/lib/platform/storage/schema';
import { storeRecords } from '@/test/support/data-transfer';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildAnswer } from '@/test/support/records';

const entry = { ...buildAnswer(), kind: 'answer' };
const { original, ...fields } = createEditDraft(entry);
const ACCOUNT_ROW = { id: entry.id, ownerId: 'user-1', text: 'By the account' };

let store;

const selectRows = () => store.read((database) => database.select().from(answers));

function saveText(text, userId) {
  const change = { fields: { ...fields, text }, original, newId: randomUUID() };
  return store.write((database) => saveEntry({ database, createId: randomUUID }, change, userId));
}

describe('after an account has taken over a guest’s entry', () => {
  beforeEach(async () => {
    store = createMemoryStore();
    await storeRecords(store, { answer: [entry] });
    await saveText(ACCOUNT_ROW.text, ACCOUNT_ROW.ownerId);
  });

  test('the guest’s draft of it is saved as a new guest entry', async () => {
    await saveText('By the guest', null);

    expect(await selectRows()).toMatchObject([
      ACCOUNT_ROW,
      { ownerId: null, text: 'By the guest' },
    ]);
  });

  test('the guest cannot delete it', async () => {
    await store.write((database) => deleteWithDependents(database, entry, null));

    expect(await selectRows()).toMatchObject([ACCOUNT_ROW]);
  });
});
