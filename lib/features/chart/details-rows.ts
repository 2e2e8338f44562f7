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
} from '@/lib/domain/astrology';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import type { Locale } from '@/lib/platform/i18n/locale';

import { formatDegreeRange, formatNakshatraPada } from './position-text';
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

function describeDegree(chartWindow: ChartWindow, point: ChartPoint, locale: Locale): string {
  if (isExactWindow(chartWindow)) {
    return formatDegree(getPointPosition(chartWindow.chart, point).degree, 'second');
  }
  return formatDegreeRange(resolveLongitudeRange(chartWindow, point), locale);
}

function describeMotion(isRetrograde: boolean, { t }: Locale): string {
  return t(isRetrograde ? 'chart:motion.retrograde' : 'chart:motion.direct');
}

export function buildDetailsRow(
  { chartWindow }: ProfileChart,
  point: ChartPoint,
  locale: Locale,
): DetailsRow {
  const { names } = locale;
  const { sign, nakshatra, pada, nakshatraPada, house, retrograde } = resolvePlacement(
    chartWindow,
    point,
  );
  const isAlwaysDirect = retrograde.certain && !retrograde.value;
  return {
    point,
    name: names.getBodyName(point),
    degree: describeDegree(chartWindow, point, locale),
    sign: mapUncertain(sign, names.getSignName),
    nakshatra: mapUncertain(nakshatra, names.getNakshatraName),
    pada: mapUncertain(pada, String),
    nakshatraPada: mapUncertain(nakshatraPada, (value) => formatNakshatraPada(value, locale)),
    house: house && mapUncertain(house, String),
    motion: isAlwaysDirect
      ? null
      : mapUncertain(retrograde, (isRetrograde) => describeMotion(isRetrograde, locale)),
  };
}

/** The ascendant, where there is a birth time, and then the nine bodies. */
export function buildDetailsRows(profileChart: ProfileChart, locale: Locale): DetailsRow[] {
  const points = profileChart.chartWindow.hasBirthTime ? CHART_POINTS : BODIES;
  return points.map((point) => buildDetailsRow(profileChart, point, locale));
}
