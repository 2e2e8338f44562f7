import { type Division, DIVISIONS, resolveDivision } from '@/lib/domain/astrology';
import type { ChartSection } from '@/lib/features/chart/sections/chart-section';

import { createDivisionSection } from './division-section';
import {
  describeAscendantInterval,
  describeNearbyDivisionChange,
  getDivisionLabel,
} from './division-text';
import { buildDivisionDiagram } from './divisional-chart';

function createDivisionReportSection(division: Division): ChartSection {
  return {
    getTitle: (locale) => getDivisionLabel(division, locale),
    getDescription: ({ t }) => t(`divisions:charts.${division}.description`),
    buildBlocks(profileChart, locale) {
      const { chartWindow } = profileChart;
      const resolved = resolveDivision(chartWindow, division);
      const content = buildDivisionDiagram(chartWindow, resolved);
      const blocks = createDivisionSection(division, resolved).buildBlocks(profileChart, locale);
      if (!content)
        return [...blocks, { kind: 'caption', text: locale.t('divisions:diagramLeftOut') }];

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

/** Each division's diagram with the screen's table. D1 is left out, because it opens the report. */
export function listDivisionReportSections(): ChartSection[] {
  return DIVISIONS.slice(1).map(createDivisionReportSection);
}
