import { clampToBirth, type DashaTimeline } from '@/lib/domain/astrology';
import { formatDashaDate } from '@/lib/features/chart/dasha-text';
import { buildRunningPeriods } from '@/lib/features/chart/running-periods';
import type { Fact } from '@/lib/features/chart/sections/chart-section';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderCandidates } from './candidates';
import { renderFacts } from './figures';

/** The period of each level on the report's date. Null once the cycle has ended. */
export function renderRunningPeriods(timeline: DashaTimeline, input: ReportInput): SafeHtml | null {
  const { profileChart, locale, now } = input;
  const { t } = locale;
  const instant = clampToBirth(now, profileChart.chartWindow);
  const periods = buildRunningPeriods(timeline, profileChart, locale, instant);
  if (periods.length === 0) return null;

  const facts = periods.map(({ level, lordName, period }): Fact => {
    const label = t(`chart:dasha.levels.${level}`);
    const date = formatDashaDate(profileChart, period.end, locale);
    const text = lordName.certain
      ? t('report:dasha.lordUntil', { name: lordName.value, date })
      : lordName;
    return { label, figure: { subject: t('chart:dasha.runningSubject', { level: label }), text } };
  });
  return html`<div class="note">
      <h3>${t('report:dasha.running', { date: locale.formatDeviceTime(now, 'medium') })}</h3>
      ${renderFacts(facts, locale)}
    </div>
    ${renderCandidates([{ kind: 'facts', facts }], input)}`;
}
