import { fireEvent, screen } from '@testing-library/react-native';

import { buildLifeEvent, buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { TORONTO_BIRTH } from '@/test/support/toronto-birth';

async function renderTimeline(url, overrides) {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 9) });
  const profile = buildProfile({ ...TORONTO_BIRTH, ...overrides });
  const event = buildLifeEvent({ profileId: profile.id, date: '2026-12-25', title: 'Moved house' });
  await renderApp(url, { records: { profile: [profile], lifeEvent: [event] } });
  return screen.findByTestId('timeline-tap-area');
}

test('a tap in Dasha’s timeline shows what was running at that age', async () => {
  const tapArea = await renderTimeline('/?tab=dasha');

  fireEvent(tapArea, 'layout', { nativeEvent: { layout: { width: 200 } } });
  fireEvent(tapArea, 'responderRelease', { nativeEvent: { locationX: 117 } });

  expect(await screen.findByText('Saturn return')).toBeVisible();
});

test('Dasha shows today’s periods in one card', async () => {
  await renderTimeline('/?tab=dasha');

  expect(screen.getByText('Running now')).toBeVisible();
  expect(screen.queryByText(/^Running on this date/)).toBeNull();
});

test('"Next change" moves to the next sub-period', async () => {
  await renderTimeline('/timeline');

  fireEvent.press(screen.getByRole('button', { name: 'Next change' }));

  expect(screen.getByText('Sun sub-period of the Rahu period')).toBeVisible();
});

test('"Previous change" stops at a life event', async () => {
  await renderTimeline('/timeline');

  fireEvent.press(screen.getByRole('button', { name: 'Previous change' }));

  expect(
    screen.getByRole('button', { name: 'Change date, now Friday 25 December 2026' }),
  ).toBeVisible();
});

test('a life event opens its editor', async () => {
  await renderTimeline('/timeline');

  fireEvent.press(screen.getByText('Moved house'));

  expect(await screen.findByDisplayValue('Moved house')).toBeOnTheScreen();
});

test('an unknown birth time shows the cycles and no period', async () => {
  await renderTimeline('/timeline', { timeCertainty: 'unknown', birthTime: null });

  expect(screen.getByText('Saturn returns')).toBeVisible();
  expect(screen.queryByText(/period/i)).toBeNull();
});

test('a birth over a hundred years ago says that today is outside the timeline', async () => {
  await renderTimeline('/timeline', { birthDate: '1900-10-08' });

  expect(screen.getByText(/outside the timeline/)).toBeVisible();
});
