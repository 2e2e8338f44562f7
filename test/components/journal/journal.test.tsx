import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { signOut } from '@/lib/features/account/session';
import { saveRecord } from '@/lib/platform/storage/records';
import { selectAllContents, storeRecords } from '@/test/support/data-transfer';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildAnswer, buildLifeEvent, buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** By label, because the text "Save" also matches the button that adds an article to Saved. */
function pressSave() {
  fireEvent.press(screen.getByLabelText('Save'));
}

async function typeAnswer(text) {
  fireEvent.changeText(await screen.findByLabelText('Your answer'), text);
}

async function saveEntry() {
  pressSave();
  await waitFor(() => expect(screen.queryAllByText('Discard draft').length).toBe(0));
}

async function listAnswerTexts(store) {
  return (await selectAllContents(store)).answer.map(({ text }) => text).sort();
}

describe('an article’s question', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp('/learn/aries');
    await pressButton(/^Answer: /);
    await typeAnswer('Starting the garden');
  });

  test('shows its saved answer in place', async () => {
    await saveEntry();

    expect(await screen.findByText('Starting the garden')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Answer again: / })).toBeOnTheScreen();
  });

  test('keeps unsaved text, which Journal lists as a draft', async () => {
    await pressButton('Finish later');
    act(() => router.replace('/journal'));

    await pressButton(/Unsaved answer/);

    expect(await screen.findByDisplayValue('Starting the garden')).toBeOnTheScreen();
  });

  test('has no draft after a confirmed discard', async () => {
    await pressButton('Discard draft');
    await screen.findByText('Discard this draft?');

    await pressButton('Discard draft');

    expect(await screen.findByRole('button', { name: /^Answer: / })).toBeOnTheScreen();
  });

  test('keeps the text and reports the error when saving fails', async () => {
    jest.spyOn(services.store, 'write').mockRejectedValue(new Error('SQLITE_FULL'));

    pressSave();

    expect(await screen.findAllByText(/could not be saved/)).not.toHaveLength(0);
    expect(screen.getByDisplayValue('Starting the garden')).toBeOnTheScreen();
  });
});

describe('Journal', () => {
  const profile = buildProfile();
  const answer = buildAnswer();
  const records = {
    profile: [profile],
    answer: [answer],
    lifeEvent: [buildLifeEvent({ profileId: profile.id })],
  };

  test('lists only the entries that match a search', async () => {
    await renderApp('/journal', { records });
    await screen.findByText('Moved to Pune');

    fireEvent.changeText(screen.getByLabelText('Search the journal'), 'RADIO');

    await waitFor(() => expect(screen.queryByText('Moved to Pune')).not.toBeOnTheScreen());
    expect(await screen.findByText(answer.text)).toBeOnTheScreen();
  });

  test('does not show an account’s search text after it signs out', async () => {
    const user = { uid: 'user-1', email: 'asha@example.com', createdAt: answer.createdAt };
    const services = await renderApp('/journal', { records, user });
    fireEvent.changeText(await screen.findByLabelText('Search the journal'), 'divorce');

    await act(() => signOut(services));

    expect(await screen.findByLabelText('Search the journal')).toHaveDisplayValue('');
  });

  test('replaces an entry with its edited version', async () => {
    const { store } = await renderApp('/journal', { records });
    await pressButton(`Edit: ${answer.question}`);
    await typeAnswer('Mending the clock.');

    await saveEntry();

    expect(await screen.findByText('Mending the clock.')).toBeOnTheScreen();
    expect(await listAnswerTexts(store)).toEqual(['Mending the clock.']);
  });

  test('keeps a version that was synced while the editor was open', async () => {
    const user = { uid: 'user-1', email: 'asha@example.com', createdAt: answer.createdAt };
    const store = createMemoryStore();
    await storeRecords(store, records, user.uid);
    await renderApp('/journal', { user, services: { store } });
    await pressButton(`Edit: ${answer.question}`);
    await typeAnswer('Local edit');
    const remoteEdit = { ...answer, text: 'Remote edit', updatedAt: '2027-01-02T00:00:00.000Z' };
    await act(() =>
      store.write((database) => saveRecord(database, 'answer', remoteEdit, user.uid)),
    );

    await saveEntry();

    expect(await listAnswerTexts(store)).toEqual(['Local edit', 'Remote edit']);
  });

  test('deletes an entry after a confirmation', async () => {
    await renderApp('/journal', { records });
    await pressButton('Delete: Moved to Pune');

    await pressButton('Delete entry');

    await waitFor(() => expect(screen.queryByText('Moved to Pune')).not.toBeOnTheScreen());
  });

  test('reports each missing field of a new life event', async () => {
    await renderApp('/journal', { records });
    await pressButton('Add a life event');
    await screen.findByText('Life event for Asha');

    pressSave();

    expect(screen.getByText('Say in a few words what happened.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the day, month and year.')).toBeOnTheScreen();
  });
});
