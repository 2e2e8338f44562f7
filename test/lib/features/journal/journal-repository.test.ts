import {
  findLatestAnswer,
  selectEntries,
  selectLifeEvents,
} from '@/lib/features/journal/journal-repository';
import { deleteBirthProfile } from '@/lib/features/profiles/profile-repository';
import { selectAllContents, storeRecords } from '@/test/support/data-transfer';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildAnswer, buildLifeEvent, buildProfile } from '@/test/support/records';

const profile = buildProfile();
const getTimestamp = (day) => `2027-01-0${day}T00:00:00.000Z`;

let store;

async function listAllPages(filter, userId = null) {
  const entries = [];
  for (;;) {
    const request = { filter, limit: 2, cursor: entries.at(-1) };
    const page = await store.read((database) => selectEntries(database, request, userId));
    if (page.length === 0) return entries;
    entries.push(...page);
  }
}

const listTitles = (entries) => entries.map(({ title }) => title);

beforeEach(() => {
  store = createMemoryStore();
});

describe('with three answers and three events', () => {
  const buildEvent = (day, date) =>
    buildLifeEvent({ title: `E${day}`, date, profileId: profile.id, createdAt: getTimestamp(day) });

  beforeEach(() =>
    storeRecords(store, {
      profile: [profile],
      answer: [4, 1, 5].map((day) =>
        buildAnswer({ title: `A${day}`, createdAt: getTimestamp(day) }),
      ),
      lifeEvent: [
        buildEvent(2, '2020-01-01'),
        buildEvent(3, '2001-01-01'),
        buildEvent(6, '2010-01-01'),
      ],
    }),
  );

  test.each([
    ['all', ['E6', 'A5', 'A4', 'E3', 'E2', 'A1']],
    ['answer', ['A5', 'A4', 'A1']],
    ['lifeEvent', ['E2', 'E6', 'E3']],
  ])('the pages of the filter %s list %j', async (filter, expected) => {
    expect(listTitles(await listAllPages(filter))).toEqual(expected);
  });

  test('a profile’s events are listed earliest first', async () => {
    const events = await store.read((database) => selectLifeEvents(database, profile.id, null));

    expect(listTitles(events)).toEqual(['E3', 'E6', 'E2']);
  });

  test('a question shows its latest answer', async () => {
    const { refId } = buildAnswer();

    const answer = await store.read((database) => findLatestAnswer(database, refId, null));

    expect(answer.title).toBe('A5');
  });

  test('deleting the profile deletes its events and keeps the answers', async () => {
    await store.write((database) => deleteBirthProfile(database, profile.id, null));

    const { answer, lifeEvent } = await selectAllContents(store);
    expect(lifeEvent).toEqual([]);
    expect(answer).toHaveLength(3);
  });
});

test('entries with the same creation time are each listed once', async () => {
  await storeRecords(store, {
    answer: ['A1', 'A2', 'A3'].map((title) => buildAnswer({ title })),
    lifeEvent: ['E1', 'E2'].map((title) => buildLifeEvent({ title })),
  });

  expect(listTitles(await listAllPages('all')).sort()).toEqual(['A1', 'A2', 'A3', 'E1', 'E2']);
});

test('an account’s entries are hidden from the guest', async () => {
  const records = {
    answer: [buildAnswer()],
    lifeEvent: [buildLifeEvent({ profileId: profile.id })],
  };
  await storeRecords(store, { profile: [profile] });
  await storeRecords(store, records, 'user-1');
  const { refId } = records.answer[0];

  expect(await listAllPages('all', 'user-1')).toHaveLength(2);
  expect(await listAllPages('all')).toEqual([]);
  expect(await store.read((database) => selectLifeEvents(database, profile.id, null))).toEqual([]);
  expect(await store.read((database) => findLatestAnswer(database, refId, null))).toBeNull();
});

test('an event does not reveal the name of a hidden profile', async () => {
  await storeRecords(store, { profile: [profile] }, 'user-1');
  await storeRecords(store, { lifeEvent: [buildLifeEvent({ profileId: profile.id })] });

  expect(await listAllPages('all')).toMatchObject([{ profileName: null }]);
});
