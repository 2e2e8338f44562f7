import type { Uncertain } from '@/lib/domain/astrology';
import { describeCandidates } from '@/lib/features/chart/birth-clock';
import { buildDetailsRows, type DetailsRow } from '@/lib/features/chart/details-rows';
import type { ProfileChart } from '@/lib/features/chart/types';
import { i18n } from '@/lib/platform/i18n/i18n';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderReportTable } from './table';

const COLUMNS = ['sign', 'degree', 'nakshatra', 'pada', 'house', 'motion'] as const;
const MARKED_COLUMNS = COLUMNS.filter((column) => column !== 'degree');

function renderMarkedValue(uncertain: Uncertain<string> | null): SafeHtml | null {
  if (!uncertain) return null;
  const mark = html`<span class="badge uncertain">${i18n.t('chart:uncertainty.mark')}</span>`;
  return html`<span class="value">${uncertain.value} ${!uncertain.certain && mark}</span>`;
}

function renderCandidateRows(row: DetailsRow, profileChart: ProfileChart): SafeHtml[] {
  return MARKED_COLUMNS.flatMap((column) => {
    const uncertain = row[column];
    if (!uncertain || uncertain.certain) return [];
    return html`<tr>
      <th scope="row" class="value">${i18n.t(`chart:subjects.${column}`, { name: row.name })}</th>
      <td>${describeCandidates(profileChart, uncertain)}</td>
    </tr>`;
  });
}

function renderCandidates(rows: DetailsRow[], profileChart: ProfileChart): SafeHtml | null {
  const candidateRows = rows.flatMap((row) => renderCandidateRows(row, profileChart));
  if (candidateRows.length === 0) return null;
  return html`<section class="candidates">
    <h2>${i18n.t('report:uncertaintyTitle')}</h2>
    <p class="muted">${i18n.t('report:uncertaintyExplanation')}</p>
    <table>
      ${candidateRows}
    </table>
  </section>`;
}

export function renderDetails({ profileChart, names }: ReportInput): SafeHtml {
  const t = i18n.getFixedT(null, 'chart');
  const rows = buildDetailsRows(profileChart, names);
  const columns = COLUMNS.filter((column) => rows.some((row) => row[column] !== null));
  const table = renderReportTable(
    [t('elements.body'), ...columns.map((column) => t(`elements.${column}`))],
    rows.map((row) => ({
      header: row.name,
      cells: columns.map((column) =>
        column === 'degree' ? row.degree : renderMarkedValue(row[column]),
      ),
      isHighlighted: row.point === 'ascendant',
    })),
  );
  return html`<section>
      <h2>${t('details.tableLabel')}</h2>
      ${table}
    </section>
    ${renderCandidates(rows, profileChart)}`;
}
