import { listPossibleValues } from '@/lib/domain/astrology';
import {
  findSectionEntry,
  listEntrySections,
  STUDY_ENTRIES,
} from '@/lib/features/analysis/study-entries';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { getFigureText } from '@/lib/features/chart/sections/figures';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';
import { assertForSampledBirths } from '@/test/support/sampled-births';

const NOW = new Date('2020-06-01T06:30Z');
const BIRTHS = {
  exact: {},
  approximate: { timeCertainty: 'approximate', timeToleranceMin: 60 },
  unknown: { timeCertainty: 'unknown', birthTime: null },
  polar: { latitude: 78.22, longitude: 15.63, timeZoneId: 'Europe/Oslo' },
};
/** A missing value, an unfilled placeholder, or a catalogue key in place of its text. */
const BROKEN_TEXT = /undefined|NaN|\{\{|\$t\(|[a-z]\.[a-z]/;

async function buildBlocks(id, birth, options) {
  const profileChart = await computeProfileChart(buildProfile(BIRTHS[birth]), options);
  return findSectionEntry(id).section.buildBlocks(profileChart, locale);
}

/** Every string in `value`, with every working opened. */
function listTexts(value) {
  if (typeof value === 'string') return [value];
  if (typeof value !== 'object' || value === null) return [];
  return [...Object.values(value), value.getWorking?.()].flatMap(listTexts);
}

function listTableFigures(blocks) {
  return blocks.flatMap(({ rows = [] }) => rows).flatMap(({ figures }) => Object.values(figures));
}

test.each(Object.keys(BIRTHS))(
  'every text and working is complete for the %s birth',
  async (birth) => {
    const profileChart = await computeProfileChart(buildProfile(BIRTHS[birth]));

    const texts = STUDY_ENTRIES.flatMap((entry) => listEntrySections(entry, NOW)).flatMap(
      (section) => listTexts([section.getTitle(locale), section.buildBlocks(profileChart, locale)]),
    );

    expect(texts.length).toBeGreaterThan(1000);
    expect(texts.filter((text) => BROKEN_TEXT.test(text))).toEqual([]);
  },
);

test('needsBirthTime marks the entries that show only a notice for an unknown time', async () => {
  const profileChart = await computeProfileChart(buildProfile(BIRTHS.unknown));

  const emptyEntries = STUDY_ENTRIES.filter((entry) =>
    listEntrySections(entry, NOW)[0]
      .buildBlocks(profileChart, locale)
      .every(({ kind }) => kind === 'missingBirthTime'),
  );

  expect(emptyEntries).toEqual(STUDY_ENTRIES.filter((entry) => entry.needsBirthTime));
});

test.each(['chalit', 'kp', 'gulika'])('%s gives a notice under the midnight Sun', async (id) => {
  expect(await buildBlocks(id, 'polar')).toMatchObject([{ kind: 'notice' }]);
});

test('the KP tables do not depend on the chosen ayanamsa', async () => {
  const [raman, krishnamurti] = await Promise.all(
    ['raman', 'krishnamurti'].map((ayanamsa) =>
      buildBlocks('kp', 'exact', { ayanamsa, node: 'mean' }),
    ),
  );

  expect(listTexts(raman)).toEqual(listTexts(krishnamurti));
});

test('an approximate time lists the figure of every exact time inside it', () =>
  assertForSampledBirths((approximateChart, exactCharts) => {
    for (const id of ['conditions', 'friendship', 'chalit', 'kp', 'karakas', 'arudhas', 'gulika']) {
      const [figures, ...exactFigures] = [approximateChart, ...exactCharts].map((chart) =>
        listTableFigures(findSectionEntry(id).section.buildBlocks(chart, locale)),
      );
      figures.forEach((figure, index) => {
        if (!figure || typeof figure.text === 'string') return;
        const exactTexts = exactFigures.flatMap((list) => list[index] ?? []).map(getFigureText);
        expect(listPossibleValues(figure.text)).toEqual(expect.arrayContaining(exactTexts));
      });
    }
  }, 5));
