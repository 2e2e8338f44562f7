import { createAnnualSection } from '@/lib/features/analysis/annual/annual-section';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

// Example 118 of worked-examples.json, whose 33rd return is at 04:41:21 on 8 March 2000.
const BIRTH = { birthDate: '1967-03-08', birthTime: '17:40', latitude: 26.3, longitude: 73.07 };

async function buildSection(overrides) {
  const profileChart = await computeProfileChart(buildProfile({ ...BIRTH, ...overrides }));
  const blocks = createAnnualSection(33).buildBlocks(profileChart, locale);
  return { ...profileChart, ...Object.fromEntries(blocks.map((block) => [block.kind, block])) };
}

const APPROXIMATE_TIME = { timeCertainty: 'approximate', timeToleranceMin: 90 };

test('an approximate birth time gives the return as a range', async () => {
  const { facts } = await buildSection(APPROXIMATE_TIME);
  expect(facts.facts[0].figure.text).toMatch(/^8 Mar 2000, 03:1[01] – 06:1[01] \(UTC\+05:30\)$/);
});

test('the candidates of a "?" are birth times, not return times', async () => {
  const { table, chartWindow } = await buildSection(APPROXIMATE_TIME);
  const { candidates } = table.rows[0].figures.sign.text;
  expect([candidates[0].from, candidates.at(-1).to]).toEqual([chartWindow.from, chartWindow.to]);
});

test('an unknown time gives no diagram, ascendant or Muntha', async () => {
  const { diagram, facts, table } = await buildSection({
    timeCertainty: 'unknown',
    birthTime: null,
  });
  expect(diagram).toBeUndefined();
  expect(JSON.stringify([facts, table.rows])).not.toMatch(/ascendant|muntha/i);
});
