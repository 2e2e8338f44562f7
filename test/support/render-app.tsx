import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/startup/AppProviders';
import { resetPersonalState } from '@/lib/platform/session/personal-state';
import { SIGNED_OUT_SESSION, useSession } from '@/lib/platform/session/session-store';
import { INITIAL_SETTINGS } from '@/lib/platform/settings/settings';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { saveRecord } from '@/lib/platform/storage/records';
import { dismissToast } from '@/lib/platform/toast/toast-store';

import { createTestServices } from './test-services';

// `renderRouter` keeps the current system time, which would otherwise be the real date.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00Z') });
});

/**
 * Renders the real routes at `url` under fake timers, and returns the services.
 * `records` maps a record kind to the guest records to store first: `{ profile: [buildProfile()] }`.
 */
export async function renderApp(
  url,
  { records = {}, settings = {}, services: overrides = {}, user = null } = {},
) {
  const services = createTestServices(overrides);
  await services.store.write(async (database) => {
    for (const [kind, contents] of Object.entries(records)) {
      for (const content of contents) await saveRecord(database, kind, content, null);
    }
  });
  await resetPersonalState();
  await useSettings.setState({ ...INITIAL_SETTINGS, hasOnboarded: true, ...settings });
  await useSession.setState({ ...SIGNED_OUT_SESSION, user });
  if (user && !overrides.tokenStorage) await services.tokenStorage.setToken('test-token');
  dismissToast();

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  return services;
}
