import type {
  ChartSection,
  SectionBlock,
  TableBlock,
} from '@/lib/features/chart/sections/chart-section';
import { listFilledColumns } from '@/lib/features/chart/sections/figures';
import type { Locale } from '@/lib/platform/i18n/locale';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderBars } from './bars';
import { renderCandidates } from './candidates';
import { renderDashaTimeline } from './dashas';
import { renderDiagram } from './diagrams';
import { renderFacts, renderFigure } from './figures';
import { renderReportTable } from './table';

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

function renderBlock(block: SectionBlock, input: ReportInput): SafeHtml {
  const { locale } = input;
  switch (block.kind) {
    case 'table':
      return renderTable(block, locale);
    case 'bars':
      return renderBars(block.bars);
    case 'diagram':
      return renderDiagram(block.content, block.title, input);
    case 'dashas':
      return renderDashaTimeline(block.timeline, input);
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

/** A leading diagram shares a row with the block after it. */
function renderBlocks(blocks: SectionBlock[], input: ReportInput): SafeHtml[] {
  const rendered = blocks.map((block) => renderBlock(block, input));
  if (blocks[0]?.kind !== 'diagram') return rendered;
  return [html`<div class="columns figure">${rendered.slice(0, 2)}</div>`, ...rendered.slice(2)];
}

/** Any `ChartSection`, followed by the candidates of each "?" in it. Workings are not printed. */
export function renderChartSection(section: ChartSection, input: ReportInput): SafeHtml {
  const { profileChart, locale } = input;
  const blocks = section.buildBlocks(profileChart, locale);
  const description = section.getDescription?.(locale);
  return html`<section>
      <h2>${section.getTitle(locale)}</h2>
      ${description !== undefined && html`<p class="muted">${description}</p>`}
      ${renderBlocks(blocks, input)}
    </section>
    ${renderCandidates(blocks, input)}`;
}
