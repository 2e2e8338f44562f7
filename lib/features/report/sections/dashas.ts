import {
  clampToBirth,
  type DashaRange,
  type DashaTimeline,
  isCertainlyRunning,
  isPossiblyRunning,
  listDashaPeriods,
} from '@/lib/domain/astrology';
import {
  describeDashaBalance,
  describeHiddenDasha,
  formatDashaDate,
  getDashaLordName,
  getDashaPeriodName,
  hasDateRanges,
} from '@/lib/features/chart/dasha-text';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderRunningPeriods } from './running-periods';
import { renderReportTable } from './table';

function renderAntardashas(
  timeline: DashaTimeline,
  mahadasha: DashaRange,
  { profileChart, locale, now }: ReportInput,
): SafeHtml {
  const instant = clampToBirth(now, profileChart.chartWindow);
  const rows = listDashaPeriods(timeline, mahadasha).map(
    (period) =>
      html`<tr class="${isPossiblyRunning(period, instant) && 'highlighted'}">
        <td>${getDashaLordName(timeline, period.lord, locale)}</td>
        <td>${formatDashaDate(profileChart, period.start, locale)}</td>
      </tr>`,
  );
  return html`<div class="frame">
    <table class="compact">
      <thead>
        <tr>
          <th colspan="2">${getDashaPeriodName(timeline, mahadasha, locale)}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </div>`;
}

function renderMahadashas(
  timeline: DashaTimeline,
  { profileChart, locale, now }: ReportInput,
): SafeHtml {
  const { t } = locale;
  const instant = clampToBirth(now, profileChart.chartWindow);
  const describeRunning = (period: DashaRange): string =>
    t(`report:dasha.${isCertainlyRunning(period, instant) ? 'running' : 'possiblyRunning'}`, {
      date: locale.formatDeviceTime(now, 'medium'),
    });
  return renderReportTable(
    [t('chart:dasha.levels.mahadasha'), t('report:dasha.start'), t('report:dasha.end'), ''],
    listDashaPeriods(timeline).map((period) => {
      const isRunning = isPossiblyRunning(period, instant);
      return {
        header: getDashaLordName(timeline, period.lord, locale),
        cells: [
          formatDashaDate(profileChart, period.start, locale),
          formatDashaDate(profileChart, period.end, locale),
          isRunning ? describeRunning(period) : null,
        ],
        isHighlighted: isRunning,
      };
    }),
  );
}

/** The mahadashas and antardashas of any system. The caller prints the title. */
export function renderDashaTimeline(timeline: DashaTimeline, input: ReportInput): SafeHtml {
  const { t } = input.locale;
  const balance = describeDashaBalance(timeline, input.locale);
  const antardashas = listDashaPeriods(timeline).map((period) =>
    renderAntardashas(timeline, period, input),
  );
  return html`${balance !== null && html`<p><strong>${t('chart:dasha.balanceTitle')}</strong> · ${balance}</p>`}
    ${hasDateRanges(timeline) && html`<p class="muted">${t('chart:dasha.rangesNote')}</p>`}
    ${renderMahadashas(timeline, input)} ${renderRunningPeriods(timeline, input)}
    <section>
      <h3>${t('report:dasha.antardashasTitle')}</h3>
      <div class="columns three">${antardashas}</div>
    </section>`;
}

export function renderDashas(input: ReportInput): SafeHtml | null {
  const { profileChart, locale } = input;
  // The note that replaces the diagrams already says that dashas need a birth time.
  if (!profileChart.chartWindow.hasBirthTime) return null;
  if (!profileChart.dashas) {
    return html`<section class="note">${describeHiddenDasha(profileChart, locale)}</section>`;
  }
  return html`<section>
    <h2>${locale.t('chart:dasha.title')}</h2>
    ${renderDashaTimeline(profileChart.dashas, input)}
  </section>`;
}
