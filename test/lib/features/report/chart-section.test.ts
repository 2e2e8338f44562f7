import { ASHTAKAVARGA_SECTION } from '@/lib/features/analysis/ashtakavarga/ashtakavarga-section';
import { createConditionSection } from '@/lib/features/analysis/condition/condition-section';
import { createDivisionSection } from '@/lib/features/analysis/divisions/division-section';
import { createBirthSummarySection } from '@/lib/features/birth-summary/birth-summary-section';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { renderChartSection } from '@/lib/features/report/sections/chart-section';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

/** The Sun leaves Taurus at about 07:23. */
const APPROXIMATE_TIME = { timeCertainty: 'approximate', timeToleranceMin: 60 };

async function renderText(section, overrides) {
  const profileChart = await computeProfileChart(buildProfile(overrides));
  const { markup } = renderChartSection(section, { profileChart, locale });
  return markup.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

test('a list prints each label with its figure', async () => {
  expect(await renderText(createBirthSummarySection('amanta'))).toContain('Nakshatra Shatabhisha');
});

test('a table prints a phone’s captions as columns', async () => {
  expect(await renderText(createDivisionSection(9))).toMatch(/Moon Aquarius 19°\d\d′ 1 Vargottama/);
});

test('an uncertain fact is marked and then explained', async () => {
  expect(await renderText(createConditionSection('sun'), APPROXIMATE_TIME)).toMatch(
    /Dignity Enemy’s sign \?.*Sun: Dignity Enemy’s sign until 07:23, then Neutral sign/,
  );
});

test('a grid’s marks are explained once, by their cause', async () => {
  const text = await renderText(ASHTAKAVARGA_SECTION, APPROXIMATE_TIME);

  expect(text.match(/\w+ until \S+ then \w+/g)).toEqual(['Taurus until 07:23, then Gemini']);
});

test('a section that needs a birth time says so', async () => {
  const text = await renderText(ASHTAKAVARGA_SECTION, {
    timeCertainty: 'unknown',
    birthTime: null,
  });

  expect(text).toContain('Ashtakavarga needs a birth time');
});
