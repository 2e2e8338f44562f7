import '@expo/metro-runtime';
import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/lib/services/services';
import { ServicesContext } from '@/lib/services/services-context';

/** Starts the app on `services`. The production and development entries differ only in those. */
export function registerApp(services: Services): void {
  function App(): ReactElement {
    const routes = require.context('./app', true, /\.tsx$/);
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }
  registerRootComponent(App);
}
