import {
  BODIES,
  type ChartWindow,
  getSignOfHouse,
  mapUncertain,
  resolvePointSign,
} from '@/lib/domain/astrology';
import { type ResolvedSripati, resolveSripati } from '@/lib/domain/astrology/houses';
import { buildDiagramContent, type DiagramContent } from '@/lib/domain/diagram';
import type { ChartSection } from '@/lib/features/chart/sections/chart-section';

import { buildSripatiHouseTable, buildPlanetTable } from './chalit-tables';
import { buildMissingHousesBlock } from './missing-houses';

/** A diagram places bodies by sign, so each body takes the sign that stands for its bhava. */
function buildChalitDiagram(
  chartWindow: ChartWindow,
  { bodyHouses }: ResolvedSripati,
): DiagramContent {
  const ascendant = resolvePointSign(chartWindow, 'ascendant');
  return buildDiagramContent(chartWindow, (point) =>
    point === 'ascendant'
      ? ascendant
      : mapUncertain(bodyHouses[BODIES.indexOf(point)], (house) =>
          getSignOfHouse(house, ascendant.value),
        ),
  );
}

export const CHALIT_SECTION: ChartSection = {
  getTitle: ({ t }) => t('study:entries.chalit.title'),
  getDescription: ({ t }) => t('study:chalit.introduction'),
  buildBlocks({ chartWindow }, locale) {
    const missingHouses = buildMissingHousesBlock(chartWindow, locale);
    if (missingHouses) return [missingHouses];

    const sripati = resolveSripati(chartWindow);
    const title = locale.t('study:entries.chalit.title');
    const planetTable = buildPlanetTable(chartWindow, sripati, locale);
    const hasShiftedPlanet = planetTable.rows.some(({ isHighlighted }) => isHighlighted);
    const legend = { kind: 'caption', text: locale.t('study:chalit.legend') } as const;
    return [
      { kind: 'diagram', title, content: buildChalitDiagram(chartWindow, sripati) },
      planetTable,
      ...(hasShiftedPlanet ? [legend] : []),
      buildSripatiHouseTable(sripati, locale),
      { kind: 'rule', text: locale.t('study:chalit.rule') },
    ];
  },
};
