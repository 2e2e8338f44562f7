import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

function createNativeError(platformErrors) {
  const [code, message] = Platform.select(platformErrors);
  return Object.assign(new Error(message), { code });
}

/** Codes and reasons from each module's iOS and Android source. */
export const NATIVE_ERRORS = {
  print: createNativeError({
    ios: ['ERR_PDF_SAVING', 'Error occurred while saving the PDF'],
    android: ['ERR_FILE_NOT_FOUND', 'Cannot create or open a file'],
  }),
  share: createNativeError({
    ios: ['ERR_FILE_PERMISSION', "You don't have access to the provided file"],
    android: ['ERR_SHARING_IN_PROGRESS', 'Another share request is being processed now.'],
  }),
  pick: createNativeError({
    ios: ['ERR_INVALID_FILE', 'Unable to get file size'],
    android: ['ERR_FAILED_TO_READ_DOCUMENT', 'Failed to read the selected document.'],
  }),
  capture: createNativeError({
    ios: ['EUNSPECIFIED', 'No view found with reactTag: 1'],
    android: ['E_UNABLE_TO_SNAPSHOT', 'No view found with reactTag: 1'],
  }),
  position: createNativeError({
    ios: ['ERR_LOCATION_UNAVAILABLE', 'Cannot obtain current location'],
    android: [
      'ERR_LOCATION_SETTINGS_UNSATISFIED',
      'Location request failed due to unsatisfied device settings',
    ],
  }),
  schedule: createNativeError({
    ios: ['ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE', 'Failed to build notification request'],
    android: ['ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE', 'Failed to schedule the notification. null'],
  }),
  keychainRead: createNativeError({
    ios: ['ERR_KEY_CHAIN', 'User interaction is not allowed.'],
    android: ['ERR_DECRYPT', "Could not decrypt the value for key 'taravali.token'"],
  }),
  keychainWrite: createNativeError({
    ios: ['ERR_KEY_CHAIN', 'I/O error.'],
    android: ['ERR_ENCRYPT', "Could not encrypt the value for key 'taravali.token'"],
  }),
};

export const CANCELLED_PICKER_RESULT = { canceled: true, assets: null };

/** Writes the file where the picker leaves it: a copy on iOS, the user's original on Android. */
export function createPickerResult(name, content) {
  const directory = new Directory(
    Platform.select({ ios: 'file:///tmp/Inbox', android: 'content://downloads/document' }),
  );
  directory.create({ idempotent: true, intermediates: true });
  // A content URI ends in a document id instead of the file name.
  const file = new File(directory, Platform.select({ ios: name, android: '17' }));
  file.write(content);
  return { canceled: false, assets: [{ name, uri: file.uri, size: file.size }] };
}

/** Keeps calls to `mockFunction` pending, and returns the function that resolves them. */
export function deferResult(mockFunction) {
  let resolveResult;
  mockFunction.mockReturnValue(new Promise((resolve) => (resolveResult = resolve)));
  return resolveResult;
}

/** The real module cannot load: jest-expo has no mock of its Android channel manager. */
export function createNotificationsMock() {
  return {
    AndroidImportance: { NONE: 2, DEFAULT: 5 },
    IosAuthorizationStatus: { PROVISIONAL: 3 },
    SchedulableTriggerInputTypes: { DAILY: 'daily' },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
}
