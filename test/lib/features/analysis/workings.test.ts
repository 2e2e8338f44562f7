import { buildPointsWorking } from '@/lib/features/analysis/ashtakavarga/points-working';
import { createDivisionSection } from '@/lib/features/analysis/divisions/division-section';
import { findSectionEntry } from '@/lib/features/analysis/study-entries';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { getFigureText } from '@/lib/features/chart/sections/figures';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

// Gemini 14°20′ rises, with Jupiter. The Sun and Mercury are in Taurus, the Moon at Aquarius 15°32′,
// Mars in Pisces, Venus in Aries, and Saturn in Capricorn.
const VIRGO = 5;

async function findRow(section, label, overrides) {
  const blocks = section.buildBlocks(await computeProfileChart(buildProfile(overrides)), locale);
  return blocks.flatMap(({ rows = [] }) => rows).find((row) => row.label === label);
}

function readWorking({ facts }) {
  return Object.fromEntries(facts.map(({ label, figure }) => [label, getFigureText(figure)]));
}

test('an Ashtakavarga count names each contributor and its house', async () => {
  const { chartWindow } = await computeProfileChart(buildProfile());

  expect(readWorking(buildPointsWorking(chartWindow, 'sun', VIRGO, locale))).toEqual({
    Sun: 'None: 5th from Taurus',
    Moon: 'None: 8th from Aquarius',
    Mars: '1 point: 7th from Pisces',
    Mercury: '1 point: 5th from Taurus',
    Jupiter: 'None: 4th from Gemini',
    Venus: '1 point: 6th from Aries',
    Saturn: '1 point: 9th from Capricorn',
    Ascendant: '1 point: 4th from Gemini',
  });
});

test('a dignity names the sign’s ruler and the friendship', async () => {
  const { figures } = await findRow(findSectionEntry('conditions').section, 'Jupiter');

  expect(readWorking(figures.dignity.getWorking())).toMatchObject({
    'The sign’s ruler': 'Mercury',
    'To Jupiter, that ruler is': 'Enemy',
  });
});

// The Sun enters sidereal Leo on 17 August, and moves about 1° a day.
test.each([
  ['1990-08-25', 'From 0° to 20° of Leo'],
  ['1990-09-12', 'From 20° to 30° of Leo'],
])('the Sun’s dignity on %s holds %s', async (birthDate, range) => {
  const { figures } = await findRow(findSectionEntry('conditions').section, 'Sun', { birthDate });

  expect(readWorking(figures.dignity.getWorking())['This dignity holds']).toBe(range);
});

test('on the day of a solar eclipse the Moon’s distance from the Sun starts at 0°', async () => {
  const overrides = { birthDate: '1999-08-11', timeCertainty: 'unknown', birthTime: null };

  const { figures } = await findRow(findSectionEntry('conditions').section, 'Moon', overrides);

  expect(figures.distance.text).toMatch(/^0°00′ – [89]°/);
});

test('a divisional sign names its part, and the degree in it', async () => {
  const { figures } = await findRow(createDivisionSection(9), 'Moon');

  // (15°32′ − 13°20′) × 9 = 19°48′, plus up to 9′ for the truncated seconds.
  expect(readWorking(figures.sign.getWorking())).toMatchObject({
    'Part of that sign': 'Number 5, from 13°20′ to 16°40′',
    'Degree in D9': expect.stringMatching(/^19°(4[89]|5[0-6])′$/),
  });
});

test('an arudha shows both counts', async () => {
  const { figures } = await findRow(findSectionEntry('arudhas').section, 'A1 Arudha Lagna');

  expect(Object.values(readWorking(figures.sign.getWorking()))).toEqual([
    'Gemini',
    'Mercury',
    'Taurus, the 12th sign from the house',
    'Aries',
  ]);
});

test('Gulika names the weekday and Saturn’s eighth', async () => {
  const { figures } = await findRow(findSectionEntry('gulika').section, 'Gulika');

  expect(readWorking(figures.position.getWorking())).toMatchObject({
    'Born on': expect.stringMatching(/Friday.*by day/),
    'Saturn’s part of eight': '2nd',
  });
});

test('a KP position names its ayanamsa', async () => {
  const { sheet } = await findRow(findSectionEntry('kp').section, '1st', {
    birthDate: '1800-01-01',
  });
  const [position] = sheet.getWorking().facts;

  // 20.96539° in ayanamsas.json.
  expect(readWorking(position.figure.getWorking())['Krishnamurti ayanamsa']).toBe('20°57′55″');
});
