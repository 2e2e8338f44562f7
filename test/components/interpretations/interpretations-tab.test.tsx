import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

async function renderInterpretations(overrides) {
  const profile = buildProfile(overrides);
  await renderApp('/?tab=interpretations', {
    records: { profile: [profile] },
    settings: { activeProfileId: profile.id },
  });
  await screen.findByText('Portrait');
}

function selectTheme(name) {
  fireEvent.press(screen.getByText(name));
}

/** The accessible name of each card's Ask button, across all five themes. */
function listCardLabels() {
  return ['Self', 'Feeling', 'Love', 'Work', 'Growth'].flatMap((theme) => {
    selectTheme(theme);
    return screen
      .getAllByRole('button', { name: /^Ask about this/ })
      .map(({ props }) => props.accessibilityLabel);
  });
}

test('the portrait gives the Western Sun sign where it differs', async () => {
  await renderInterpretations();

  expect(screen.getByText('Your Western sign is Gemini')).toBeVisible();
});

test('a feature of the portrait opens its reason', async () => {
  await renderInterpretations();

  fireEvent.press(screen.getByText(/^Saturn in its own sign and retrograde/));

  expect(screen.getByText('It is in Capricorn, which it rules.')).toBeOnTheScreen();
});

test('the themes hold one card for each placement and for the mahadasha', async () => {
  await renderInterpretations();

  // The ascendant, the Moon's nakshatra, nine signs, nine houses and one mahadasha.
  expect(listCardLabels()).toHaveLength(21);
});

test('each candidate of an uncertain placement is marked', async () => {
  await renderInterpretations({ timeCertainty: 'approximate', timeToleranceMin: 120 });

  for (const sign of ['Taurus', 'Gemini', 'Cancer']) {
    expect(screen.getByLabelText(`Possibly Ascendant in ${sign}`)).toHaveTextContent(
      /EditorialPossible/,
    );
  }
});

test('the candidates of an uncertain house open from its summary row', async () => {
  await renderInterpretations({ timeCertainty: 'approximate', timeToleranceMin: 120 });

  selectTheme('Feeling');
  fireEvent.press(screen.getByText('Moon’s house depends on the time'));

  // Aquarius is the 10th house from Taurus, the 9th from Gemini and the 8th from Cancer.
  expect(screen.getAllByText(/^\w+ in the \w+ house$/).map(({ props }) => props.children)).toEqual([
    'Moon in the 10th house',
    'Moon in the 9th house',
    'Moon in the 8th house',
  ]);
});

test('a card’s title opens a definition', async () => {
  await renderApp('/interpretation/moon-in-shatabhisha');

  fireEvent.press(await screen.findByText('Moon in Shatabhisha'));

  expect(await screen.findByText(/^Read more/)).toBeOnTheScreen();
});

test('an unknown time shows no ascendant, house or mahadasha card', async () => {
  await renderInterpretations({ timeCertainty: 'unknown', birthTime: null });

  expect(listCardLabels().filter((label) => /Ascendant|house|mahadasha/.test(label))).toEqual([]);
  expect(screen.getByText(/the houses needs a birth time/)).toBeVisible();
});

describe('a candidate for the Sun’s sign', () => {
  const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };

  async function saveCandidate() {
    await renderInterpretations(UNKNOWN_TIME);
    fireEvent.press(screen.getByLabelText(/^Save Possibly Sun in Taurus/));
    act(() => router.replace('/saved'));
  }

  test('is listed in Saved as possible, with the name of its profile', async () => {
    await saveCandidate();

    expect(await screen.findByText('Possibly Sun in Taurus · Asha’s chart')).toBeVisible();
  });

  test('reopens from Saved as possible, and as saved', async () => {
    await saveCandidate();

    fireEvent.press(await screen.findByLabelText(/^Open.*Sun in Taurus/));

    await screen.findByText(/^From Asha’s chart, where/);
    await waitFor(() =>
      expect(screen.getByLabelText('Possibly Sun in Taurus')).toHaveTextContent(/Possible.*Saved/),
    );
  });

  test('opens from the Sun’s sheet as possible', async () => {
    await renderApp('/', { records: { profile: [buildProfile(UNKNOWN_TIME)] } });
    fireEvent.press(await screen.findByRole('button', { name: 'Sun' }));

    fireEvent.press(screen.getByText('Possibly Sun in Taurus'));

    expect(await screen.findByText('Possible')).toBeVisible();
  });
});

test('a saved card reopens from Saved', async () => {
  await renderApp('/interpretation/moon-in-shatabhisha');
  fireEvent.press(await screen.findByLabelText('Save Moon in Shatabhisha'));
  act(() => router.replace('/saved'));

  fireEvent.press(await screen.findByLabelText(/^Open.*Moon in Shatabhisha/));

  expect(await screen.findByText('A circle of one’s own')).toBeVisible();
  expect(screen).toHavePathname('/interpretation/moon-in-shatabhisha');
});

test('Ask about this opens Chat with a draft that names the placement', async () => {
  await renderApp('/interpretation/sun-in-taurus');

  fireEvent.press(await screen.findByLabelText('Ask about this: Sun in Taurus'));

  expect(await screen.findByDisplayValue(/“Sun in Taurus”/)).toBeVisible();
});

test('Ask about this on a candidate says that the placement is uncertain', async () => {
  await renderInterpretations({ timeCertainty: 'approximate', timeToleranceMin: 120 });

  fireEvent.press(screen.getByLabelText('Ask about this: Ascendant in Cancer'));

  expect(await screen.findByDisplayValue(/possibly has “Ascendant in Cancer”/)).toBeVisible();
});

test('a linked mahadasha is not attributed to a chart whose Dasha is hidden', async () => {
  const profile = buildProfile({ timeCertainty: 'unknown', birthTime: null });

  await renderApp(`/interpretation/rahu-mahadasha?profile=${profile.id}`, {
    records: { profile: [profile] },
  });

  await screen.findByText('Rahu mahadasha');
  expect(screen.queryByText(/^From .+ chart/)).toBeNull();
});

test('an unknown card id shows the not-found screen', async () => {
  await renderApp('/interpretation/pluto-in-aries');

  expect(await screen.findByText('This page does not exist')).toBeVisible();
});
