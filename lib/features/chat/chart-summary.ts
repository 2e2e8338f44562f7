import {
  CHART_POINTS,
  computeBodyPositions,
  resolvePlacement,
  resolvePointSign,
  type CalculationOptions,
  type ChartPoint,
  type ChartWindow,
  type Uncertain,
} from '@/lib/domain/astrology';
import { clampToSupportedDate } from '@/lib/domain/time/supported-dates';
import { listHouseOrigins, resolveTransitHouse } from '@/lib/features/transits/transit-houses';
import { getTransitInstant } from '@/lib/features/transits/transit-instant';
import { formatUncertain } from '@/lib/platform/i18n/format-uncertain';
import type { Locale } from '@/lib/platform/i18n/locale';

interface SummaryInput {
  chartWindow: ChartWindow;
  /** The device's local date as `YYYY-MM-DD`. It is not written into the summary. */
  today: string;
  options: CalculationOptions;
}

function describeValue(
  element: 'sign' | 'house' | 'nakshatra',
  uncertain: Uncertain<number>,
  getName: (value: number) => string,
  locale: Locale,
): string {
  if (uncertain.certain) return getName(uncertain.value);
  const candidates = formatUncertain(uncertain, getName, locale);
  return locale.t(`chat:summary.uncertain.${element}`, { candidates });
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

function describeBirthChart(chartWindow: ChartWindow, locale: Locale): string {
  const lines = CHART_POINTS.map((point) =>
    point === 'ascendant' && !chartWindow.hasBirthTime
      ? locale.t('chat:summary.noBirthTime')
      : describePoint(chartWindow, point, locale),
  );
  return [locale.t('chat:summary.birth'), ...lines].join('\n');
}

function describeTransits({ chartWindow, today, options }: SummaryInput, locale: Locale): string {
  const { t, names } = locale;
  const [origin] = listHouseOrigins(chartWindow);
  const originSign = resolvePointSign(chartWindow, origin);
  const instant = getTransitInstant(clampToSupportedDate(today));
  const lines = computeBodyPositions(instant, options).map(({ body, sign }) => {
    const house = resolveTransitHouse(sign, originSign);
    const houseText = describeValue('house', house, names.getHouseName, locale);
    return `${names.getBodyName(body)}: ${names.getSignName(sign)}, ${houseText}`;
  });
  return [t(`chat:summary.today.${origin}`), ...lines].join('\n');
}

/** Everything that an AI provider is told about a chart: signs, houses and nakshatras. */
export function buildChartSummary(input: SummaryInput, locale: Locale): string {
  return `${describeBirthChart(input.chartWindow, locale)}\n\n${describeTransits(input, locale)}`;
}
