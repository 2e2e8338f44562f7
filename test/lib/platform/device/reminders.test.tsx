import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reminders } from '@/lib/platform/device/reminders';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/native-modules').createNotificationsMock(),
);

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const REMINDER = { hour: 6, minute: 5, title: 'Title', body: 'Body', channelName: 'Channel' };

const listScheduledRequests = () => Notifications.scheduleNotificationAsync.mock.calls.flat();

beforeEach(() => {
  isRunningInExpoGo.mockReturnValue(false);
  for (const mock of Object.values(Notifications).filter(jest.isMockFunction)) mock.mockReset();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
});

test('reuses one identifier, so that a new time replaces the old one', async () => {
  await reminders.scheduleReminder(REMINDER);
  await reminders.scheduleReminder({ ...REMINDER, hour: 21 });

  const identifiers = new Set(listScheduledRequests().map(({ identifier }) => identifier));
  expect([...identifiers]).toEqual([expect.any(String)]);
});

test('cancels the identifier that it scheduled', async () => {
  await reminders.scheduleReminder(REMINDER);
  await reminders.cancelReminder();

  const [{ identifier }] = listScheduledRequests();
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

test('shows a reminder that fires in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: {} });
  const listener = jest.fn();

  reminders.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  reminders.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: {} });

  expect(listener).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('accepts provisional permission', async () => {
    const ios = { status: Notifications.IosAuthorizationStatus.PROVISIONAL };
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'undetermined',
      granted: false,
      ios,
    });

    expect(await reminders.hasPermission()).toBe(true);
  });
}

if (Platform.OS === 'android') {
  test('creates the channel before prompting', async () => {
    await reminders.requestPermission('Channel');

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('schedules on the channel that it created', async () => {
    await reminders.scheduleReminder(REMINDER);

    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    expect(listScheduledRequests()).toMatchObject([{ trigger: { channelId } }]);
  });

  test('is permitted in Expo Go, where the channel calls reject', async () => {
    isRunningInExpoGo.mockReturnValue(true);
    Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('No provider'));
    Notifications.getNotificationChannelAsync.mockRejectedValue(new Error('No provider'));

    expect(await reminders.requestPermission('Channel')).toBe(true);
  });

  test('has no permission when the channel is blocked', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });

    expect(await reminders.hasPermission()).toBe(false);
  });

  test('has no permission when the app’s notifications are disabled', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

    expect(await reminders.hasPermission()).toBe(false);
  });
}
