import {
  type AnnualChart,
  castAnnualChart,
  convertToBirthTimes,
  findSolarAge,
} from '@/lib/domain/astrology/annual-chart';
import { buildNatalDiagram } from '@/lib/domain/diagram';
import type {
  ChartSection,
  Figure,
  SectionBlock,
  TableBlock,
} from '@/lib/features/chart/sections/chart-section';
import { buildDetailsTable } from '@/lib/features/chart/sections/details-section';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Locale } from '@/lib/platform/i18n/locale';

import { buildAscendantFacts, buildReturnFact, describeAscendantMargin } from './annual-facts';

function convertFigure(annualChart: AnnualChart, figure: Figure): Figure {
  const { text, qualifiedText } = figure;
  return {
    ...figure,
    text: typeof text === 'string' ? text : convertToBirthTimes(annualChart, text),
    qualifiedText: qualifiedText && convertToBirthTimes(annualChart, qualifiedText),
  };
}

/** Chart's table of details, for the return. Each "?" lists birth times, as it does elsewhere. */
function buildPositionTable(
  profileChart: ProfileChart,
  annualChart: AnnualChart,
  locale: Locale,
): TableBlock {
  const table = buildDetailsTable(
    { ...profileChart, chartWindow: annualChart.returnWindow },
    locale,
  );
  const rows = table.rows.map((row) => ({
    ...row,
    figures: Object.fromEntries(
      Object.entries(row.figures).map(([id, figure]) => [
        id,
        figure && convertFigure(annualChart, figure),
      ]),
    ),
  }));
  return { ...table, label: locale.t('annual:tableLabel'), rows };
}

function buildAnnualBlocks(
  profileChart: ProfileChart,
  age: number,
  locale: Locale,
): SectionBlock[] {
  const { t } = locale;
  const annualChart = castAnnualChart(profileChart.chartWindow, age);
  const content = buildNatalDiagram(annualChart.returnWindow);
  const margin = describeAscendantMargin(annualChart, locale);
  const facts = [
    buildReturnFact(annualChart, profileChart.clock.offset.seconds, locale),
    ...buildAscendantFacts(annualChart, locale),
  ];
  return [
    content
      ? { kind: 'diagram', title: t('annual:title'), content }
      : { kind: 'missingBirthTime', text: t('annual:needsBirthTime') },
    { kind: 'facts', facts },
    ...(margin === null ? [] : [{ kind: 'caption', text: margin } as const]),
    buildPositionTable(profileChart, annualChart, locale),
    { kind: 'rule', text: t('annual:rule') },
  ];
}

/** `age` is in completed years. */
export function createAnnualSection(age: number): ChartSection {
  return {
    getTitle: ({ t }) => t('annual:title'),
    buildBlocks: (profileChart, locale) => buildAnnualBlocks(profileChart, age, locale),
  };
}

/** The annual chart of the year that is running at `now`. */
export function createRunningAnnualSection(now: Date): ChartSection {
  return {
    getTitle: ({ t }) => t('annual:title'),
    buildBlocks: (profileChart, locale) =>
      buildAnnualBlocks(profileChart, findSolarAge(profileChart.chartWindow, now), locale),
  };
}
