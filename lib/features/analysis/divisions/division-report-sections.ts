import { type Division, DIVISIONS, isExactWindow, resolveDivision } from '@/lib/domain/astrology';
import type { ChartSection } from '@/lib/features/chart/sections/chart-section';

import { createDivisionSection } from './division-section';
import {
  describeAscendantInterval,
  describeNearbyDivisionChange,
  getDivisionLabel,
} from './division-text';
import { buildDivisionDiagram } from './divisional-chart';

/** D1 is left out, because it opens the report. */
const REPORT_DIVISIONS = DIVISIONS.slice(1);

function createDivisionReportSection(division: Division): ChartSection {
  return {
    getTitle: (locale) => getDivisionLabel(division, locale),
    getDescription: ({ t }) => t(`divisions:charts.${division}.description`),
    buildBlocks(profileChart, locale) {
      const { chartWindow } = profileChart;
      const resolved = resolveDivision(chartWindow, division);
      const content = buildDivisionDiagram(chartWindow, resolved);
      const blocks = createDivisionSection(division, resolved).buildBlocks(profileChart, locale);
      if (division === REPORT_DIVISIONS[0] && !isExactWindow(chartWindow)) {
        blocks.push({ kind: 'caption', text: locale.t('divisions:diagramsLeftOut') });
      }
      if (!content) return blocks;

      const ascendantNote =
        describeNearbyDivisionChange(profileChart, resolved.ascendantInterval, locale) ??
        describeAscendantInterval(resolved.ascendantInterval, locale);
      return [
        { kind: 'diagram', title: getDivisionLabel(division, locale), content },
        ...blocks,
        { kind: 'caption', text: ascendantNote },
      ];
    },
  };
}

/** Each division's diagram with the screen's table. */
export function listDivisionReportSections(): ChartSection[] {
  return REPORT_DIVISIONS.map(createDivisionReportSection);
}
