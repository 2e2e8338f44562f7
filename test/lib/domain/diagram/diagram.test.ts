import { castChartWindow } from '@/lib/domain/astrology';
import {
  buildNatalDiagram,
  createSquare,
  getHouseGeometry,
  groupIntoHouses,
  HALF_GRID,
  QUARTER_GRID,
  renderDiagramSvg,
} from '@/lib/domain/diagram';
import { PALETTES } from '@/lib/platform/theme/tokens';
import { ALL_HOUSES, isBoxInsidePolygon } from '@/test/support/diagram-collisions';

const names = { getBodyAbbreviation: (point) => point.slice(0, 2), retrogradeMark: 'R' };

/** 06:30 ±60 minutes in Delhi. The Sun leaves Taurus at about 07:23. */
const DELHI_BIRTH = {
  from: new Date('1990-06-15T00:00Z'),
  instant: new Date('1990-06-15T01:00Z'),
  to: new Date('1990-06-15T02:00Z'),
  latitude: 28.61,
  longitude: 77.21,
  hasBirthTime: true,
};

test('North Indian houses run anticlockwise from the top, one to each 30 degrees', () => {
  const sectors = ALL_HOUSES.map((house) => {
    const [x, y] = getHouseGeometry({ house, sign: 0 }, 'north').center;
    const turns = Math.atan2(HALF_GRID - x, HALF_GRID - y) / (2 * Math.PI);
    return ((Math.round(turns * 12) + 12) % 12) + 1;
  });

  expect(sectors).toEqual(ALL_HOUSES);
});

test.each([
  ['Pisces', 11, [0, 0]],
  ['Aries', 0, [1, 0]],
  ['Gemini', 2, [3, 0]],
  ['Virgo', 5, [3, 3]],
  ['Sagittarius', 8, [0, 3]],
])('%s has its fixed South Indian cell', (_name, sign, expectedCell) => {
  const { center } = getHouseGeometry({ house: 1, sign }, 'south');

  expect(center.map((coordinate) => Math.floor(coordinate / QUARTER_GRID))).toEqual(expectedCell);
});

test.each(['north', 'south'])('every %s house holds a 44-point target', (style) => {
  for (const house of ALL_HOUSES) {
    const { center, outline } = getHouseGeometry({ house, sign: house - 1 }, style);
    expect(isBoxInsidePolygon(createSquare(center, 44), outline)).toBe(true);
  }
});

test('a body goes in the house of its sign, counted from the ascendant', () => {
  const content = { ascendant: { sign: 10 }, bodies: [{ body: 'mars', sign: 1 }] };

  const houses = groupIntoHouses(content, names);

  expect(houses[3]).toMatchObject({ house: 4, sign: 1, labels: [{ body: 'mars' }] });
});

test('a lunar node has no retrograde mark', () => {
  const content = { ascendant: { sign: 0 }, bodies: [{ body: 'rahu', sign: 1, retrograde: true }] };

  expect(groupIntoHouses(content, names)[1].labels[0].retrogradeMark).toBeUndefined();
});

test('only a body whose sign changes in the window is marked uncertain', () => {
  const { bodies } = buildNatalDiagram(castChartWindow(DELHI_BIRTH));

  expect(bodies.filter(({ uncertain }) => uncertain).map(({ body }) => body)).toEqual(['sun']);
});

test('there is no natal diagram without a birth time', () => {
  expect(buildNatalDiagram(castChartWindow({ ...DELHI_BIRTH, hasBirthTime: false }))).toBeNull();
});

test('markup in the title stays text in the SVG', () => {
  const options = { style: 'south', title: '<b>&"x"', colors: PALETTES.light, names };

  const svg = renderDiagramSvg({ ascendant: { sign: 0 }, bodies: [] }, options);

  expect(svg).toContain('>&#60;b&#62;&#38;&#34;x&#34;</text>');
  expect(svg).not.toContain('<b>');
});
