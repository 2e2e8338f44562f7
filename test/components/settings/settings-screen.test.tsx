import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { TAB_ROLE } from '@/components/ui/tab-roles';
import { setDraft } from '@/lib/features/chat/chat-store';
import { files as deviceFiles } from '@/lib/platform/device/files';
import { reminders as deviceReminders } from '@/lib/platform/device/reminders';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { suspendAppOvernight } from '@/test/support/app-state';
import { buildExportText, selectAllContents } from '@/test/support/data-transfer';
import {
  CANCELLED_PICKER_RESULT,
  createPickerResult,
  deferResult,
  NATIVE_ERRORS,
} from '@/test/support/native-modules';
import { buildConversation, buildMessage, buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { createMemoryTokenStorage } from '@/test/support/test-services';

// jest-expo mocks the ExpoGo module, which would make the app skip Android's channel calls.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ uses24hourClock: false }],
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/native-modules').createNotificationsMock(),
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pressText = async (text) => fireEvent.press(await screen.findByText(text));
const findReminderSwitch = () => screen.findByLabelText('Daily reminder');
const toggleReminders = async (isOn) => fireEvent(await findReminderSwitch(), 'valueChange', isOn);
const PERMISSION_HINT = /notifications are not allowed/;

/** The native switch has a `value` prop on iOS and an `on` prop on Android. */
function isReminderSwitchOn() {
  const { props } = screen.getByLabelText('Daily reminder');
  return props.value ?? props.on;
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
  const { getPermissionsAsync, requestPermissionsAsync, scheduleNotificationAsync } = Notifications;
  const services = { reminders: deviceReminders };
  const settings = { remindersOn: true };
  const records = { profile: [buildProfile()] };
  const DENIED_PERMISSION = { status: 'denied', granted: false };
  const TAP_RESPONSE = { notification: { request: { identifier: 'daily-reflection' } } };

  beforeEach(() => {
    for (const mock of Object.values(Notifications).filter(jest.isMockFunction)) mock.mockReset();
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove() {} });
    getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  });

  test('launching restores the schedule without a permission prompt', async () => {
    await renderApp('/settings', { services, settings });

    await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1));
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('turning the switch on schedules one reminder with fixed text', async () => {
    await renderApp('/settings', { services, records });

    await toggleReminders(true);

    await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1));
    expect(scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'daily-reflection',
      content: {
        title: 'A moment to reflect',
        body: 'Today’s reading is ready when you are.',
        sound: true,
      },
      trigger: { type: 'daily', channelId: 'daily-reflection', hour: 8, minute: 0 },
    });
    expect(Notifications.setNotificationChannelAsync.mock.lastCall?.[1].name).toBe(
      Platform.select({ android: 'Daily reminder' }),
    );
  });

  test('denied permission reverts the switch with a hint', async () => {
    getPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);
    await renderApp('/settings', { services });

    await toggleReminders(true);

    expect(await screen.findByText(PERMISSION_HINT)).toBeVisible();
    await waitFor(() => expect(isReminderSwitchOn()).toBe(false));
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('permission withdrawn in the background reverts the switch on resume', async () => {
    await renderApp('/settings', { services, settings });
    await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
    getPermissionsAsync.mockResolvedValue(DENIED_PERMISSION);

    await suspendAppOvernight();

    expect(await screen.findByText(PERMISSION_HINT)).toBeVisible();
    expect(isReminderSwitchOn()).toBe(false);
  });

  test('a scheduling failure reverts the switch with a hint', async () => {
    scheduleNotificationAsync.mockRejectedValue(NATIVE_ERRORS.schedule);

    await renderApp('/settings', { services, settings });

    expect(await screen.findByText(/could not update the reminder/)).toBeVisible();
    expect(isReminderSwitchOn()).toBe(false);
  });

  test('a new time reschedules the reminder', async () => {
    await renderApp('/settings', { services, settings });

    await pressText('Reminder time');
    fireEvent(screen.getByLabelText('Hour'), 'valueChange', 9);
    fireEvent(screen.getByLabelText('Minute'), 'valueChange', 15);
    await pressText('PM');
    await act(async () => fireEvent.press(screen.getByText('Save')));

    await waitFor(() =>
      expect(scheduleNotificationAsync.mock.lastCall).toMatchObject([
        { trigger: { hour: 21, minute: 15 } },
      ]),
    );
  });

  test('turning the switch off cancels the reminder', async () => {
    await renderApp('/settings', { services, settings });

    await toggleReminders(false);

    await waitFor(() => expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalled());
  });

  test('the tap that launched the app opens Horoscope instead of the chart', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

    await renderApp('/', { services, settings, records });
    await screen.findByRole(TAB_ROLE, { name: 'Horoscope', selected: true });
    await act(() => jest.advanceTimersByTimeAsync(500));

    expect(screen).toHavePathname('/horoscope');
  });

  test('a tap replaces an older reading with today’s', async () => {
    await renderApp('/horoscope?sign=3&period=month&date=2020-01-01', { services });
    await screen.findByText(/January 2020/);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    await act(async () => emitResponse(TAP_RESPONSE));

    expect(screen).toHavePathnameWithParams('/horoscope?period=day');
  });
});

describe('export and import', () => {
  const services = { files: deviceFiles };
  const profile = buildProfile({ name: 'आशा' });

  beforeEach(() => {
    shareAsync.mockReset();
  });

  test('Export data shares a file with the device’s records', async () => {
    await renderApp('/settings', { services, records: { profile: [profile] } });

    await pressText('Export data');

    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const sharedFile = new File(shareAsync.mock.lastCall[0]);
    expect(JSON.parse(sharedFile.textSync()).profiles).toEqual([profile]);
  });

  test('a failed export is reported', async () => {
    shareAsync.mockRejectedValue(NATIVE_ERRORS.share);
    await renderApp('/settings', { services });

    await pressText('Export data');

    expect(await screen.findByText(/export could not be made/)).toBeVisible();
  });

  test('a failed picker is reported', async () => {
    getDocumentAsync.mockRejectedValue(NATIVE_ERRORS.pick);
    await renderApp('/settings', { services });

    await pressText('Import data');

    expect(await screen.findByText(/That file could not be read/)).toBeOnTheScreen();
  });

  test.each([
    ['Export data', shareAsync, null],
    ['Import data', getDocumentAsync, CANCELLED_PICKER_RESULT],
  ])('cancelling %s enables its row and shows no error', async (label, nativeFunction, result) => {
    const dismissSheet = deferResult(nativeFunction);
    await renderApp('/settings', { services });
    await pressText(label);
    await waitFor(() => expect(screen.getByText(label)).toBeDisabled());

    dismissSheet(result);

    await waitFor(() => expect(screen.getByText(label)).toBeEnabled());
    expect(screen.queryByText(/could not be/)).toBeNull();
  });

  test('a file over the size limit is refused, and deleted only if it is a copy', async () => {
    const result = createPickerResult('export.json', new Uint8Array(64_000_001));
    getDocumentAsync.mockResolvedValue(result);
    await renderApp('/settings', { services });

    await pressText('Import data');

    expect(await screen.findByRole('alert', { name: /64 MB/ })).toBeOnTheScreen();
    expect(new File(result.assets[0].uri).exists).toBe(Platform.OS === 'android');
  });

  test('an import writes only after its preview is confirmed', async () => {
    const text = await buildExportText({ profile: [profile] });
    getDocumentAsync.mockResolvedValue(createPickerResult('export.json', `\uFEFF${text}`));
    const { store } = await renderApp('/settings', { services });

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
