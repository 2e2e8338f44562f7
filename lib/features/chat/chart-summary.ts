import {
  CHART_POINTS,
  listPossibleValues,
  resolvePlacement,
  type ChartPoint,
  type ChartWindow,
  type Uncertain,
} from '@/lib/domain/astrology';
import type { Locale } from '@/lib/platform/i18n/locale';

function describeValue(
  element: 'sign' | 'house' | 'nakshatra',
  uncertain: Uncertain<number>,
  getName: (value: number) => string,
  { t, formatList }: Locale,
): string {
  if (uncertain.certain) return getName(uncertain.value);
  const candidates = formatList(listPossibleValues(uncertain).map(getName), 'or');
  return t(`chat:summary.uncertain.${element}`, { candidates });
}

function describePoint(chartWindow: ChartWindow, point: ChartPoint, locale: Locale): string {
  const { names } = locale;
  const { sign, house, nakshatra } = resolvePlacement(chartWindow, point);
  const facts = [describeValue('sign', sign, names.getSignName, locale)];
  if (house && point !== 'ascendant')
    facts.push(describeValue('house', house, names.getHouseName, locale));
  facts.push(describeValue('nakshatra', nakshatra, names.getNakshatraName, locale));
  return `${names.getBodyName(point)}: ${facts.join(', ')}`;
}

/** Everything that an AI provider is told about a chart: signs, houses and nakshatras. */
export function buildChartSummary(chartWindow: ChartWindow, locale: Locale): string {
  const lines = CHART_POINTS.map((point) =>
    point === 'ascendant' && !chartWindow.hasBirthTime
      ? locale.t('chat:summary.noBirthTime')
      : describePoint(chartWindow, point, locale),
  );
  return lines.join('\n');
}
