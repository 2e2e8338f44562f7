import {
  type Division,
  type DivisionPlacement,
  listPossibleValues,
  mapUncertain,
  resolveDivision,
  type ResolvedDivision,
} from '@/lib/domain/astrology';
import type { ChartSection, TableRow } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

function buildPlacementRow(
  { point, sign, house, vargottama }: DivisionPlacement,
  division: Division,
  { t, names }: Locale,
): TableRow {
  const name = names.getBodyName(point);
  const getSubject = (element: 'sign' | 'house' | 'vargottama'): string =>
    t(`divisions:subjects.${element}`, { name, division });
  const describeVargottama = (isVargottama: boolean): string =>
    t(isVargottama ? 'divisions:vargottama' : 'divisions:notVargottama');
  const canBeVargottama = vargottama !== null && listPossibleValues(vargottama).includes(true);
  return {
    label: name,
    point,
    isHighlighted: point === 'ascendant',
    figures: {
      sign: { subject: getSubject('sign'), text: mapUncertain(sign, names.getSignName) },
      house: house && { subject: getSubject('house'), text: mapUncertain(house, String) },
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
            { id: 'sign', label: t('divisions:table.sign'), width: 2 },
            { id: 'house', label: t('divisions:table.house'), width: 1 },
            {
              id: 'vargottama',
              label: t('divisions:vargottama'),
              width: 2,
              caption: { under: 'sign' },
            },
          ],
          rows: placements.map((placement) => buildPlacementRow(placement, division, locale)),
        },
      ];
    },
  };
}
