import { CHART_POINTS, isExactWindow, NAVAMSA, resolveDivision } from '@/lib/domain/astrology';
import {
  buildNatalDiagram,
  renderDiagramSvg,
  UNCERTAINTY_MARK,
  type DiagramContent,
} from '@/lib/domain/diagram';
import { describeNearbyDivisionChange } from '@/lib/features/analysis/divisions/division-text';
import { buildDivisionDiagram } from '@/lib/features/analysis/divisions/divisional-chart';
import { PALETTES } from '@/lib/platform/theme/tokens';

import { html, trustMarkup, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';

export function renderDiagram(
  content: DiagramContent,
  title: string,
  input: ReportInput,
): SafeHtml {
  return trustMarkup(
    renderDiagramSvg(content, {
      title,
      style: input.chartStyle,
      colors: PALETTES.light,
      names: input.locale.names,
    }),
  );
}

function renderLegendEntry(symbol: string, meaning: string): SafeHtml {
  return html`<p><strong>${symbol}</strong> ${meaning}</p>`;
}

function renderLegend(
  { profileChart, locale }: ReportInput,
  hasUncertainHouses: boolean,
): SafeHtml {
  const entries = [
    ...CHART_POINTS.map((point) =>
      renderLegendEntry(locale.names.getBodyAbbreviation(point), locale.names.getBodyName(point)),
    ),
    renderLegendEntry(locale.names.retrogradeMark, locale.t('diagram:legend.retrograde')),
    !isExactWindow(profileChart.chartWindow) &&
      renderLegendEntry(UNCERTAINTY_MARK, locale.t('diagram:legend.uncertain')),
    hasUncertainHouses &&
      renderLegendEntry(
        locale.names.getBodyAbbreviation('ascendant') + UNCERTAINTY_MARK,
        locale.t('diagram:legend.uncertainHouses'),
      ),
    html`<p>${locale.t('diagram:legend.signNumbers')}</p>`,
  ];
  return html`<div class="legend muted">${entries}</div>`;
}

export function renderDiagrams(input: ReportInput): SafeHtml {
  const { profileChart, locale } = input;
  const { chartWindow } = profileChart;
  const natal = buildNatalDiagram(chartWindow);
  if (!natal)
    return html`<section class="note">${locale.t('chart:details.needsBirthTime')}</section>`;

  const division = resolveDivision(chartWindow, NAVAMSA);
  const navamsa = buildDivisionDiagram(chartWindow, division);
  const warning = describeNearbyDivisionChange(profileChart, division.ascendantInterval, locale);
  const hasUncertainHouses = [natal, navamsa].some((diagram) => diagram?.ascendant.uncertain);
  const natalTitle = locale.t('chart:diagram.title');
  const navamsaTitle = locale.t('report:navamsaTitle');
  const navamsaFigure = navamsa
    ? renderDiagram(navamsa, navamsaTitle, input)
    : html`<p class="note">${locale.t('divisions:hiddenInReport')}</p>`;
  return html`<section>
    <div class="columns diagrams">
      <div>
        <h2>${natalTitle}</h2>
        ${renderDiagram(natal, natalTitle, input)}
      </div>
      <div>
        <h2>${navamsaTitle}</h2>
        ${navamsaFigure} ${warning !== null && html`<p class="legend muted">${warning}</p>`}
      </div>
    </div>
    ${renderLegend(input, hasUncertainHouses)}
  </section>`;
}
