import { MAX_RECORDS_PER_ACCOUNT } from '@/lib/contract/limits';
import { applyMutations, parseMutation } from '@/lib/contract/sync-rules';
import { buildDeletion, buildEdit } from '@/test/support/mutations';
import { buildConversation, buildMessage, buildProfile } from '@/test/support/records';

const profile = buildProfile({ name: 'Original' });
let account;

function pushMutation(mutation) {
  const outcome = applyMutations(account, [mutation]);
  account = outcome.account;
  return outcome.results[0];
}

const buildRename = (name, baseRevision, overrides = {}) =>
  buildEdit({ ...profile, name }, { baseRevision, ...overrides });
const buildReupload = (name, baseRevision) =>
  buildRename(name, baseRevision, { syncState: 'synced' });
const getStoredName = () =>
  account.records.get(`profile/${profile.id}`).record.content?.name ?? null;

beforeEach(() => {
  account = { epoch: 0, counter: 0, recordCount: 0, records: new Map() };
  pushMutation(buildEdit(profile));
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
  const second = buildRename('Second', 1, { unconfirmedMutationIds: [first.mutationId] });

  test('a repeated mutation gets the same result', () => {
    expect(pushMutation(first)).toEqual(pushMutation(first));
  });

  test('a repeated mutation learns of a deletion since, and is no conflict', () => {
    pushMutation(first);
    pushMutation(buildDeletion(profile, { baseRevision: 2 }));
    expect(pushMutation(first)).toMatchObject({
      status: 'applied',
      revision: 2,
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

  test('a delayed request does not undo the edit that superseded it', () => {
    pushMutation(second);
    expect(pushMutation(first).status).toBe('applied');
    expect(getStoredName()).toBe('Second');
  });
});

describe('after a restore that lost revisions 2 and above', () => {
  beforeEach(() => (account = { ...account, epoch: 1000, counter: 1000 }));

  test.each([[[2, 3]], [[3, 2]]])(
    're-uploads in the order %j leave the newest, without a conflict',
    (revisions) => {
      const results = revisions.map((revision) =>
        pushMutation(buildReupload(`Version ${revision}`, revision)),
      );
      expect(results.map(({ status }) => status)).toEqual(['applied', 'applied']);
      expect(getStoredName()).toBe('Version 3');
    },
  );

  test('a re-uploaded copy moves to the end of the pull order', () => {
    pushMutation(buildReupload('Version 2', 2));
    expect(account.records.get(`profile/${profile.id}`).sequence).toBe(1001);
  });

  test('an unedited copy does not undo a re-uploaded deletion', () => {
    pushMutation(buildDeletion(profile, { baseRevision: 3, syncState: 'synced' }));
    expect(pushMutation(buildReupload('Version 2', 2)).status).toBe('applied');
    expect(getStoredName()).toBeNull();
  });

  test('a lost edit conflicts with a new edit that never saw it', () => {
    pushMutation(buildRename('New', 1));
    expect(pushMutation(buildReupload('Version 2', 2)).status).toBe('conflict');
  });

  test('a lost edit is superseded by new edits that derive from it', () => {
    const { revision } = pushMutation(buildRename('New', 2));
    pushMutation(buildRename('Newer', revision));
    expect(pushMutation(buildReupload('Version 2', 2)).status).toBe('applied');
    expect(getStoredName()).toBe('Newer');
  });
});

describe('after two restores from the same backup', () => {
  let lostVersion;

  beforeEach(() => {
    const backup = account;
    account = { ...backup, epoch: 1000, counter: 1000 };
    const { revision, versionVector } = pushMutation(buildRename('Between restores', 1));
    lostVersion = { ...buildReupload('Between restores', revision), baseVector: versionVector };
    account = { ...backup, epoch: 2000, counter: 2000 };
  });

  test('an edit made between them replaces the version that it derives from', () => {
    expect(pushMutation(lostVersion).status).toBe('applied');
    expect(getStoredName()).toBe('Between restores');
  });

  test('an edit made between them does not replace an older edit that it never saw', () => {
    pushMutation(buildReupload('Before both', 2));
    expect(pushMutation(lostVersion).status).toBe('conflict');
  });

  test('an edit from before both is not discarded for a newer one that never saw it', () => {
    pushMutation(lostVersion);
    expect(pushMutation(buildReupload('Before both', 2)).status).toBe('conflict');
  });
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
