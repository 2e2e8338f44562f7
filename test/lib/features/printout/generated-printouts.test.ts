import isEqual from 'fast-deep-equal';

import { convertToLocal } from '@/lib/domain/time/local-time';
import { diagnosePrintout } from '@/lib/features/printout/diagnose-printout';
import { createSeededRandom } from '@/test/server/sync/simulation/seeded-random';

import {
  buildBirthProfile,
  DEFAULT_OPTIONS,
  moveBirth,
  printChart,
  REFERENCE_BIRTHS,
  selectFields,
} from './printout-generator';
import { parseTexts } from './schema';

const PRINTOUT_COUNT = 200;
const MAX_MISS_COUNT = 0.05 * PRINTOUT_COUNT;
const NOW = new Date('2100-01-01');
const DELHI = { zone: 'Asia/Kolkata', latitude: 28.61, longitude: 77.21 };

const filterByKind = (births, kind) => births.filter(({ offset }) => offset.kind === kind);
const ignoreClockAdvance = ({ offset }) => offset.seconds - 3600;

/** `options` are the other program's, `settings` the user's, and `getOffset` the offset that it assumed. */
const SCENARIOS = [
  { options: { ayanamsa: 'raman' }, field: 'dasha' },
  { options: { ayanamsa: 'krishnamurti' }, field: 'ascendant' },
  { options: { ayanamsa: 'trueChitra' }, field: 'moon' },
  { options: { node: 'true' }, field: 'rahu' },
  { options: { ayanamsa: 'raman', node: 'true' }, field: 'rahu' },
  { options: { dashaYear: 'savana' }, field: 'dasha', style: { printsEndDate: true } },
  {
    options: { dashaYear: 'sidereal' },
    settings: { dashaYear: 'savana' },
    // This answer is named "365.25 days or sidereal".
    expectedOptions: DEFAULT_OPTIONS,
    field: 'dasha',
    style: { printsEndDate: true },
  },
  {
    cause: 'warTime',
    births: filterByKind(
      REFERENCE_BIRTHS.map((birth) => moveBirth(birth, DELHI)),
      'warTime',
    ),
    getOffset: ignoreClockAdvance,
    field: 'moon',
  },
  {
    cause: 'daylightSaving',
    births: filterByKind(REFERENCE_BIRTHS, 'daylightSaving'),
    getOffset: ignoreClockAdvance,
    field: 'ascendant',
  },
  {
    cause: 'localMeanTime',
    births: filterByKind(REFERENCE_BIRTHS, 'standard'),
    getOffset: ({ place }) => Math.round(place.longitude * 240),
    field: 'ascendant',
  },
  {
    cause: 'meridiem',
    getOffset: ({ instant, offset }) =>
      offset.seconds +
      (convertToLocal(instant, offset.seconds).slice(11) < '12' ? 43_200 : -43_200),
    field: 'moon',
  },
];

async function diagnoseScenario(scenario, random) {
  const { cause = null, births = REFERENCE_BIRTHS, getOffset, field, style } = scenario;
  const birth = random.pickItem(births);
  const options = { ...DEFAULT_OPTIONS, ...scenario.options };
  const texts = selectFields(printChart(birth, options, random, style), field, random);
  const profile = buildBirthProfile(birth, getOffset?.(birth) ?? birth.offset.seconds);
  const settings = { ...DEFAULT_OPTIONS, ...scenario.settings };
  const { fitsCurrent, explanations } = await diagnosePrintout(
    parseTexts(texts).output,
    profile,
    settings,
    NOW,
  );
  const rank = explanations.findIndex(
    (explanation) =>
      explanation.variant.cause === cause &&
      isEqual(explanation.options, scenario.expectedOptions ?? options),
  );
  return { utc: birth.chart.utc, cause, options, texts, fitsCurrent, rank };
}

test('at least 95% of 200 printouts have their true cause among the answers', async () => {
  const random = createSeededRandom('printouts');
  const results = [];
  for (let index = 0; index < PRINTOUT_COUNT; index++) {
    results.push(await diagnoseScenario(SCENARIOS[index % SCENARIOS.length], random));
  }

  expect(results.filter(({ rank }) => rank === -1).length).toBeLessThanOrEqual(MAX_MISS_COUNT);
});

test('at least 95% of 200 printouts of unrelated births, each with only one degree, get no answer', async () => {
  const random = createSeededRandom('unrelated');
  let answeredCount = 0;
  for (let index = 0; index < PRINTOUT_COUNT; index++) {
    const birth = random.pickItem(REFERENCE_BIRTHS);
    const otherBirth = random.pickItem(REFERENCE_BIRTHS.filter((other) => other !== birth));
    const field = random.pickItem(['ascendant', 'moon', 'rahu']);
    const texts = { [field]: printChart(otherBirth, DEFAULT_OPTIONS, random)[field] };
    const profile = buildBirthProfile(birth, birth.offset.seconds);
    const diagnosis = await diagnosePrintout(
      parseTexts(texts).output,
      profile,
      DEFAULT_OPTIONS,
      NOW,
    );
    if (diagnosis.fitsCurrent || diagnosis.explanations.length > 0) answeredCount++;
  }

  expect(answeredCount).toBeLessThanOrEqual(MAX_MISS_COUNT);
});
