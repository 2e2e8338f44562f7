import { buildPdfFileName } from './file-name';
import { html, trustMarkup } from './html';
import type { ReportInput } from './report-input';
import { renderCalculation } from './sections/calculation';
import { renderDashas } from './sections/dashas';
import { renderDetails } from './sections/details';
import { renderDiagrams } from './sections/diagrams';
import { renderInterpretations } from './sections/interpretations';
import { renderTitleBlock } from './sections/title-block';
import { REPORT_STYLESHEET } from './stylesheet';

/** A self-contained HTML document, with no scripts or remote resources, and its file name. */
export function buildReport(input: ReportInput): { html: string; fileName: string } {
  const { locale } = input;
  const title = locale.t('report:documentTitle', { name: input.profileChart.profile.name });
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
          renderDetails(input),
          renderDashas(input),
          renderInterpretations(input),
          renderCalculation(input),
        ]}
      </body>
    </html>`;
  return { html: document.markup, fileName: buildPdfFileName(title) };
}
