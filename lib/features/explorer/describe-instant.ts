import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { castChart, getPointPosition, type ChartWindow } from '@/lib/domain/astrology';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { i18n } from '@/lib/platform/i18n/i18n';

/**
 * The fastest point that the chart can show, at `instant`, with the distance from the stated time:
 * for example "12 min later · Ascendant 16°58′ Gemini".
 */
export function describeExploredInstant(
  chartWindow: ChartWindow,
  instant: Date,
  names: AstrologyNames,
): string {
  const point = chartWindow.hasBirthTime ? 'ascendant' : 'moon';
  const chart = castChart({ ...chartWindow, instant }, chartWindow.options);
  const { sign, degree } = getPointPosition(chart, point);
  const position = i18n.t('explorer:readout.position', {
    name: names.getBodyName(point),
    degree: formatDegree(degree),
    sign: names.getSignName(sign),
  });
  if (!chartWindow.hasBirthTime) return position;

  const shift = differenceInMinutes(instant, chartWindow.instant);
  if (shift === 0) return i18n.t('explorer:readout.stated', { position });
  const direction = shift < 0 ? 'earlier' : 'later';
  return i18n.t(`explorer:readout.${direction}`, { minutes: Math.abs(shift), position });
}
