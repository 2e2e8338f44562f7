import type { Bar } from '@/lib/features/chart/sections/chart-section';
import { getFigureText } from '@/lib/features/chart/sections/figures';

import { html, type SafeHtml } from '../html';

export function renderBars(bars: Bar[]): SafeHtml {
  const rows = bars.map(
    ({ label, figure, caption, percents: { min, max, mark } }) =>
      html`<tr>
        <th scope="row" class="value">${label}</th>
        <td class="bar">
          <div class="track">
            <div class="possible" style="width: ${max.toFixed(1)}%"></div>
            <div style="width: ${min.toFixed(1)}%"></div>
            <div class="mark" style="left: ${mark.toFixed(1)}%"></div>
          </div>
        </td>
        <td class="value">${getFigureText(figure)}</td>
        <td class="value muted">${caption}</td>
      </tr>`,
  );
  return html`<div class="frame">
    <table>
      ${rows}
    </table>
  </div>`;
}
