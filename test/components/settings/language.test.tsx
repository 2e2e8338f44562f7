import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import hindiSettings from '@/content/hi/strings/settings.json';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

async function chooseHindi() {
  const chip = await screen.findByText('हिंदी');
  await act(async () => fireEvent.press(chip));
}

test('Onboarding changes language at once', async () => {
  await renderApp('/onboarding', { settings: { hasOnboarded: false } });

  await chooseHindi();

  expect(await screen.findByText('तारावली')).toBeVisible();
});

test('a change of language reschedules the reminder in it', async () => {
  const { reminders } = await renderApp('/settings', { settings: { remindersOn: true } });

  await chooseHindi();

  await waitFor(() =>
    expect(reminders.scheduleReminder.mock.lastCall).toMatchObject([
      hindiSettings.reminders.notification,
    ]),
  );
});

test('the diagram’s houses have Hindi accessible names', async () => {
  await renderApp('/', { records: { profile: [buildProfile()] }, settings: { language: 'hi' } });

  expect(await screen.findByLabelText(/^पहला भाव.*मिथुन/)).toBeOnTheScreen();
});
