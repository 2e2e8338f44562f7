import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  discardEventDrafts,
  findStoredDraft,
  storeDraft,
  useJournalDrafts,
} from '@/lib/features/journal/draft-store';
import { createAnswerDraft, createEventDraft } from '@/lib/features/journal/entry-draft';
import {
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

test('discarding a profile’s event drafts keeps the others', () => {
  const otherDraft = { ...createEventDraft(otherProfileId), title: 'Another event' };
  storeDraft(otherDraft);

  discardEventDrafts(profileId);

  expect(listDrafts()).toEqual([answerDraft, otherDraft]);
});
