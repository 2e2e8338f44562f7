import { PLANETS, resolvePointSign, SIGN_IDS, type Uncertain } from '@/lib/domain/astrology';
import {
  ASHTAKAVARGA_CONTRIBUTORS,
  resolveAshtakavarga,
} from '@/lib/domain/astrology/classical/ashtakavarga';
import type {
  ChartSection,
  Figure,
  TableBlock,
  TableRow,
} from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { buildUncertainSignBlocks } from '../working-facts';
import {
  buildPointsFigure,
  getPointsTitle,
  type PointsSource,
  selectPointCounts,
  type UncertainPoints,
} from './points-figures';

const POINTS_SOURCES = [...PLANETS, 'total'] as const;

function mapSources(getFigure: (source: PointsSource) => Figure): TableRow['figures'] {
  return Object.fromEntries(POINTS_SOURCES.map((source) => [source, getFigure(source)]));
}

function buildPointsTable(
  points: UncertainPoints,
  ascendant: Uncertain<number>,
  locale: Locale,
): TableBlock {
  const { t, names } = locale;
  const totalLabel = t('ashtakavarga:table.total');
  const signRows = SIGN_IDS.map((_, sign) => ({
    label: names.getSignName(sign),
    figures: mapSources((source) => buildPointsFigure(points, source, sign, locale)),
    isHighlighted: ascendant.certain && sign === ascendant.value,
  }));
  // A column's sum is the same for every birth, so it is never uncertain.
  const sums = mapSources((source) => ({
    subject: getPointsTitle(source, locale),
    text: String(selectPointCounts(points, source).reduce((sum, { value }) => sum + value, 0)),
    font: 'strong',
  }));
  return {
    kind: 'table',
    isGrid: true,
    label: t('ashtakavarga:table.label'),
    header: { label: t('ashtakavarga:table.sign'), width: 3.4 },
    columns: POINTS_SOURCES.map((id) =>
      id === 'total'
        ? { id, label: totalLabel, width: 1.6, align: 'flex-end' }
        : { id, label: names.getBodyAbbreviation(id), width: 1, align: 'center' },
    ),
    rows: [...signRows, { label: totalLabel, figures: sums, isTotal: true }],
  };
}

export const ASHTAKAVARGA_SECTION: ChartSection = {
  getTitle: ({ t }) => t('ashtakavarga:title'),
  buildBlocks({ chartWindow }, locale) {
    const { t, names } = locale;
    const points = resolveAshtakavarga(chartWindow);
    if (!points) return [{ kind: 'missingBirthTime', text: t('ashtakavarga:needsBirthTime') }];

    const ascendant = resolvePointSign(chartWindow, 'ascendant');
    const blocks = buildUncertainSignBlocks(chartWindow, ASHTAKAVARGA_CONTRIBUTORS, locale);
    blocks.push(buildPointsTable(points, ascendant, locale));
    if (ascendant.certain) {
      const sign = names.getSignName(ascendant.value);
      blocks.push({ kind: 'caption', text: t('ashtakavarga:tableCaption', { sign }) });
    }
    return [...blocks, { kind: 'rule', text: t('ashtakavarga:rule') }];
  },
};
