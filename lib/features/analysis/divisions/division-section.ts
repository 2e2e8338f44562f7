import {
  type ChartWindow,
  type Division,
  type DivisionPlacement,
  listPossibleValues,
  mapUncertain,
  resolveDivision,
  type ResolvedDivision,
} from '@/lib/domain/astrology';
import { formatDegreeRange } from '@/lib/features/chart/position-text';
import type { ChartSection, TableRow } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { buildDivisionHouseWorking, buildDivisionSignWorking } from './division-working';

interface RowContext {
  chartWindow: ChartWindow;
  division: Division;
  placements: DivisionPlacement[];
}

function buildPlacementRow(
  placement: DivisionPlacement,
  { chartWindow, division, placements }: RowContext,
  locale: Locale,
): TableRow {
  const { t, names } = locale;
  const { point, sign, range, house, vargottama } = placement;
  const name = names.getBodyName(point);
  const getSubject = (element: 'sign' | 'degree' | 'house' | 'vargottama'): string =>
    t(`divisions:subjects.${element}`, { name, division });
  const describeVargottama = (isVargottama: boolean): string =>
    t(isVargottama ? 'divisions:vargottama' : 'divisions:notVargottama');
  const canBeVargottama = vargottama !== null && listPossibleValues(vargottama).includes(true);
  return {
    label: name,
    point,
    isHighlighted: point === 'ascendant',
    figures: {
      sign: {
        subject: getSubject('sign'),
        text: mapUncertain(sign, names.getSignName),
        getWorking: () => buildDivisionSignWorking(chartWindow, placement, division, locale),
      },
      degree: { subject: getSubject('degree'), text: formatDegreeRange(range, locale) },
      house: house && {
        subject: getSubject('house'),
        text: mapUncertain(house, String),
        getWorking: () => buildDivisionHouseWorking([placements[0], placement], division, locale),
      },
      vargottama: canBeVargottama
        ? {
            subject: getSubject('vargottama'),
            text: mapUncertain(vargottama, describeVargottama),
            font: 'strong',
          }
        : null,
    },
  };
}

/** A caller that already has `resolveDivision`'s result for the chart passes it as `resolved`. */
export function createDivisionSection(
  division: Division,
  resolved?: ResolvedDivision,
): ChartSection {
  const getTitle = ({ t }: Locale): string =>
    t('divisions:table.label', { name: t(`divisions:charts.${division}.name`) });
  return {
    getTitle,
    buildBlocks({ chartWindow }, locale) {
      const { t } = locale;
      const { placements } = resolved ?? resolveDivision(chartWindow, division);
      return [
        {
          kind: 'table',
          label: getTitle(locale),
          header: { label: t('divisions:table.planet'), width: 2.1 },
          columns: [
            { id: 'sign', label: t('divisions:table.sign'), width: 2.2 },
            {
              id: 'degree',
              label: t('chart:elements.degree'),
              width: 2,
              caption: { under: 'sign' },
            },
            { id: 'house', label: t('divisions:table.house'), width: 1.3 },
            {
              id: 'vargottama',
              label: t('divisions:vargottama'),
              width: 2,
              caption: { under: 'header' },
            },
          ],
          rows: placements.map((placement) =>
            buildPlacementRow(placement, { chartWindow, division, placements }, locale),
          ),
        },
        { kind: 'rule', text: t(`divisions:charts.${division}.rule`) },
      ];
    },
  };
}
