import {
  type ChartPoint,
  getHouse,
  getPointPosition,
  isExactWindow,
  NAKSHATRA_IDS,
  SIGN_IDS,
} from '@/lib/domain/astrology';
import { getHouseId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

import { describeNearbyAscendantChange } from '../ascendant-note';
import { buildDetailsRow, buildDetailsRows, type DetailsRow } from '../details-rows';
import type { ProfileChart } from '../types';
import type { ChartSection, Figure, TableBlock, TableColumn, TableRow } from './chart-section';
import { listRowFacts } from './figures';
import { buildLongitudeWorking } from './longitude-working';

type PlacementElement = 'sign' | 'degree' | 'nakshatra' | 'pada' | 'house' | 'motion';

function listColumns({ t }: Locale, omitsWorking = false): TableColumn[] {
  const formatPada = (pada: string): string => t('chart:details.padaNumber', { pada });
  const columns: (Omit<TableColumn, 'id' | 'label'> & { id: PlacementElement })[] = [
    { id: 'sign', term: 'sign', width: 80, narrowWidth: 83 },
    { id: 'degree', term: 'degree', width: 140, caption: { under: 'sign', omitsWorking } },
    { id: 'nakshatra', term: 'nakshatra', width: 110, narrowWidth: 83 },
    { id: 'pada', term: 'pada', width: 44, caption: { under: 'nakshatra', format: formatPada } },
    { id: 'house', term: 'house', width: 38 },
    { id: 'motion', term: 'retrograde', width: 80, caption: { under: 'header' } },
  ];
  return columns.map((column) => ({ ...column, label: t(`chart:elements.${column.id}`) }));
}

function buildTableRow(row: DetailsRow, { chartWindow }: ProfileChart, locale: Locale): TableRow {
  const { point, name } = row;
  const { sign, nakshatra } = getPointPosition(chartWindow.chart, point);
  const house = getHouse(sign, chartWindow.chart.ascendant.sign);
  function createFigure(element: PlacementElement, fields?: Partial<Figure>): Figure | null {
    const text = row[element];
    return text === null
      ? null
      : { subject: locale.t(`chart:subjects.${element}`, { name }), text, ...fields };
  }
  return {
    label: name,
    point,
    isHighlighted: point === 'ascendant',
    figures: {
      sign: createFigure('sign', { term: SIGN_IDS[sign] }),
      // A range is too wide for its column in the monospaced face.
      degree: createFigure('degree', {
        font: isExactWindow(chartWindow) ? 'mono' : undefined,
        getWorking: () => buildLongitudeWorking(chartWindow, point, locale),
      }),
      nakshatra: createFigure('nakshatra', { term: NAKSHATRA_IDS[nakshatra] }),
      pada: createFigure('pada', { qualifiedText: row.nakshatraPada }),
      house: createFigure('house', { term: getHouseId(house) }),
      motion: createFigure('motion'),
    },
  };
}

export function buildDetailsTable(
  profileChart: ProfileChart,
  locale: Locale,
  { opensRows = false } = {},
): TableBlock {
  return {
    kind: 'table',
    label: locale.t('chart:details.tableLabel'),
    header: { label: locale.t('chart:elements.body'), width: 90, narrowWidth: 69 },
    columns: listColumns(locale, opensRows),
    rows: buildDetailsRows(profileChart, locale).map((row) =>
      buildTableRow(row, profileChart, locale),
    ),
  };
}

export const DETAILS_SECTION: ChartSection = {
  getTitle: ({ t }) => t('chart:details.tableLabel'),
  buildBlocks(profileChart, locale) {
    const table = buildDetailsTable(profileChart, locale, { opensRows: true });
    const warning = describeNearbyAscendantChange(profileChart, locale);
    return warning === null ? [table] : [{ kind: 'caption', text: warning }, table];
  },
};

/** One row of `DETAILS_SECTION`, as a list. */
export function createPlacementSection(point: ChartPoint): ChartSection {
  return {
    getTitle: ({ names }) => names.getBodyName(point),
    buildBlocks(profileChart, locale) {
      const row = buildTableRow(buildDetailsRow(profileChart, point, locale), profileChart, locale);
      return [{ kind: 'facts', facts: listRowFacts(listColumns(locale), row) }];
    },
  };
}
