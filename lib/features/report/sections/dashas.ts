import { findRunningDashas, isExactWindow } from '@/lib/domain/astrology';
import {
  buildDashaRows,
  describeDashaBalance,
  describeHiddenDasha,
  type DashaRow,
} from '@/lib/features/chart/dasha-rows';
import { clampToBirth } from '@/lib/features/chart/running-periods';
import type { Locale } from '@/lib/platform/i18n/locale';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderReportTable } from './table';

function renderAntardashas({ name, periods }: DashaRow, { t }: Locale): SafeHtml {
  const rows = periods.map(
    (period) =>
      html`<tr>
        <td>${period.name}</td>
        <td>${period.start}</td>
      </tr>`,
  );
  return html`<div class="frame">
    <table class="compact">
      <thead>
        <tr>
          <th colspan="2">${t('chart:dasha.periodNames.mahadasha', { name })}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </div>`;
}

export function renderDashas({ profileChart, locale, now }: ReportInput): SafeHtml | null {
  const { dashas, chartWindow } = profileChart;
  // The note that replaces the diagrams already says that dashas need a birth time.
  if (!chartWindow.hasBirthTime) return null;
  if (!dashas)
    return html`<section class="note">${describeHiddenDasha(profileChart, locale)}</section>`;

  const rows = buildDashaRows(dashas, profileChart, locale);
  const running = findRunningDashas(dashas, clampToBirth(now, profileChart));
  const runningLabel = locale.t(
    `report:dasha.${running.length > 1 ? 'possiblyRunning' : 'running'}`,
    {
      date: locale.formatDeviceTime(now, 'medium'),
    },
  );
  const table = renderReportTable(
    [
      locale.t('chart:dasha.levels.mahadasha'),
      locale.t('report:dasha.start'),
      locale.t('report:dasha.end'),
      '',
    ],
    rows.map(({ name, start, end }, index) => {
      const isRunning = running.includes(dashas[index]);
      return {
        header: name,
        cells: [start, end, isRunning ? runningLabel : null],
        isHighlighted: isRunning,
      };
    }),
  );
  const isApproximate = !isExactWindow(chartWindow);
  return html`<section>
      <h2>${locale.t('chart:dasha.listTitle')}</h2>
      <p>
        <strong>${locale.t('chart:dasha.balanceTitle')}</strong> ·
        ${describeDashaBalance(profileChart, locale)}
      </p>
      ${isApproximate && html`<p class="muted">${locale.t('chart:dasha.rangesNote')}</p>`} ${table}
    </section>
    <section>
      <h2>${locale.t('report:dasha.antardashasTitle')}</h2>
      <div class="columns three">${rows.map((row) => renderAntardashas(row, locale))}</div>
    </section>`;
}
