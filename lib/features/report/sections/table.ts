import { html, type SafeHtml } from '../html';

interface ReportRow {
  header: SafeHtml | string;
  cells: (SafeHtml | string | null)[];
  isHighlighted?: boolean;
}

/** A table with more columns is set in smaller type. */
const MAX_REGULAR_COLUMN_COUNT = 7;

function renderTableRow({ header, cells, isHighlighted = false }: ReportRow): SafeHtml {
  return html`<tr class="${isHighlighted && 'highlighted'}">
    <th scope="row" class="value">${header}</th>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

export function renderReportTable(columnLabels: string[], rows: ReportRow[]): SafeHtml {
  return html`<div class="frame ${columnLabels.length > MAX_REGULAR_COLUMN_COUNT && 'dense'}">
    <table>
      <thead>
        <tr>
          ${columnLabels.map((label) => html`<th scope="col">${label}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderTableRow)}
      </tbody>
    </table>
  </div>`;
}
