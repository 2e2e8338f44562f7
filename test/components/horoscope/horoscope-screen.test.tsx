import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openRoute } from '@/components/navigation/open-route';
import { TAB_ROLE } from '@/components/ui/tab-roles';
import * as content from '@/content/en/horoscope';
import { composeReading } from '@/lib/domain/readings';
import { DEVICE_CLOCK } from '@/lib/domain/time/local-clock';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';
import { resumeApp } from '@/test/support/app-state';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

const SAVED_WEEK_URL = '/horoscope?sign=4&period=week&date=2024-04-24';
const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };

const buildProfileSetup = (overrides) => ({ records: { profile: [buildProfile(overrides)] } });

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function expectSign(signName) {
  const name = new RegExp(`^${signName}, change sign`);
  expect(await screen.findByRole('button', { name })).toBeVisible();
}

describe('the sign', () => {
  test('can be picked without a profile', async () => {
    await renderApp('/horoscope');

    await pressControl('button', /change sign/);
    await pressControl('radio', 'Leo');

    await expectSign('Leo');
  });

  test('"Use active profile" replaces it with the sidereal Sun sign', async () => {
    await renderApp('/horoscope', { ...buildProfileSetup(), settings: { horoscopeSign: 4 } });

    await pressControl('button', 'Use active profile');

    await expectSign('Taurus');
  });

  test('the sign sheet switches to the Moon sign and stores that', async () => {
    await renderApp('/horoscope', buildProfileSetup());

    await pressControl('button', /change sign/);
    await pressControl('radio', 'Moon');

    await expectSign('Aquarius');
    expect(useSettings.getState().horoscopeBasis).toBe('moon');
  });

  // The Sun entered sidereal Gemini during 15 June 1990 in Delhi.
  test.each(['Taurus', 'Gemini'])('an uncertain Sun sign offers %s', async (signName) => {
    await renderApp('/horoscope', buildProfileSetup(UNKNOWN_TIME));

    await pressControl('radio', signName);

    await expectSign(signName);
  });
});

describe('a choice between two Moon signs', () => {
  // On 16 June 1990 in Delhi the Moon left Aquarius for Pisces before noon.
  const birth = { ...UNKNOWN_TIME, birthDate: '1990-06-16' };
  const [profile, twin] = [buildProfile(birth), buildProfile({ ...birth, name: 'Twin' })];
  const renderWithSettings = (settings) =>
    renderApp('/horoscope', {
      records: { profile: [profile, twin] },
      settings: { horoscopeBasis: 'moon', activeProfileId: profile.id, ...settings },
    });

  async function selectAquarius() {
    jest.useFakeTimers({ now: new Date(2027, 2, 2, 9) });
    await renderWithSettings();
    await pressControl('radio', 'Aquarius');
  }

  test.each([
    ['/transits?tab=sade-sati', 'If the birth Moon is in Aquarius'],
    // The Sun is in Aquarius on 2 March 2027.
    ['/transits?tab=planets', /^Possibly: A month for stepping/],
  ])('is shared with %s', async (url, expectedText) => {
    await selectAquarius();

    act(() => openRoute(url));

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('does not apply to another profile', async () => {
    await selectAquarius();

    await act(() => updateSettings({ activeProfileId: twin.id }));

    await expectSign('Pisces');
  });

  test('is persisted', async () => {
    await selectAquarius();

    const { state } = JSON.parse(await AsyncStorage.getItem('taravali.settings'));

    expect(state.selectedBirthSigns).toEqual({ [profile.id]: { moon: 10 } });
  });

  test('is ignored when that sign is no longer possible', async () => {
    await renderWithSettings({ selectedBirthSigns: { [profile.id]: { moon: 4 } } });

    await expectSign('Pisces');
  });
});

describe('a reading', () => {
  test.each(['headline', 'luckyColor', 'luckyIntention'])('shows its %s', async (field) => {
    const request = { sign: 4, period: 'week', date: '2024-04-24', clock: DEVICE_CLOCK };

    await renderApp(SAVED_WEEK_URL);

    expect(await screen.findByText(composeReading(request, content)[field])).toBeVisible();
  });

  test('has a chip that opens a fact with the origin of its house', async () => {
    await renderApp(SAVED_WEEK_URL);

    await pressControl('button', 'Why this reading? Mercury turns direct');

    expect(
      screen.getByText(/^Mercury turns direct in Pisces, the 8th house from Leo, on 2\d Apr/),
    ).toBeOnTheScreen();
  });

  test('follows the ayanamsa in Settings', async () => {
    await renderApp('/horoscope?period=month&date=2027-02-01', { settings: { ayanamsa: 'raman' } });

    expect(
      await screen.findByLabelText('Why this reading? Jupiter re-enters Cancer'),
    ).toBeVisible();
  });

  test('of a month links an eclipse to its day, whose hero marks it', async () => {
    await renderApp('/horoscope?period=month&date=2027-08-01');

    await pressControl('button', 'Total solar eclipse');

    expect(await screen.findByText(/^Total solar eclipse at \d\d:\d\d$/)).toBeVisible();
  });

  test('is listed in Saved with its sign and dates', async () => {
    await renderApp(SAVED_WEEK_URL);
    await pressControl('button', /^Save Leo/);
    await screen.findByText('Saved');

    act(() => openRoute('/saved'));

    expect(await screen.findByText('Leo, 22 Apr – 28 Apr 2024')).toBeVisible();
  });
});

describe('navigation', () => {
  test('"Back to today" leaves a saved reading', async () => {
    await renderApp(SAVED_WEEK_URL, buildProfileSetup());

    await pressControl('button', 'Back to today');

    await expectSign('Taurus');
    expect(screen.getByRole(TAB_ROLE, { name: 'Today' })).toBeSelected();
  });

  test('/horoscope?period=day replaces an open saved reading', async () => {
    await renderApp(SAVED_WEEK_URL, buildProfileSetup());
    await expectSign('Leo');

    act(() => openRoute('/horoscope?period=day'));

    await expectSign('Taurus');
    expect(screen.getByRole(TAB_ROLE, { name: 'Today' })).toBeSelected();
  });

  test('the forward arrow shows the following week', async () => {
    await renderApp(SAVED_WEEK_URL);

    await pressControl('button', 'Next week’s reading');

    expect(await screen.findByText('29 Apr – 5 May 2024')).toBeVisible();
  });

  test('the reading follows midnight after Next and Previous', async () => {
    await renderApp('/horoscope');
    await pressControl('button', 'Next day’s reading');
    await screen.findByText('From another date');
    await pressControl('button', 'Previous day’s reading');

    jest.setSystemTime(new Date(2030, 2, 3, 23, 59, 30));
    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByText('Monday 4 March 2030')).toBeVisible();
  });

  test('the reading is the new day’s after a night in the background', async () => {
    await renderApp('/horoscope');
    await screen.findByRole('button', { name: 'Next day’s reading' });

    jest.setSystemTime(new Date(2030, 2, 4, 7));
    await resumeApp();

    expect(screen.getByText('Monday 4 March 2030')).toBeVisible();
  });

  test('an invalid sign is an unknown page', async () => {
    await renderApp('/horoscope?sign=12');

    expect(await screen.findByText('This page does not exist')).toBeVisible();
  });
});
