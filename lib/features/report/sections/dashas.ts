import { findRunningDashas, isExactWindow } from '@/lib/domain/astrology';
import {
  buildDashaRows,
  describeDashaBalance,
  describeHiddenDasha,
  type DashaRow,
} from '@/lib/features/chart/dasha-rows';
import { clampToBirth } from '@/lib/features/chart/running-periods';
import { formatDeviceTime } from '@/lib/platform/i18n/format-date';
import { i18n } from '@/lib/platform/i18n/i18n';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderReportTable } from './table';

function renderAntardashas({ name, periods }: DashaRow): SafeHtml {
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
          <th colspan="2">${i18n.t('chart:dasha.periodNames.mahadasha', { name })}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </div>`;
}

export function renderDashas({ profileChart, names, now }: ReportInput): SafeHtml | null {
  const { dashas, chartWindow } = profileChart;
  // The note that replaces the diagrams already says that dashas need a birth time.
  if (!chartWindow.hasBirthTime) return null;
  if (!dashas)
    return html`<section class="note">${describeHiddenDasha(profileChart, names)}</section>`;

  const t = i18n.getFixedT(null, ['chart', 'report']);
  const rows = buildDashaRows(dashas, profileChart, names);
  const running = findRunningDashas(dashas, clampToBirth(now, profileChart));
  const runningLabel = t(`report:dasha.${running.length > 1 ? 'possiblyRunning' : 'running'}`, {
    date: formatDeviceTime(now, 'medium'),
  });
  const table = renderReportTable(
    [t('dasha.levels.mahadasha'), t('report:dasha.start'), t('report:dasha.end'), ''],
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
      <h2>${t('dasha.listTitle')}</h2>
      <p>
        <strong>${t('dasha.balanceTitle')}</strong> · ${describeDashaBalance(profileChart, names)}
      </p>
      ${isApproximate && html`<p class="muted">${t('dasha.rangesNote')}</p>`} ${table}
    </section>
    <section>
      <h2>${t('report:dasha.antardashasTitle')}</h2>
      <div class="columns three">${rows.map(renderAntardashas)}</div>
    </section>`;
}
