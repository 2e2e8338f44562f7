import { NAKSHATRA_IDS } from '@/lib/domain/astrology';
import { isGandaMula } from '@/lib/domain/astrology/classical/naming-syllables';
import { createBirthSummarySection } from '@/lib/features/birth-summary/birth-summary-section';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };

/** Each fact's candidates, by label. */
async function readSummary(overrides, reckoning = 'amanta') {
  const profileChart = await computeProfileChart(buildProfile(overrides));
  const [{ facts }] = createBirthSummarySection(reckoning).buildBlocks(profileChart, locale);
  return Object.fromEntries(
    facts.map(({ label, figure: { text } }) => [
      label,
      text.candidates?.map(({ value }) => value) ?? [text],
    ]),
  );
}

test('a birth in Shatabhisha 3, after the full Moon of Jyeshtha, has that pada’s summary', async () => {
  expect(await readSummary()).toMatchObject({
    'Naming syllable': ['सी (Si)'],
    'Lunar month': ['Jyeshtha (Amanta)'],
    Tithi: ['Krishna Saptami'],
    Gana: ['Rakshasa'],
    Nadi: ['Adi'],
    Yoni: ['Horse'],
    'Mangal (ascendant)': ['No, Mars in the 10th'],
    'Mangal (Moon)': ['Yes, Mars in the 2nd'],
    'Ganda Mula': ['No'],
  });
});

test('the purnimanta reckoning names a dark half after the next month', async () => {
  expect((await readSummary({}, 'purnimanta'))['Lunar month']).toEqual(['Ashadha (Purnimanta)']);
});

test('an unknown time on the day of the solar eclipse of 11 August 1999 leaves two months', async () => {
  const summary = await readSummary({ ...UNKNOWN_TIME, birthDate: '1999-08-11' });

  expect(summary['Lunar month']).toEqual(['Ashadha (Amanta)', 'Shravana (Amanta)']);
});

test('an unknown time lists the syllable of each pada of the day', async () => {
  // The Moon leaves Swati for Vishakha at 18:33.
  const summary = await readSummary({ ...UNKNOWN_TIME, birthDate: '2000-01-01' });

  expect(summary['Naming syllable']).toEqual(['रे (Re)', 'रो (Ro)', 'ता (Ta)', 'ती (Ti)']);
});

test('six nakshatras are Ganda Mula', () => {
  expect(NAKSHATRA_IDS.filter((_, index) => isGandaMula(index))).toEqual([
    'ashwini',
    'ashlesha',
    'magha',
    'jyeshtha',
    'mula',
    'revati',
  ]);
});
