import { randomUUID } from 'node:crypto';

import { MAX_HISTORY_LENGTH, MAX_RECORDS_PER_ACCOUNT } from '@/lib/contract/limits';
import { applyMutations, parseMutation } from '@/lib/contract/sync-rules';
import { buildDeletion, buildEdit } from '@/test/support/mutations';
import { buildConversation, buildMessage, buildProfile } from '@/test/support/records';

const profile = buildProfile({ name: 'Original' });
const creation = buildEdit(profile);
let account;

function pushMutation(mutation) {
  const outcome = applyMutations(account, [mutation]);
  account = outcome.account;
  return outcome.results[0];
}

const buildRename = (name, baseRevision, overrides = {}) =>
  buildEdit({ ...profile, name }, { baseRevision, ...overrides });
const getStoredName = () =>
  account.records.get(`profile/${profile.id}`).record.content?.name ?? null;

beforeEach(() => {
  account = { epoch: 0, counter: 0, recordCount: 0, byteCount: 0, records: new Map() };
  pushMutation(creation);
});

describe('concurrent changes', () => {
  test('different edits of a profile conflict', () => {
    pushMutation(buildRename('First', 1));
    expect(pushMutation(buildRename('Second', 1))).toMatchObject({
      status: 'conflict',
      latest: { revision: 2, content: { name: 'First' } },
    });
  });

  test('identical edits do not conflict', () => {
    pushMutation(buildRename('Same', 1));
    expect(pushMutation(buildRename('Same', 1))).toEqual({
      status: 'applied',
      revision: 2,
      latest: null,
    });
  });

  test("the later arrival sets a conversation's title, whatever the device clocks say", () => {
    const conversation = buildConversation({ updatedAt: '2030-01-01T00:00:00.000Z' });
    const renamed = { ...conversation, title: 'Later', updatedAt: '2001-01-01T00:00:00.000Z' };
    pushMutation(buildEdit(conversation, { kind: 'conversation' }));
    pushMutation(buildEdit(renamed, { kind: 'conversation' }));
    expect(account.records.get(`conversation/${conversation.id}`).record.content).toEqual(renamed);
  });

  test('an edit conflicts with a tombstone', () => {
    pushMutation(buildDeletion(profile, { baseRevision: 1 }));
    expect(pushMutation(buildRename('Edited', 1))).toMatchObject({
      status: 'conflict',
      latest: { content: null },
    });
  });

  test('a deletion does not remove an edit that it has not seen', () => {
    pushMutation(buildRename('Edited', 1));
    expect(pushMutation(buildDeletion(profile, { baseRevision: 1 })).status).toBe('conflict');
    expect(getStoredName()).toBe('Edited');
  });
});

describe('lost replies', () => {
  const first = buildRename('First', 1);
  const second = buildRename('Second', 1, { history: [first.mutationId] });

  test('a repeated mutation gets the same result', () => {
    expect(pushMutation(first)).toEqual(pushMutation(first));
  });

  test('a repeated mutation learns of a deletion since, and is no conflict', () => {
    pushMutation(first);
    pushMutation(buildDeletion(profile, { baseRevision: 2 }));
    expect(pushMutation(first)).toMatchObject({
      status: 'applied',
      latest: { content: null },
    });
  });

  test("a newer edit does not conflict with the device's own unconfirmed edit", () => {
    pushMutation(first);
    expect(pushMutation(second)).toEqual({ status: 'applied', revision: 3, latest: null });
  });

  test("a newer edit still conflicts with another device's edit in between", () => {
    pushMutation(first);
    pushMutation(buildRename('Other device', 2));
    expect(pushMutation(second).status).toBe('conflict');
  });

  test('a newer edit does not conflict when its predecessor equalled another edit', () => {
    pushMutation(buildRename('First', 1));
    pushMutation(first);
    expect(pushMutation(second).status).toBe('applied');
  });

  test('a delayed request does not undo the edit that superseded it', () => {
    pushMutation(second);
    expect(pushMutation(first).status).toBe('applied');
    expect(getStoredName()).toBe('Second');
  });
});

describe('after a restore that lost every change but the creation', () => {
  const LOST_REVISION = 2;
  const buildSuccessor = ({ history = [], mutationId }, mutation) => ({
    ...mutation,
    baseRevision: LOST_REVISION,
    history: [...history, mutationId],
  });
  const older = buildSuccessor(creation, buildRename('Older'));
  const newer = buildSuccessor(older, buildRename('Newer'));

  beforeEach(() => (account = { ...account, epoch: 1000, counter: 1000 }));

  test.each([
    ['older', [older, newer]],
    ['newer', [newer, older]],
  ])('the newer of two versions stays when the %s arrives first', (_name, mutations) => {
    expect(mutations.map(pushMutation)).toMatchObject([
      { status: 'applied' },
      { status: 'applied' },
    ]);
    expect(getStoredName()).toBe('Newer');
  });

  test('a re-uploaded version moves to the end of the pull order', () => {
    pushMutation(older);
    expect(account.records.get(`profile/${profile.id}`).sequence).toBe(1001);
  });

  test('a version that the backup has changes nothing', () => {
    pushMutation(creation);
    expect(account.counter).toBe(1000);
  });

  test('an unedited version does not undo a re-uploaded deletion', () => {
    pushMutation(buildSuccessor(older, buildDeletion(profile)));
    expect(pushMutation(older).status).toBe('applied');
    expect(getStoredName()).toBeNull();
  });

  test('a lost edit conflicts with a new edit that never saw it', () => {
    pushMutation(buildRename('New', 1));
    expect(pushMutation(older).status).toBe('conflict');
  });

  test('a recovered version is removed by a tombstone that has come to include it', () => {
    const deletion = buildSuccessor(creation, buildDeletion(profile));
    pushMutation(buildSuccessor(deletion, older));
    pushMutation(buildSuccessor(older, deletion));
    expect(getStoredName()).toBeNull();
  });
});

test('a history keeps its newest ids', () => {
  const history = Array.from({ length: MAX_HISTORY_LENGTH }, () => randomUUID());
  const edit = buildRename('Edited', 1, { history });
  pushMutation(edit);
  expect(account.records.get(`profile/${profile.id}`).record.history).toEqual([
    ...history.slice(1),
    edit.mutationId,
  ]);
});

test.each([
  ['a kind from another collection', 'saved', buildEdit(profile)],
  ['content with another id', 'profiles', buildEdit(profile, { id: buildProfile().id })],
  ['an edit without content', 'profiles', buildEdit(profile, { content: null })],
  ['a deletion with content', 'profiles', buildEdit(profile, { syncState: 'deleted' })],
  [
    'an unfinished message',
    'conversations',
    buildEdit(buildMessage({ status: 'streaming' }), { kind: 'message' }),
  ],
])('%s is malformed', (_description, collection, mutation) => {
  expect(parseMutation(collection, mutation)).toMatchObject({
    status: 'invalid',
    reason: 'malformed',
  });
});

test('a full account accepts the deletion of a record that it never stored', () => {
  account.recordCount = MAX_RECORDS_PER_ACCOUNT;
  expect(pushMutation(buildDeletion(buildMessage(), { kind: 'message' })).status).toBe('applied');
});
