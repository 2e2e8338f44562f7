import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { composeReading } from '@/lib/domain/readings';
import { topics } from '@/content/en/guidance';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

const SAVED_WEEK_URL = '/horoscope?sign=4&period=week&date=2024-04-24';

const withProfile = (overrides) => ({ records: { profile: [buildProfile(overrides)] } });
const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));

describe('Horoscope', () => {
  test('without a profile it shows a general reading for the picked sign', async () => {
    await renderApp('/horoscope');

    await pressControl('button', 'Aries, change sign');
    await pressControl('radio', 'Leo');

    expect(await screen.findByRole('heading', { name: 'Leo' })).toBeVisible();
  });

  test('"Use active profile" replaces the picked sign with the sidereal Sun sign', async () => {
    await renderApp('/horoscope', { ...withProfile(), settings: { horoscopeSign: 4 } });

    await pressControl('button', 'Use active profile');

    expect(await screen.findByRole('heading', { name: 'Taurus' })).toBeVisible();
  });

  test('the Moon switch reads by Moon sign and is stored', async () => {
    await renderApp('/horoscope', withProfile());

    await pressControl('radio', 'Moon');

    expect(await screen.findByRole('heading', { name: 'Aquarius' })).toBeVisible();
    expect(useSettings.getState().horoscopeBasis).toBe('moon');
  });

  // The Sun entered sidereal Gemini during 15 June 1990 in Delhi.
  test.each(['Taurus', 'Gemini'])('an uncertain Sun sign offers %s', async (signName) => {
    await renderApp('/horoscope', withProfile(UNKNOWN_TIME));

    await pressControl('radio', signName);

    expect(await screen.findByRole('heading', { name: signName })).toBeVisible();
  });

  test('the Lucky Guide names its colour', async () => {
    const { luckyColor } = composeReading({ sign: 4, period: 'week', date: '2024-04-24' });

    await renderApp(SAVED_WEEK_URL);

    expect(await screen.findByText(luckyColor)).toBeVisible();
  });

  test('"Why this reading?" names the station of the week', async () => {
    await renderApp(SAVED_WEEK_URL);

    await pressControl('button', /Why this reading/);

    expect(
      screen.getByText('Mercury turns direct in Pisces, your 8th house, on 25 Apr'),
    ).toBeVisible();
  });

  test('a saved reading is listed with its sign and dates', async () => {
    await renderApp(SAVED_WEEK_URL);
    await pressControl('button', /^Save Leo/);
    await screen.findByText('Saved');

    act(() => openRoute('/saved'));

    expect(await screen.findByText('Leo, 22 Apr – 28 Apr 2024')).toBeVisible();
  });

  test('"Back to today" leaves a saved reading', async () => {
    await renderApp(SAVED_WEEK_URL, withProfile());

    await pressControl('button', 'Back to today');

    expect(await screen.findByRole('heading', { name: 'Taurus' })).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test('/horoscope?period=day replaces an open saved reading', async () => {
    await renderApp(SAVED_WEEK_URL, withProfile());
    await screen.findByRole('heading', { name: 'Leo' });

    act(() => openRoute('/horoscope?period=day'));

    expect(await screen.findByRole('heading', { name: 'Taurus' })).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test('the forward arrow shows the following week', async () => {
    await renderApp(SAVED_WEEK_URL);

    await pressControl('button', 'Next week’s reading');

    expect(await screen.findByText('29 Apr – 5 May 2024')).toBeVisible();
  });

  test('after a step back to today the reading follows the clock again', async () => {
    await renderApp('/horoscope');
    await pressControl('button', 'Next day’s reading');
    await screen.findByText('From another date');
    await pressControl('button', 'Previous day’s reading');

    jest.setSystemTime(new Date(2030, 2, 3, 23, 59, 30));
    advanceSeconds(60);

    expect(screen.getByText('Monday 4 March 2030')).toBeVisible();
  });

  test('the reading changes at local midnight', async () => {
    await renderApp('/horoscope');
    await screen.findByText('Editorial');

    jest.setSystemTime(new Date(2030, 2, 3, 23, 59, 30));
    advanceSeconds(60);

    expect(screen.getByText('Monday 4 March 2030')).toBeVisible();
  });
});

describe('a guidance topic', () => {
  test('shows the ruler of a linked house', async () => {
    await renderApp('/guidance/career', withProfile());

    await pressControl('button', /In your chart/);

    // Gemini rises, so Pisces is the 10th house. Jupiter was in Gemini in June 1990.
    expect(await screen.findByText('Jupiter')).toBeVisible();
    expect(screen.getByText('1st house')).toBeVisible();
  });

  test('marks placements that an approximate time leaves uncertain', async () => {
    await renderApp(
      '/guidance/career',
      withProfile({ timeCertainty: 'approximate', timeToleranceMin: 180 }),
    );

    await pressControl('button', /In your chart/);

    expect(await screen.findByRole('button', { name: /10th house: Sign/ })).toBeVisible();
  });

  test('shows no placement without a birth time', async () => {
    await renderApp('/guidance/career', withProfile(UNKNOWN_TIME));

    await pressControl('button', /In your chart/);

    expect(await screen.findByText(/needs a birth time/)).toBeVisible();
    expect(screen.queryByText('Ruler')).toBeNull();
  });

  test('repeats a linked prompt at the top', async () => {
    await renderApp('/guidance/money?prompt=3');

    expect(await screen.findAllByText(topics.money.prompts[2])).toHaveLength(2);
  });
});

describe('practices', () => {
  const settings = { practicesOn: true };

  test('the switch on Guidance reveals them', async () => {
    await renderApp('/guidance');
    const practicesSwitch = await screen.findByLabelText('Show practices');
    expect(screen.queryByText('Mantra')).toBeNull();

    fireEvent(practicesSwitch, 'valueChange', true);

    expect(await screen.findByText('Mantra')).toBeVisible();
  });

  test('a link to a practice offers the switch while they are off', async () => {
    await renderApp('/practice/mantra');

    expect(await screen.findByLabelText('Show practices')).toBeVisible();
    expect(screen.queryByText('Tap to count')).toBeNull();
  });

  test.each([
    [4, 'Breathe out'],
    [60, 'Finished. Notice how you feel.'],
  ])('%i seconds into breathing it says "%s"', async (seconds, expectedText) => {
    await renderApp('/practice/breathing', { settings });
    await pressControl('button', 'Start');

    advanceSeconds(seconds);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with reduced motion %s, a breath starts %i animations', async (isReduced, animationCount) => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isReduced);
    await renderApp('/practice/breathing', { settings });
    await screen.findByText('Ready when you are');
    const timing = jest.spyOn(Animated, 'timing').mockClear();

    await pressControl('button', 'Start');

    expect(timing).toHaveBeenCalledTimes(animationCount);
  });

  test('gratitude ends after three answers', async () => {
    await renderApp('/practice/gratitude', { settings });

    for (let count = 0; count < 3; count++) await pressControl('button', 'I have one in mind');

    expect(screen.getByText('Three good things')).toBeVisible();
  });

  test('the mantra counter stops at the end of the round', async () => {
    await renderApp('/practice/mantra', { settings });
    const counter = await screen.findByRole('button', { name: /Tap to count/ });

    for (let count = 0; count < 28; count++) fireEvent.press(counter);

    expect(screen.getByText('27 of 27')).toBeVisible();
  });
});

test.each(['/horoscope?sign=12', '/guidance/fame', '/practice/fasting'])(
  '%s is an unknown page',
  async (url) => {
    await renderApp(url);

    expect(await screen.findByText('This page does not exist')).toBeVisible();
  },
);
