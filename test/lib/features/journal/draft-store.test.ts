import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  discardEventDrafts,
  findStoredDraft,
  storeDraft,
  useJournalDrafts,
} from '@/lib/features/journal/draft-store';
import { createAnswerDraft, createEventDraft } from '@/lib/features/journal/entry-draft';
import {
  adoptGuestState,
  GUEST_OWNER,
  replacePersonalIds,
  resetPersonalState,
  switchPersonalState,
} from '@/lib/platform/session/personal-state';
import { buildAnswer, buildProfile } from '@/test/support/records';

const [profileId, otherProfileId] = [buildProfile().id, buildProfile().id];
const answerDraft = { ...createAnswerDraft(buildAnswer()), text: 'Half an answer' };
const eventDraft = { ...createEventDraft(profileId), title: 'Half an event' };

const listDrafts = () => Object.values(useJournalDrafts.getState().drafts);

beforeEach(async () => {
  await resetPersonalState();
  storeDraft(answerDraft);
  storeDraft(eventDraft);
});

test('drafts are restored after a restart', async () => {
  const { name } = useJournalDrafts.persist.getOptions();
  const storedJson = await AsyncStorage.getItem(name);
  await useJournalDrafts.setState({ drafts: {} });
  await AsyncStorage.setItem(name, storedJson);

  await useJournalDrafts.persist.rehydrate();

  expect(listDrafts()).toEqual([answerDraft, eventDraft]);
});

test('an account’s drafts are hidden from its sign-out until its next sign-in', async () => {
  await switchPersonalState('user-1', GUEST_OWNER);
  expect(listDrafts()).toEqual([]);

  await switchPersonalState(GUEST_OWNER, 'user-1');

  expect(listDrafts()).toEqual([answerDraft, eventDraft]);
});

test('an event’s draft follows a change of its profile’s id', async () => {
  await replacePersonalIds(new Map([[profileId, otherProfileId]]));

  expect(findStoredDraft(createEventDraft(otherProfileId)).title).toBe('Half an event');
});

test('two drafts are merged when a change of id gives them one key', async () => {
  storeDraft({ ...createEventDraft(otherProfileId), title: 'Another event' });

  await replacePersonalIds(new Map([[profileId, otherProfileId]]));

  expect(findStoredDraft(createEventDraft(otherProfileId)).title).toBe(
    'Half an event / Another event',
  );
});

describe('when the account adopts the guest’s drafts', () => {
  beforeEach(() => switchPersonalState(GUEST_OWNER, 'user-1'));

  test.each([
    ['differs from', 'Another answer', 'Another answer\n\nHalf an answer'],
    ['continues', 'Half an answer, and more', 'Half an answer, and more'],
    ['is the start of', 'Half', 'Half an answer'],
  ])('no text is lost or repeated if its answer %s the guest’s', async (_name, text, expected) => {
    storeDraft({ ...answerDraft, text });

    await adoptGuestState();

    expect(findStoredDraft(answerDraft).text).toBe(expected);
  });

  test('an event keeps the fields that either owner filled', async () => {
    const accountDraft = { ...createEventDraft(profileId, '2020-03-04'), text: 'A note' };
    storeDraft(accountDraft);

    await adoptGuestState();

    expect(findStoredDraft(eventDraft)).toEqual({ ...accountDraft, title: 'Half an event' });
  });
});

test('discarding a profile’s event drafts keeps the others', () => {
  const otherDraft = { ...createEventDraft(otherProfileId), title: 'Another event' };
  storeDraft(otherDraft);

  discardEventDrafts(profileId);

  expect(listDrafts()).toEqual([answerDraft, otherDraft]);
});
