import { fireEvent, screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';

import { createMemoryStore } from '@/test/support/memory-store';
import { renderApp } from '@/test/support/render-app';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

// The router passes `initialMetrics` only in tests and on the web. Without them, as on a phone,
// no route renders until the native view reports its insets.
jest.mock('react-native-safe-area-context', () => {
  const safeArea = jest.requireActual('react-native-safe-area-context');
  return {
    ...safeArea,
    SafeAreaProvider: ({ children }) =>
      safeArea.SafeAreaProvider({ children, testID: 'safe-area' }),
  };
});

beforeEach(() => hide.mockClear());

async function reportInsets() {
  const insets = { top: 47, right: 0, bottom: 34, left: 0 };
  fireEvent(await screen.findByTestId('safe-area'), 'insetsChange', { nativeEvent: { insets } });
}

test('the splash screen stays until the first screen has mounted', async () => {
  await renderApp('/');
  await screen.findByTestId('safe-area');
  expect(hide).not.toHaveBeenCalled();

  await reportInsets();

  await screen.findByRole('heading', { name: 'Chart' });
  expect(hide).toHaveBeenCalled();
});

test('the splash screen does not cover a start-up failure', async () => {
  const store = createMemoryStore();
  jest.spyOn(store, 'open').mockRejectedValue(new Error('SQLITE_IOERR'));

  await renderApp('/', { services: { store } });

  await screen.findByText('Your data could not be opened');
  expect(hide).toHaveBeenCalled();
});
