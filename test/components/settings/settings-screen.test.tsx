import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { TAB_ROLE } from '@/components/ui/tab-roles';
import { setDraft } from '@/lib/features/chat/chat-store';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { buildExportText, createPickedFile, selectAllContents } from '@/test/support/data-transfer';
import { buildConversation, buildMessage, buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { createMemoryTokenStorage, createTestServices } from '@/test/support/test-services';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ uses24hourClock: false }],
}));

const pressText = async (text) => fireEvent.press(await screen.findByText(text));
const findReminderSwitch = () => screen.findByLabelText('Daily reminder');
const toggleReminders = async (isOn) => fireEvent(await findReminderSwitch(), 'valueChange', isOn);
const PERMISSION_HINT = /notifications are not allowed/;

/** The native switch has a `value` prop on iOS and an `on` prop on Android. */
function isReminderSwitchOn() {
  const { props } = screen.getByLabelText('Daily reminder');
  return props.value ?? props.on;
}

async function renderWithReminders(url, { settings, records, ...overrides } = {}) {
  const reminders = { ...createTestServices().reminders, ...overrides };
  await renderApp(url, { settings, records, services: { reminders } });
  return reminders;
}

test('each option updates its setting', async () => {
  await renderApp('/settings');

  await pressText('Match my astrologer');
  for (const label of ['Dark', 'Sanskrit', 'South Indian', 'Raman']) await pressText(label);
  fireEvent.press(screen.getByRole('radio', { name: 'True node' }));

  expect(useSettings.getState()).toMatchObject({
    theme: 'dark',
    nameStyle: 'sanskrit',
    chartStyle: 'south',
    ayanamsa: 'raman',
    node: 'true',
  });
});

describe('reminders', () => {
  const settings = { remindersOn: true };

  test('launching restores the schedule without a permission prompt', async () => {
    const reminders = await renderWithReminders('/settings', { settings });

    await waitFor(() => expect(reminders.scheduleReminder).toHaveBeenCalledTimes(1));
    expect(reminders.requestPermission).not.toHaveBeenCalled();
  });

  test('turning the switch on schedules one reminder with fixed text', async () => {
    const reminders = await renderWithReminders('/settings', {
      records: { profile: [buildProfile()] },
    });

    await toggleReminders(true);

    await waitFor(() => expect(reminders.scheduleReminder).toHaveBeenCalledTimes(1));
    expect(reminders.scheduleReminder).toHaveBeenCalledWith({
      hour: 8,
      minute: 0,
      title: 'A moment to reflect',
      body: 'Today’s reading is ready when you are.',
      channelName: 'Daily reminder',
    });
  });

  test('denied permission reverts the switch with a hint', async () => {
    const reminders = await renderWithReminders('/settings', {
      requestPermission: async () => false,
    });

    await toggleReminders(true);

    expect(await screen.findByText(PERMISSION_HINT)).toBeVisible();
    await waitFor(() => expect(isReminderSwitchOn()).toBe(false));
    expect(reminders.scheduleReminder).not.toHaveBeenCalled();
  });

  test('permission withdrawn in the background reverts the switch on resume', async () => {
    AppState.addEventListener.mockClear();
    const reminders = await renderWithReminders('/settings', { settings });
    await waitFor(() => expect(reminders.scheduleReminder).toHaveBeenCalled());
    reminders.hasPermission.mockResolvedValue(false);

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(await screen.findByText(PERMISSION_HINT)).toBeVisible();
    expect(isReminderSwitchOn()).toBe(false);
  });

  test('a scheduling failure reverts the switch with a hint', async () => {
    await renderWithReminders('/settings', {
      settings,
      scheduleReminder: () => Promise.reject(new Error('Alarm failed')),
    });

    expect(await screen.findByText(/could not update the reminder/)).toBeVisible();
    expect(isReminderSwitchOn()).toBe(false);
  });

  test('a new time reschedules the reminder', async () => {
    const reminders = await renderWithReminders('/settings', { settings });

    await pressText('Reminder time');
    fireEvent(screen.getByLabelText('Hour'), 'valueChange', 9);
    fireEvent(screen.getByLabelText('Minute'), 'valueChange', 15);
    await pressText('PM');
    await act(async () => fireEvent.press(screen.getByText('Save')));

    await waitFor(() =>
      expect(reminders.scheduleReminder.mock.lastCall).toMatchObject([{ hour: 21, minute: 15 }]),
    );
  });

  test('turning the switch off cancels the reminder', async () => {
    const reminders = await renderWithReminders('/settings', { settings });

    await toggleReminders(false);

    await waitFor(() => expect(reminders.cancelReminder).toHaveBeenCalled());
  });

  test('the tap that launched the app opens Horoscope instead of the chart', async () => {
    function subscribeToTaps(listener) {
      listener();
      return () => {};
    }

    await renderWithReminders('/', {
      settings,
      records: { profile: [buildProfile()] },
      subscribeToTaps,
    });
    await screen.findByRole(TAB_ROLE, { name: 'Horoscope', selected: true });
    await act(() => jest.advanceTimersByTimeAsync(500));

    expect(screen).toHavePathname('/horoscope');
  });

  test('a tap replaces an older reading with today’s', async () => {
    const reminders = await renderWithReminders('/horoscope?sign=3&period=month&date=2020-01-01');
    await screen.findByText(/January 2020/);
    const [reportTap] = reminders.subscribeToTaps.mock.lastCall;

    await act(async () => reportTap());

    expect(screen).toHavePathnameWithParams('/horoscope?period=day');
  });
});

