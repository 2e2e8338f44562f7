import '@expo/metro-runtime';
import './global.css';
import '@/lib/platform/i18n/plural-rules';
import '@/lib/platform/i18n/i18n';
// Records the time zone of the launch.
import '@/lib/platform/clock/use-time-zone-reload';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/startup/AppProviders';
import type { Services } from '@/lib/platform/services/services';

import { getRoutes } from './app-routes';

/** Starts the app on `services`. The production and development entries differ only in those. */
export function registerApp(services: Services): void {
  // Must precede the first render, which is empty. The first screen hides the splash screen.
  void preventAutoHideAsync();
  // The database opens while the fonts and settings load. `useStartupState` reports a failure.
  services.store.open().catch(() => undefined);

  function App(): ReactElement {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={getRoutes()} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
