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
import { renderReportTable } from './table';

function renderAntardashas(
  timeline: DashaTimeline,
  mahadasha: DashaRange,
  { profileChart, locale }: ReportInput,
): SafeHtml {
  const rows = listDashaPeriods(timeline, mahadasha).map(
    ({ lord, start }) =>
      html`<tr>
        <td>${getDashaLordName(timeline, lord, locale)}</td>
        <td>${formatDashaDate(profileChart, start, locale)}</td>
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

/** The mahadashas and antardashas of any system. */
export function renderDashaTimeline(timeline: DashaTimeline, input: ReportInput): SafeHtml {
  const { t } = input.locale;
  const balance = describeDashaBalance(timeline, input.locale);
  const antardashas = listDashaPeriods(timeline).map((period) =>
    renderAntardashas(timeline, period, input),
  );
  return html`<section>
      <h2>${t(`chart:dasha.systems.${timeline.system.id}.title`)}</h2>
      ${balance !== null && html`<p><strong>${t('chart:dasha.balanceTitle')}</strong> · ${balance}</p>`}
      ${hasDateRanges(timeline) && html`<p class="muted">${t('chart:dasha.rangesNote')}</p>`}
      ${renderMahadashas(timeline, input)}
    </section>
    <section>
      <h2>${t('report:dasha.antardashasTitle')}</h2>
      <div class="columns three">${antardashas}</div>
    </section>`;
}

export function renderDashas(input: ReportInput): SafeHtml | null {
  const { profileChart, locale } = input;
  // The note that replaces the diagrams already says that dashas need a birth time.
  if (!profileChart.chartWindow.hasBirthTime) return null;
  return profileChart.dashas
    ? renderDashaTimeline(profileChart.dashas, input)
    : html`<section class="note">${describeHiddenDasha(profileChart, locale)}</section>`;
}
