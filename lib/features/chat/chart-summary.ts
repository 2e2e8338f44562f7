import {
  CHART_POINTS,
  listPossibleValues,
  resolvePlacement,
  type ChartPoint,
  type ChartWindow,
  type Uncertain,
} from '@/lib/domain/astrology';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { formatList } from '@/lib/platform/i18n/format-list';
import { i18n } from '@/lib/platform/i18n/i18n';

function describeValue(
  element: 'sign' | 'house' | 'nakshatra',
  uncertain: Uncertain<number>,
  getName: (value: number) => string,
): string {
  if (uncertain.certain) return getName(uncertain.value);
  const candidates = formatList(listPossibleValues(uncertain).map(getName), 'or');
  return i18n.t(`chat:summary.uncertain.${element}`, { candidates });
}

function describePoint(chartWindow: ChartWindow, point: ChartPoint, names: AstrologyNames): string {
  const { sign, house, nakshatra } = resolvePlacement(chartWindow, point);
  const facts = [describeValue('sign', sign, names.getSignName)];
  if (house && point !== 'ascendant') facts.push(describeValue('house', house, names.getHouseName));
  facts.push(describeValue('nakshatra', nakshatra, names.getNakshatraName));
  return `${names.getBodyName(point)}: ${facts.join(', ')}`;
}

/** Everything that an AI provider is told about a chart: signs, houses and nakshatras. */
export function buildChartSummary(chartWindow: ChartWindow, names: AstrologyNames): string {
  const lines = CHART_POINTS.map((point) =>
    point === 'ascendant' && !chartWindow.hasBirthTime
      ? i18n.t('chat:summary.noBirthTime')
      : describePoint(chartWindow, point, names),
  );
  return lines.join('\n');
}
