import { clampToBirth, type DashaTimeline, listPossibleValues } from '@/lib/domain/astrology';
import { formatDashaDate } from '@/lib/features/chart/dasha-text';
import { buildRunningPeriods } from '@/lib/features/chart/running-periods';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderFactList } from './fact-list';

/** The period of each level on the report's date. Null once the cycle has ended. */
export function renderRunningPeriods(
  timeline: DashaTimeline,
  { profileChart, locale, now }: ReportInput,
): SafeHtml | null {
  const { t } = locale;
  const instant = clampToBirth(now, profileChart.chartWindow);
  const periods = buildRunningPeriods(timeline, profileChart, locale, instant);
  if (periods.length === 0) return null;

  const facts = periods.map(({ level, lordName, period }) => ({
    label: t(`chart:dasha.levels.${level}`),
    value: lordName.certain
      ? t('report:dasha.lordUntil', {
          name: lordName.value,
          date: formatDashaDate(profileChart, period.end, locale),
        })
      : locale.formatList(listPossibleValues(lordName), 'or'),
  }));
  return html`<div class="note">
    <h3>${t('report:dasha.running', { date: locale.formatDeviceTime(now, 'medium') })}</h3>
    ${renderFactList(facts)}
  </div>`;
}
