import { ASHTOTTARI } from '@/lib/domain/astrology/dasha/ashtottari';
import { YOGINI } from '@/lib/domain/astrology/dasha/yogini';
import { CHARA_SECTION } from '@/lib/features/analysis/dashas/chara-section';
import { createNakshatraDashaSection } from '@/lib/features/analysis/dashas/nakshatra-dasha-section';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { getFigureText } from '@/lib/features/chart/sections/figures';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

// The AstroSage case of worked-examples.json: the Moon is at 28°26′ Gemini.
const BIRTH = { birthDate: '2001-05-26', birthTime: '21:48' };
const YOGINI_SECTION = createNakshatraDashaSection(YOGINI);
const ASHTOTTARI_SECTION = createNakshatraDashaSection(ASHTOTTARI);

async function buildBlocks(section, overrides) {
  return section.buildBlocks(
    await computeProfileChart(buildProfile({ ...BIRTH, ...overrides })),
    locale,
  );
}

const listWorkingTexts = ({ getWorking }) =>
  getWorking().facts.map(({ figure }) => getFigureText(figure));

test('Yogini’s first period opens its count', async () => {
  const [{ facts }] = await buildBlocks(YOGINI_SECTION);
  expect(facts[0].figure.getWorking().rule).toMatch(/Punarvasu .* number 7.* Add 3.* 2nd: Pingala/);
});

test('Ashtottari’s balance is worked across the whole group of nakshatras', async () => {
  const [{ facts }] = await buildBlocks(ASHTOTTARI_SECTION);
  expect(listWorkingTexts(facts[1].figure)).toEqual([
    'Ardra, Punarvasu, Pushya and Ashlesha',
    '6°40′ Gemini',
    expect.stringMatching(/^28°26′.* Gemini$/),
    '21°46′ of 53°20′',
    '6 years',
  ]);
});

test('Scorpio’s years in Chara name the co-lord that counts, and why', async () => {
  const { rows } = (await buildBlocks(CHARA_SECTION)).find(({ kind }) => kind === 'table');
  expect(listWorkingTexts(rows.find(({ label }) => label === 'Scorpio').figures.years)).toEqual([
    'Ketu, which has a higher degree in its sign than Mars',
    'Sagittarius',
    'Forwards',
    '2',
  ]);
});

test.each([
  ['missingBirthTime', { timeCertainty: 'unknown', birthTime: null }],
  [
    'notice',
    {
      birthDate: '2023-09-15',
      birthTime: '04:54',
      timeCertainty: 'approximate',
      timeToleranceMin: 10,
    },
  ],
])('where Dasha is hidden, each system has only a %s block', async (expectedKind, overrides) => {
  for (const section of [YOGINI_SECTION, ASHTOTTARI_SECTION, CHARA_SECTION]) {
    expect((await buildBlocks(section, overrides)).map(({ kind }) => kind)).toEqual([expectedKind]);
  }
});
