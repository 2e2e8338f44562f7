import { describeCandidates } from '@/lib/features/chart/birth-clock';
import type {
  ChartSection,
  Fact,
  Figure,
  SectionBlock,
  TableBlock,
} from '@/lib/features/chart/sections/chart-section';
import {
  getFigureCandidates,
  getFigureText,
  listFilledColumns,
  listRowFacts,
} from '@/lib/features/chart/sections/figures';
import { describeUnsureOffset } from '@/lib/features/chart/unsure-offset';
import type { Locale } from '@/lib/platform/i18n/locale';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderFactList } from './fact-list';
import { renderReportTable } from './table';

function renderFigure(figure: Figure | null | undefined, { t }: Locale): SafeHtml | string {
  if (!figure) return '';
  const text = getFigureText(figure);
  if (!getFigureCandidates(figure)) return text;
  const mark = html`<span class="badge uncertain">${t('chart:uncertainty.mark')}</span>`;
  return html`<span class="value">${text} ${mark}</span>`;
}

function renderFacts(facts: Fact[], locale: Locale): SafeHtml {
  return renderFactList(
    facts.map(({ label, figure }) => ({ label, value: renderFigure(figure, locale) })),
  );
}

function renderTable(table: TableBlock, locale: Locale): SafeHtml {
  const columns = listFilledColumns(table);
  return renderReportTable(
    [table.header, ...columns].map(({ label }) => label),
    table.rows.map(({ label, figures, isHighlighted = false }) => ({
      header: label,
      cells: columns.map(({ id }) => renderFigure(figures[id], locale)),
      isHighlighted,
    })),
  );
}

function renderBlock(block: SectionBlock, locale: Locale): SafeHtml {
  switch (block.kind) {
    case 'table':
      return renderTable(block, locale);
    case 'facts':
      return renderFacts(block.facts, locale);
    case 'notice':
      return html`<div class="note">${block.text} ${renderFacts(block.facts, locale)}</div>`;
    case 'missingBirthTime':
      return html`<p class="note">${block.text}</p>`;
    case 'caption':
    case 'rule':
      return html`<p class="muted">${block.text}</p>`;
  }
}

/** A grid is left out: its section names the few causes of its many marks. */
function listBlockFacts(block: SectionBlock): Fact[] {
  if (block.kind !== 'table') return 'facts' in block ? block.facts : [];
  return block.isGrid ? [] : block.rows.flatMap((row) => listRowFacts(block.columns, row));
}

function renderCandidates(
  blocks: SectionBlock[],
  { profileChart, locale }: ReportInput,
): SafeHtml | null {
  const rows = blocks.flatMap(listBlockFacts).flatMap(({ figure: { subject, text } }) => {
    if (typeof text === 'string' || text.certain) return [];
    return html`<tr>
      <th scope="row" class="value">${subject}</th>
      <td>${describeCandidates(profileChart, text, locale)}</td>
    </tr>`;
  });
  if (rows.length === 0) return null;
  return html`<section class="candidates">
    <h2>${locale.t('report:uncertaintyTitle')}</h2>
    <p class="muted">
      ${locale.t('report:uncertaintyExplanation')} ${describeUnsureOffset(profileChart, locale)}
    </p>
    <table>
      ${rows}
    </table>
  </section>`;
}

/** Any `ChartSection`, followed by the candidates of each "?" in it. Workings are not printed. */
export function renderChartSection(section: ChartSection, input: ReportInput): SafeHtml {
  const { profileChart, locale } = input;
  const blocks = section.buildBlocks(profileChart, locale);
  const description = section.getDescription?.(locale);
  return html`<section>
      <h2>${section.getTitle(locale)}</h2>
      ${description !== undefined && html`<p class="muted">${description}</p>`}
      ${blocks.map((block) => renderBlock(block, locale))}
    </section>
    ${renderCandidates(blocks, input)}`;
}
