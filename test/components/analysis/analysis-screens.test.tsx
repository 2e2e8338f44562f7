import { fireEvent, render, renderAsync, screen } from '@testing-library/react-native';

import { PlanetCondition } from '@/components/analysis/condition/PlanetCondition';
import { ChartDiagram } from '@/components/diagram/ChartDiagram';
import * as labelLayout from '@/lib/domain/diagram/label-layout';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

/** The Sun leaves Taurus, and so Mercury, at about 07:23. */
const APPROXIMATE_TIME = { timeCertainty: 'approximate', timeToleranceMin: 60 };
const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };

function renderWithProfile(url, overrides) {
  return renderApp(url, { records: { profile: [buildProfile(overrides)] } });
}

async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

describe('ChartDiagram', () => {
  const saturn = { body: 'saturn', sign: 8, retrograde: true, uncertain: true };
  const props = { title: 'Birth chart', ascendant: { sign: 2 }, bodies: [saturn] };

  test.each(['north', 'south'])('a screen reader hears twelve %s houses in order', (style) => {
    render(<ChartDiagram {...props} fixedStyle={style} transits={[{ body: 'mars', sign: 8 }]} />);

    const houses = screen.getAllByRole('img');

    expect(houses).toHaveLength(12);
    expect(houses[0]).toHaveAccessibleName('1st house, Gemini: Ascendant');
    expect(houses[1]).toHaveAccessibleName('2nd house, Cancer: empty');
    expect(houses[6]).toHaveAccessibleName(
      '7th house, Sagittarius: Saturn (retrograde, uncertain), transiting Mars',
    );
  });

  test('pressing a house reports its number', async () => {
    const onPressHouse = jest.fn();
    render(<ChartDiagram {...props} onPressHouse={onPressHouse} />);

    await pressByRole('button', /^7th house/);

    expect(onPressHouse).toHaveBeenCalledWith(7);
  });

  test('the selected planet’s aspects are stated in words', () => {
    render(
      <ChartDiagram {...props} bodies={[{ ...saturn, uncertain: false }]} selectedBody="saturn" />,
    );

    expect(screen.getByText('Saturn aspects the 1st, 4th and 9th houses')).toBeVisible();
  });

  test('a new render lays out only the houses that changed', () => {
    render(<ChartDiagram {...props} transits={[{ body: 'moon', sign: 4 }]} />);
    const placeLabels = jest.spyOn(labelLayout, 'placeLabels');

    screen.rerender(
      <ChartDiagram {...props} bodies={[{ ...saturn }]} transits={[{ body: 'moon', sign: 5 }]} />,
    );

    expect(placeLabels).toHaveBeenCalledTimes(2);
  });
});

describe('PlanetCondition', () => {
  async function renderCondition(body, overrides) {
    const profileChart = await computeProfileChart(buildProfile(overrides));
    await renderAsync(<PlanetCondition profileChart={profileChart} body={body} />);
    await pressByRole('button', /Condition/);
  }

  test('Jupiter in a Gemini ascendant shows its dignity, houses and aspects', async () => {
    await renderCondition('jupiter');

    expect(screen.getByText('Enemy’s sign')).toBeVisible();
    expect(screen.getByText('7th and 10th')).toBeVisible();
    expect(screen.getByText('5th, 7th and 9th')).toBeVisible();
  });

  test('the rule names the planet’s own orbs', async () => {
    await renderCondition('venus');

    expect(
      screen.getByText(/^Parashara’s dignities.* 10° from the Sun, or 8° when retrograde/),
    ).toBeVisible();
  });

  test('combustion opens the distance from the Sun, as a range for an approximate time', async () => {
    await renderWithProfile('/', APPROXIMATE_TIME);
    await pressByRole('button', 'Moon');
    await pressByRole('button', /Condition/);

    await pressByRole('button', /Moon: Combustion: show the working/);

    // Aquarius 15°32′ is 104°25′ from Taurus 29°57′, and the Moon closes in by 32′ an hour.
    expect(screen.getByText(/^103°5\d′ – 104°5\d′$/)).toBeOnTheScreen();
  });

  test('a dignity that changes in the window has a "?" chip', async () => {
    await renderCondition('sun', APPROXIMATE_TIME);

    expect(screen.getByRole('button', { name: /Sun: Dignity/ })).toBeVisible();
  });

  test('without a birth time, signs replace houses', async () => {
    await renderCondition('jupiter', UNKNOWN_TIME);

    expect(screen.getByText('Libra, Sagittarius and Aquarius')).toBeVisible();
    expect(screen.queryByText(/houses/i)).toBeNull();
  });
});

