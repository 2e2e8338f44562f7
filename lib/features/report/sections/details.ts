import type { Uncertain } from '@/lib/domain/astrology';
import { describeCandidates } from '@/lib/features/chart/birth-clock';
import { buildDetailsRows, type DetailsRow } from '@/lib/features/chart/details-rows';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeUnsureOffset } from '@/lib/features/chart/unsure-offset';
import type { Locale } from '@/lib/platform/i18n/locale';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderReportTable } from './table';

const COLUMNS = ['sign', 'degree', 'nakshatra', 'pada', 'house', 'motion'] as const;
const MARKED_COLUMNS = COLUMNS.filter((column) => column !== 'degree');

function renderMarkedValue(uncertain: Uncertain<string> | null, { t }: Locale): SafeHtml | null {
  if (!uncertain) return null;
  const mark = html`<span class="badge uncertain">${t('chart:uncertainty.mark')}</span>`;
  return html`<span class="value">${uncertain.value} ${!uncertain.certain && mark}</span>`;
}

function renderCandidateRows(
  row: DetailsRow,
  profileChart: ProfileChart,
  locale: Locale,
): SafeHtml[] {
  return MARKED_COLUMNS.flatMap((column) => {
    const uncertain = row[column];
    if (!uncertain || uncertain.certain) return [];
    return html`<tr>
      <th scope="row" class="value">${locale.t(`chart:subjects.${column}`, { name: row.name })}</th>
      <td>${describeCandidates(profileChart, uncertain, locale)}</td>
    </tr>`;
  });
}

function renderCandidates(
  rows: DetailsRow[],
  profileChart: ProfileChart,
  locale: Locale,
): SafeHtml | null {
  const candidateRows = rows.flatMap((row) => renderCandidateRows(row, profileChart, locale));
  if (candidateRows.length === 0) return null;
  return html`<section class="candidates">
    <h2>${locale.t('report:uncertaintyTitle')}</h2>
    <p class="muted">
      ${locale.t('report:uncertaintyExplanation')} ${describeUnsureOffset(profileChart, locale)}
    </p>
    <table>
      ${candidateRows}
    </table>
  </section>`;
}

export function renderDetails({ profileChart, locale }: ReportInput): SafeHtml {
  const rows = buildDetailsRows(profileChart, locale);
  const columns = COLUMNS.filter((column) => rows.some((row) => row[column] !== null));
  const table = renderReportTable(
    [
      locale.t('chart:elements.body'),
      ...columns.map((column) => locale.t(`chart:elements.${column}`)),
    ],
    rows.map((row) => ({
      header: row.name,
      cells: columns.map((column) =>
        column === 'degree' ? row.degree : renderMarkedValue(row[column], locale),
      ),
      isHighlighted: row.point === 'ascendant',
    })),
  );
  return html`<section>
      <h2>${locale.t('chart:details.tableLabel')}</h2>
      ${table}
    </section>
    ${renderCandidates(rows, profileChart, locale)}`;
}
