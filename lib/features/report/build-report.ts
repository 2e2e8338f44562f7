import { listEntrySections, STUDY_ENTRIES } from '@/lib/features/analysis/study-entries';
import { CALCULATION_SECTION } from '@/lib/features/chart/sections/calculation-section';
import { DETAILS_SECTION } from '@/lib/features/chart/sections/details-section';
import { BIRTH_PANCHANGA_SECTION } from '@/lib/features/panchanga/birth-panchanga-section';
import { formatFileName } from '@/lib/platform/i18n/format-file-name';

import { html, type SafeHtml, trustMarkup } from './html';
import type { ReportInput, ReportLength } from './report-input';
import { renderChartSection } from './sections/chart-section';
import { renderDashas } from './sections/dashas';
import { renderDiagrams } from './sections/diagrams';
import { renderInterpretations } from './sections/interpretations';
import { renderTitleBlock } from './sections/title-block';
import { REPORT_STYLESHEET } from './stylesheet';

function renderStudySections(input: ReportInput): SafeHtml[] {
  const sections = STUDY_ENTRIES.flatMap((entry) => listEntrySections(entry, input.now));
  return sections.map((section) => renderChartSection(section, input));
}

/** The disclaimer shares a section with the calculation, so it is never alone on the last page. */
function renderClosing(input: ReportInput): SafeHtml {
  return html`<section>
    ${renderChartSection(CALCULATION_SECTION, input)}
    <footer class="muted">${input.locale.t('disclaimer')}</footer>
  </section>`;
}

/** A self-contained HTML document, with no scripts or remote resources, and its file name. */
export function buildReport(
  input: ReportInput,
  length: ReportLength = 'short',
): { html: string; fileName: string } {
  const { locale } = input;
  const title = locale.t(`report:lengths.${length}.documentTitle`, {
    name: input.profileChart.profile.name,
  });
  const document = html`<!doctype html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${trustMarkup(`<style>${REPORT_STYLESHEET}</style>`)}
      </head>
      <body>
        ${[
          renderTitleBlock(input),
          renderDiagrams(input),
          renderChartSection(DETAILS_SECTION, input),
          renderChartSection(BIRTH_PANCHANGA_SECTION, input),
          renderDashas(input),
          renderInterpretations(input),
          length === 'full' && renderStudySections(input),
          renderClosing(input),
        ]}
      </body>
    </html>`;
  return { html: document.markup, fileName: formatFileName(title, 'pdf') };
}