describe('Divisions', () => {
  test('opens on the Navamsa', async () => {
    await renderWithProfile('/divisions');

    // Gemini 14°20′ and Aquarius 15°32′ are both fifth navamsas counted from Libra.
    expect(await screen.findByLabelText('1st house, Aquarius: Ascendant, Moon')).toBeVisible();
  });

  test('shows the birth chart for comparison', async () => {
    await renderWithProfile('/divisions');

    fireEvent(await screen.findByLabelText('Compare with the birth chart'), 'valueChange', true);

    expect(screen.getByLabelText('1st house, Gemini: Ascendant, Jupiter')).toBeVisible();
  });

  test('a comparison captions both diagrams, and puts the division’s above its table', async () => {
    await renderWithProfile('/divisions');

    fireEvent(await screen.findByLabelText('Compare with the birth chart'), 'valueChange', true);

    const headings = screen.getAllByRole('heading', { name: /Birth chart|Navamsa/ });
    expect(headings.map(({ props }) => props.children)).toEqual([
      'Birth chart',
      'Navamsa (D9)',
      'Placements in the Navamsa',
    ]);
  });

  test('marks the Moon and Saturn as vargottama', async () => {
    await renderWithProfile('/divisions');
    const table = await screen.findByLabelText('Placements in the Navamsa');

    expect(table).toHaveTextContent(/MoonVargottama.?Aquarius.*SaturnVargottama.?Capricorn/);
  });

  test('warns that the D60 ascendant is fragile even for an exact time', async () => {
    await renderWithProfile('/divisions');

    await pressByRole('button', /^Choose a division/);
    await pressByRole('radio', /Shashtiamsha/);

    expect(await screen.findByText(/changes within 2 minutes of the birth time/)).toBeVisible();
  });

  test.each([
    ['an hour’s tolerance', APPROXIMATE_TIME, /±60 minutes cannot settle/],
    ['an unknown time', UNKNOWN_TIME, /needs a birth time/],
  ])('hides the Navamsa diagram for %s', async (_name, overrides, reason) => {
    await renderWithProfile('/divisions', overrides);

    expect(await screen.findByText(reason)).toBeVisible();
    expect(screen.queryByTestId('chart-diagram')).toBeNull();
  });
});

describe('Yogas', () => {
  test('shows a yoga’s rule and the placements that meet it', async () => {
    await renderWithProfile('/yogas');

    expect(await screen.findByText('The Sun and Mercury in the same sign.')).toBeVisible();
    expect(screen.getByText('Mercury in Taurus')).toBeVisible();
  });

  test('the "?" of a possible yoga says when it stops being formed', async () => {
    await renderWithProfile('/yogas', APPROXIMATE_TIME);

    await pressByRole('button', /Budha-Aditya yoga/);

    expect(await screen.findByText('Not formed')).toBeOnTheScreen();
    expect(screen.getByText(/from 07:2\d/)).toBeOnTheScreen();
  });

  test('the picture of a possible yoga keeps its uncertainty', async () => {
    await renderWithProfile('/yogas', APPROXIMATE_TIME);
    const shareButtons = await screen.findAllByLabelText('Share as a picture: Yogas');

    // The last card is Papa Kartari, which depends on the ascendant's sign.
    fireEvent.press(shareButtons.at(-1));

    expect(await screen.findByTestId('picture')).toHaveTextContent(/Possibly: Papa Kartari/);
  });

  test('sets aside the yogas of the ascendant without a birth time', async () => {
    await renderWithProfile('/yogas', UNKNOWN_TIME);

    await pressByRole('button', /Needs a birth time/);

    expect(screen.getByText('Ruchaka')).toBeVisible();
  });
});

describe('Ashtakavarga', () => {
  function sumDiagramPoints() {
    const houses = screen.getAllByRole('button', { name: /house,/ });
    return houses.reduce(
      (sum, house) => sum + Number(house.props.accessibilityLabel.match(/(\d+) point/)[1]),
      0,
    );
  }

  test.each([
    ['All planets', 337],
    ['Jupiter', 56],
  ])('the diagram for %s holds %d points', async (source, expectedPoints) => {
    await renderWithProfile('/ashtakavarga');

    await pressByRole('radio', source);

    expect(sumDiagramPoints()).toBe(expectedPoints);
  });

  test('the table ends with Parashara’s sum for each planet', async () => {
    await renderWithProfile('/ashtakavarga');

    expect(await screen.findByLabelText('Points by sign and planet')).toHaveTextContent(
      ['Total', 48, 49, 39, 54, 56, 52, 39, 337].join(''),
      { exact: false },
    );
  });

  test('a row of the table opens the points of its sign', async () => {
    await renderWithProfile('/ashtakavarga');

    await pressByRole('button', 'Virgo');

    expect(screen.getByText('Points in Virgo')).toBeOnTheScreen();
  });

  test('is hidden without a birth time', async () => {
    await renderWithProfile('/ashtakavarga', UNKNOWN_TIME);

    expect(await screen.findByText(/^Ashtakavarga needs a birth time/)).toBeVisible();
  });
});
