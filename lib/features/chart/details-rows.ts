import {
  BODIES,
  CHART_POINTS,
  type ChartPoint,
  type ChartWindow,
  getPointPosition,
  isExactWindow,
  mapUncertain,
  resolveLongitudeRange,
  resolvePlacement,
  type Uncertain,
  type ZodiacPosition,
} from '@/lib/domain/astrology';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import { i18n } from '@/lib/platform/i18n/i18n';

import type { ProfileChart } from './types';

export interface DetailsRow {
  point: ChartPoint;
  name: string;
  /** To the second for an exact birth time; otherwise a range. */
  degree: string;
  sign: Uncertain<string>;
  nakshatra: Uncertain<string>;
  pada: Uncertain<string>;
  /** For example "Swati, pada 4". */
  nakshatraPada: Uncertain<string>;
  /** Null without a birth time. */
  house: Uncertain<string> | null;
  /** Null when the point is direct throughout the window. */
  motion: Uncertain<string> | null;
}

function describeDegree(
  chartWindow: ChartWindow,
  point: ChartPoint,
  names: AstrologyNames,
): string {
  if (isExactWindow(chartWindow)) {
    return formatDegree(getPointPosition(chartWindow.chart, point).degree, 'second');
  }
  const { start, end, length } = resolveLongitudeRange(chartWindow, point);
  if (length >= 360) return i18n.t('chart:details.anyDegree');

  if (start.degree + length < 30) {
    const bounds = { start: formatDegree(start.degree), end: formatDegree(end.degree) };
    return bounds.start === bounds.end ? bounds.start : i18n.t('chart:details.degreeRange', bounds);
  }
  const formatBound = ({ degree, sign }: ZodiacPosition): string =>
    i18n.t('chart:details.degreeInSign', {
      degree: formatDegree(degree),
      sign: names.getSignName(sign),
    });
  return formatTextRange(formatBound(start), formatBound(end));
}

function describeMotion(isRetrograde: boolean): string {
  return i18n.t(isRetrograde ? 'chart:motion.retrograde' : 'chart:motion.direct');
}

export function buildDetailsRow(
  { chartWindow }: ProfileChart,
  point: ChartPoint,
  names: AstrologyNames,
): DetailsRow {
  const { sign, nakshatra, pada, nakshatraPada, house, retrograde } = resolvePlacement(
    chartWindow,
    point,
  );
  const isAlwaysDirect = retrograde.certain && !retrograde.value;
  return {
    point,
    name: names.getBodyName(point),
    degree: describeDegree(chartWindow, point, names),
    sign: mapUncertain(sign, names.getSignName),
    nakshatra: mapUncertain(nakshatra, names.getNakshatraName),
    pada: mapUncertain(pada, String),
    nakshatraPada: mapUncertain(nakshatraPada, (value) =>
      i18n.t('chart:details.nakshatraPada', {
        nakshatra: names.getNakshatraName(value.nakshatra),
        pada: value.pada,
      }),
    ),
    house: house && mapUncertain(house, String),
    motion: isAlwaysDirect ? null : mapUncertain(retrograde, describeMotion),
  };
}

/** The ascendant, where there is a birth time, and then the nine bodies. */
export function buildDetailsRows(profileChart: ProfileChart, names: AstrologyNames): DetailsRow[] {
  const points = profileChart.chartWindow.hasBirthTime ? CHART_POINTS : BODIES;
  return points.map((point) => buildDetailsRow(profileChart, point, names));
}