describe('export and import', () => {
  const profile = buildProfile({ name: 'आशा' });

  test('Export data shares a file with the device’s records', async () => {
    const { files } = await renderApp('/settings', { records: { profile: [profile] } });

    await pressText('Export data');

    await waitFor(() => expect(files.shareFile).toHaveBeenCalled());
    const [{ bytes }] = files.shareFile.mock.lastCall;
    expect(JSON.parse(Buffer.from(bytes).toString()).profiles).toEqual([profile]);
  });

  test('a failed export is reported', async () => {
    const { files } = await renderApp('/settings');
    files.shareFile.mockRejectedValue(new Error('ENOSPC'));

    await pressText('Export data');

    expect(await screen.findByText(/export could not be made/)).toBeVisible();
  });

  test('a failed picker is reported', async () => {
    const { files } = await renderApp('/settings');
    files.pickFile.mockRejectedValue(new Error('FailedToReadDocumentException'));

    await pressText('Import data');

    expect(await screen.findByText(/That file could not be read/)).toBeOnTheScreen();
  });

  test('the copy of a file that is too large to import is deleted', async () => {
    const { files } = await renderApp('/settings');
    const deleteCopy = jest.fn();
    files.pickFile.mockResolvedValue({ sizeBytes: 64_000_001, deleteCopy });

    await pressText('Import data');

    await waitFor(() => expect(deleteCopy).toHaveBeenCalledTimes(1));
  });

  test('an import writes only after its preview is confirmed', async () => {
    const text = await buildExportText({ profile: [profile] });
    const { files, store } = await renderApp('/settings');
    files.pickFile.mockResolvedValue(createPickedFile(`\uFEFF${text}`));

    await pressText('Import data');
    await screen.findByText(/This adds 1 profile\./);
    expect((await selectAllContents(store)).profile).toEqual([]);

    await pressText('Import');
    await screen.findByText('Imported 1 profile');
    expect((await selectAllContents(store)).profile).toEqual([
      { ...profile, id: expect.any(String) },
    ]);
  });
});

describe('Delete all local data', () => {
  const MARKER = 'Zephyrine';
  const conversation = buildConversation({ title: MARKER });
  const records = {
    profile: [buildProfile({ name: MARKER })],
    conversation: [conversation],
    message: [buildMessage({ conversationId: conversation.id, text: MARKER })],
  };
  const UNSYNCED_NOTICE =
    /3 records exist only on this device: 1 profile, 1 conversation and 1 message/;

  async function confirmDeletion() {
    await pressText('Delete all local data');
    await screen.findByText(UNSYNCED_NOTICE);
    await pressText('Delete everything');
  }

  test('leaves no personal data in any store', async () => {
    const panchangaPlace = { placeLabel: MARKER, latitude: 0, longitude: 0, timeZoneId: 'UTC' };
    const { store, tokenStorage, files, reminders } = await renderApp('/', {
      records,
      settings: { panchangaPlace, remindersOn: true },
      user: { uid: 'user-1', email: `${MARKER}@example.com`, createdAt: conversation.createdAt },
      services: { tokenStorage: createMemoryTokenStorage('token') },
    });
    await screen.findByRole(TAB_ROLE, { name: 'Details' });
    setDraft(MARKER);
    const queryCache = screen.UNSAFE_getByType(QueryClientProvider).props.client.getQueryCache();
    const dumpQueryCache = () =>
      JSON.stringify(queryCache.getAll().map(({ queryKey, state }) => [queryKey, state.data]));
    expect(dumpQueryCache()).toContain(MARKER);
    fireEvent.press(screen.getByLabelText('Open menu'));
    await pressText('Settings');

    await confirmDeletion();
    await screen.findByText('Continue as guest');
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(Object.values(await selectAllContents(store)).flat()).toEqual([]);
    expect(
      JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
    ).not.toContain(MARKER);
    expect(dumpQueryCache()).not.toContain(MARKER);
    expect(await tokenStorage.getToken()).toBeNull();
    expect(files.deleteCachedFiles).toHaveBeenCalled();
    expect(reminders.cancelReminder).toHaveBeenCalled();
  });

  test('a failure is reported and can be retried', async () => {
    const { files } = await renderApp('/settings', { records });
    files.deleteCachedFiles.mockRejectedValueOnce(new Error('EBUSY'));

    await confirmDeletion();
    await screen.findByText(/Not everything could be deleted/);
    await screen.findByText('This device has no records that would be lost.');
    await pressText('Delete everything');

    expect(await screen.findByText('Continue as guest')).toBeVisible();
  });
});

describe.each([
  ['EXPO_PUBLIC_PRIVACY_EMAIL', 'a@example.com', 'Write to us about privacy', 'mailto:'],
  ['EXPO_PUBLIC_PRIVACY_URL', 'https://example.com/privacy', 'Read this page on the web', ''],
  [
    'EXPO_PUBLIC_ACCOUNT_DELETION_URL',
    'https://example.com/account',
    'Delete your account on the web',
    '',
  ],
])('%s', (variableName, address, label, urlPrefix) => {
  afterEach(() => delete process.env[variableName]);

  test('opens from Privacy', async () => {
    process.env[variableName] = address;
    Linking.openURL.mockResolvedValue(true);
    await renderApp('/privacy');

    await pressText(label);

    expect(Linking.openURL).toHaveBeenLastCalledWith(`${urlPrefix}${address}`);
  });
});
