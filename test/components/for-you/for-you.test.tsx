import { act, fireEvent, screen } from '@testing-library/react-native';

import { openRoute } from '@/components/navigation/open-route';
import { updateSettings } from '@/lib/platform/settings/settings-store';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { TORONTO_BIRTH } from '@/test/support/toronto-birth';

const FOR_YOU_URL = '/horoscope?period=for-you';
const PERIOD_TITLE = 'Venus sub-period of the Rahu period';
const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };
const otherProfile = buildProfile();

async function renderForBirth(url, birth = TORONTO_BIRTH) {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 9) });
  const profile = buildProfile(birth);
  await renderApp(url, {
    records: { profile: [profile, otherProfile] },
    settings: { activeProfileId: profile.id },
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('the lead on Today opens For you, which announces the Saturn return', async () => {
  await renderForBirth('/horoscope');

  await pressButton(/For you · Venus sub-period ends in 4 weeks/);

  expect(await screen.findByText(/^Saturn return begins on [23] June 2027$/)).toBeVisible();
});

test('a period has the end date that Dasha shows', async () => {
  await renderForBirth(FOR_YOU_URL);
  await screen.findByText('5 Feb 2024 – 5 Feb 2027');

  await pressButton('Why? Rahu–Venus dasha');
  await pressButton('Open Dasha');

  expect((await screen.findAllByText('Ends 5 Feb 2027'))[0]).toBeVisible();
});

test('the reason for a transit lists its later stays', async () => {
  await renderForBirth(FOR_YOU_URL);

  await pressButton('Why? Saturn in Pisces');

  expect(screen.getByText(/Again \d+ Oct 2027 – \d+ Feb 2028/)).toBeOnTheScreen();
});

test('"Ask about this" drafts the period’s name without a date', async () => {
  await renderForBirth(FOR_YOU_URL);

  await pressButton(`Ask about this: ${PERIOD_TITLE}`);

  expect(
    await screen.findByDisplayValue(/^\D+Venus antardasha in the Rahu mahadasha\D+$/),
  ).toBeVisible();
});

test('a saved passage reopens for its own profile after a switch', async () => {
  await renderForBirth(FOR_YOU_URL);
  await pressButton('Save Nodal reversal · Maya’s chart');
  await act(() => updateSettings({ activeProfileId: otherProfile.id }));
  act(() => openRoute('/saved'));

  await pressButton(/^Open original of Nodal reversal/);

  expect(await screen.findByText('For Maya')).toBeVisible();
});

test('a passage of a deleted profile says that it no longer applies', async () => {
  await renderForBirth('/passage/period-rahu-venus?profile=deleted');

  expect(await screen.findByText('This passage no longer applies')).toBeVisible();
});

test('an unknown birth time names no period', async () => {
  await renderForBirth(FOR_YOU_URL, { ...TORONTO_BIRTH, ...UNKNOWN_TIME });

  await screen.findByText('What changes next');

  expect(screen.queryByText(/sub-period|mahadasha/)).toBeNull();
});

// On 16 June 1990 in Delhi the Moon left Aquarius for Pisces before noon.
test('the choice between two Moon signs selects the possible phase of Sade Sati', async () => {
  await renderForBirth(FOR_YOU_URL, { ...UNKNOWN_TIME, birthDate: '1990-06-16' });
  await screen.findByText('Possibly: Second phase of Sade Sati');

  fireEvent.press(screen.getByRole('radio', { name: 'Aquarius' }));

  expect(await screen.findByText('Possibly: Third phase of Sade Sati')).toBeVisible();
});

test('without a profile, For you offers to create one', async () => {
  await renderApp(FOR_YOU_URL);

  expect(
    await screen.findByRole('button', { name: 'Create your first birth profile' }),
  ).toBeVisible();
});

test('Coming up leads with the return, which opens its passage', async () => {
  await renderForBirth('/transits?tab=upcoming');

  fireEvent.press(await screen.findByText('Saturn return begins'));

  expect(await screen.findByText('A life of your own choosing')).toBeVisible();
});
