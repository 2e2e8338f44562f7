import { listEntrySections, STUDY_ENTRIES } from '@/lib/features/analysis/study-entries';
import { CALCULATION_SECTION } from '@/lib/features/chart/sections/calculation-section';
import type { ChartSection } from '@/lib/features/chart/sections/chart-section';
import { DETAILS_SECTION } from '@/lib/features/chart/sections/details-section';
import { mapInSlices } from '@/lib/platform/query/map-in-slices';

import { buildDocument, type ReportDocument } from './document';
import { html, type SafeHtml } from './html';
import type { ReportInput, ReportLength } from './report-input';
import { renderChartSection } from './sections/chart-section';
import { renderDashas } from './sections/dashas';
import { renderDiagrams } from './sections/diagrams';
import { renderInterpretations } from './sections/interpretations';
import { renderPortrait } from './sections/portrait';
import { renderTitleBlock } from './sections/title-block';

function listStudySections({ profileChart, now }: ReportInput): ChartSection[] {
  const { hasBirthTime } = profileChart.chartWindow;
  const entries = STUDY_ENTRIES.filter(({ needsBirthTime }) => !needsBirthTime || hasBirthTime);
  const sections = entries.flatMap((entry) => listEntrySections(entry, now));
  return sections.filter(({ needsDashas }) => !needsDashas || profileChart.dashas);
}

function createSectionRenderer(section: ChartSection): (input: ReportInput) => SafeHtml {
  return (input) => renderChartSection(section, input);
}

/** The disclaimer shares a section with the calculation, so it is never alone on the last page. */
function renderClosing(input: ReportInput): SafeHtml {
  return html`<section>
    ${renderChartSection(CALCULATION_SECTION, input)}
    <footer class="muted">${input.locale.t('disclaimer')}</footer>
  </section>`;
}

export async function buildReport(
  input: ReportInput,
  length: ReportLength = 'short',
): Promise<ReportDocument> {
  const { locale } = input;
  const title = locale.t(`report:lengths.${length}.documentTitle`, {
    name: input.profileChart.profile.name,
  });
  const renderers = [
    renderTitleBlock,
    renderDiagrams,
    ...[DETAILS_SECTION, input.birthSummary].map(createSectionRenderer),
    renderDashas,
    renderPortrait,
    renderInterpretations,
    ...(length === 'full' ? listStudySections(input) : []).map(createSectionRenderer),
    renderClosing,
  ];
  const sections = await mapInSlices(renderers, (render) => render(input));
  return buildDocument(title, html`${sections}`, locale);
}
