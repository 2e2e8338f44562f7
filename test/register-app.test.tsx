import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { registerApp } from '@/register-app';

jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@/global.css', () => ({}));
jest.mock('@/lib/platform/i18n/plural-rules', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
// With Metro's inline requires, no component module is evaluated before the first render.
jest.mock('@/components/startup/AppProviders', () => ({}));

test('the splash screen’s automatic hiding is prevented before the app is registered', () => {
  registerApp({ store: { open: async () => undefined } });

  expect(preventAutoHideAsync.mock.invocationCallOrder[0]).toBeLessThan(
    registerRootComponent.mock.invocationCallOrder[0],
  );
});
