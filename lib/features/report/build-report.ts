import { listEntrySections, STUDY_ENTRIES } from '@/lib/features/analysis/study-entries';
import { CALCULATION_SECTION } from '@/lib/features/chart/sections/calculation-section';
import { DETAILS_SECTION } from '@/lib/features/chart/sections/details-section';

import { buildDocument, type ReportDocument } from './document';
import { html, type SafeHtml } from './html';
import type { ReportInput, ReportLength } from './report-input';
import { renderChartSection } from './sections/chart-section';
import { renderDashas } from './sections/dashas';
import { renderDiagrams } from './sections/diagrams';
import { renderInterpretations } from './sections/interpretations';
import { renderPortrait } from './sections/portrait';
import { renderTitleBlock } from './sections/title-block';

function renderStudySections(input: ReportInput): SafeHtml[] {
  const sections = STUDY_ENTRIES.flatMap((entry) => listEntrySections(entry, input.now));
  return sections
    .filter(({ needsDashas }) => !needsDashas || input.profileChart.dashas)
    .map((section) => renderChartSection(section, input));
}

/** The disclaimer shares a section with the calculation, so it is never alone on the last page. */
function renderClosing(input: ReportInput): SafeHtml {
  return html`<section>
    ${renderChartSection(CALCULATION_SECTION, input)}
    <footer class="muted">${input.locale.t('disclaimer')}</footer>
  </section>`;
}

export function buildReport(input: ReportInput, length: ReportLength = 'short'): ReportDocument {
  const { locale } = input;
  const title = locale.t(`report:lengths.${length}.documentTitle`, {
    name: input.profileChart.profile.name,
  });
  const sections = [
    renderTitleBlock(input),
    renderDiagrams(input),
    renderChartSection(DETAILS_SECTION, input),
    renderChartSection(input.birthSummary, input),
    renderDashas(input),
    renderPortrait(input),
    renderInterpretations(input),
    length === 'full' && renderStudySections(input),
    renderClosing(input),
  ];
  return buildDocument(title, html`${sections}`, locale);
}
