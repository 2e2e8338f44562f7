import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { topics } from '@/content/en/guidance';
import { rulersInHouses } from '@/content/en/interpretations';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

const buildProfileSetup = (overrides) => ({ records: { profile: [buildProfile(overrides)] } });
const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));

describe('a guidance topic', () => {
  test('opens with the passage on the ruler of its main house', async () => {
    await renderApp('/guidance/career', buildProfileSetup());

    // Gemini rises, so Pisces is the 10th house. Jupiter was in Gemini in June 1990.
    expect(await screen.findByText('Jupiter, ruler of the 10th, in the 1st house')).toBeVisible();
    expect(screen.getByText('10th house from the ascendant · Pisces')).toBeVisible();
    expect(screen.getByText(rulersInHouses[10][1].text)).toBeVisible();
  });

  test('expands the passage of another house', async () => {
    await renderApp('/guidance/career', buildProfileSetup());

    await pressControl('button', /Mars, ruler of the 6th, in the 10th house/);

    expect(screen.getByText(rulersInHouses[6][10].text)).toBeVisible();
  });

  test('names the house through which the present period touches it', async () => {
    await renderApp('/guidance', buildProfileSetup());
    // Jupiter's mahadasha runs from 1996 to 2012.
    jest.setSystemTime(new Date('2005-01-01T12:00Z'));

    await pressControl('button', /Career/);

    expect(await screen.findByText('Rules your 10th house')).toBeVisible();
  });

  test('reads another possible ascendant when it is selected', async () => {
    await renderApp(
      '/guidance/career',
      buildProfileSetup({ timeCertainty: 'approximate', timeToleranceMin: 120 }),
    );

    await pressControl('radio', 'Cancer');

    // Aries is the 10th sign from Cancer, and Mars was in Pisces.
    expect(screen.getByText('Possibly Mars, ruler of the 10th, in the 9th house')).toBeVisible();
  });

  test('qualifies a period’s missing link when the ascendant is uncertain', async () => {
    await renderApp(
      '/guidance/career',
      buildProfileSetup({ timeCertainty: 'approximate', timeToleranceMin: 120 }),
    );

    // Saturn, the lord of the period, rules the 10th house from Taurus but not from Gemini.
    expect(await screen.findByText(/neither rules nor occupies/)).toHaveTextContent(
      /^With this rising sign, the planet of your Saturn period/,
    );
  });

  test('counts from the Moon and names no period without a birth time', async () => {
    await renderApp('/guidance/career', buildProfileSetup(UNKNOWN_TIME));

    expect(await screen.findByText('10th house from the Moon · Scorpio')).toBeVisible();
    expect(screen.queryByText('The present period')).toBeNull();
  });

  test('reveals its last prompt on request', async () => {
    await renderApp('/guidance/money');

    await pressControl('button', 'More questions');

    expect(screen.getByText(topics.money.prompts.at(-1))).toBeVisible();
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

test.each(['/guidance/fame', '/practice/fasting'])('%s is an unknown page', async (url) => {
  await renderApp(url);

  expect(await screen.findByText('This page does not exist')).toBeVisible();
});
