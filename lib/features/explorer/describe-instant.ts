import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getWindowLongitude, locateInZodiac, type ChartWindow } from '@/lib/domain/astrology';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import type { Locale } from '@/lib/platform/i18n/locale';

/**
 * The fastest point that the chart can show, at `instant`, with the distance from the stated time:
 * for example "12 min later · Ascendant 16°58′ Gemini".
 */
export function describeExploredInstant(
  chartWindow: ChartWindow,
  instant: Date,
  { t, names }: Locale,
): string {
  const point = chartWindow.hasBirthTime ? 'ascendant' : 'moon';
  const longitude = getWindowLongitude(chartWindow, point, instant.getTime());
  const { sign, degree } = locateInZodiac(longitude);
  const position = t('explorer:readout.position', {
    name: names.getBodyName(point),
    degree: formatDegree(degree),
    sign: names.getSignName(sign),
  });
  if (!chartWindow.hasBirthTime) return position;

  const shift = differenceInMinutes(instant, chartWindow.instant);
  if (shift === 0) return t('explorer:readout.stated', { position });
  const direction = shift < 0 ? 'earlier' : 'later';
  return t(`explorer:readout.${direction}`, { minutes: Math.abs(shift), position });
}
