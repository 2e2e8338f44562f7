import { CHART_POINTS, isExactWindow } from '@/lib/domain/astrology';
import {
  buildNatalDiagram,
  LABEL_MARKS,
  renderDiagramSvg,
  type DiagramContent,
} from '@/lib/domain/diagram';
import { getNavamsaDiagram } from '@/lib/features/analysis/divisions/divisional-chart';
import { i18n } from '@/lib/platform/i18n/i18n';
import { PALETTES } from '@/lib/platform/theme/tokens';

import { html, trustMarkup, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';

function renderDiagram(content: DiagramContent, title: string, input: ReportInput): SafeHtml {
  return trustMarkup(
    renderDiagramSvg(content, {
      title,
      style: input.chartStyle,
      colors: PALETTES.light,
      getAbbreviation: input.names.getBodyAbbreviation,
    }),
  );
}

function renderLegendEntry(symbol: string, meaning: string): SafeHtml {
  return html`<p><strong>${symbol}</strong> ${meaning}</p>`;
}

function renderLegend({ profileChart, names }: ReportInput): SafeHtml {
  const t = i18n.getFixedT(null, 'diagram');
  const entries = [
    ...CHART_POINTS.map((point) =>
      renderLegendEntry(names.getBodyAbbreviation(point), names.getBodyName(point)),
    ),
    renderLegendEntry(LABEL_MARKS.retrograde, t('legend.retrograde')),
    !isExactWindow(profileChart.chartWindow) &&
      renderLegendEntry(LABEL_MARKS.uncertain, t('legend.uncertain')),
    html`<p>${t('legend.signNumbers')}</p>`,
  ];
  return html`<div class="legend muted">${entries}</div>`;
}

export function renderDiagrams(input: ReportInput): SafeHtml {
  const natal = buildNatalDiagram(input.profileChart.chartWindow);
  if (!natal)
    return html`<section class="note">${i18n.t('chart:details.needsBirthTime')}</section>`;

  const navamsa = getNavamsaDiagram(input.profileChart);
  const natalTitle = i18n.t('chart:diagram.title');
  const navamsaTitle = i18n.t('report:navamsaTitle');
  const navamsaFigure = navamsa
    ? renderDiagram(navamsa, navamsaTitle, input)
    : html`<p class="note">${i18n.t('divisions:hiddenInReport')}</p>`;
  return html`<section>
    <div class="columns diagrams">
      <div>
        <h2>${natalTitle}</h2>
        ${renderDiagram(natal, natalTitle, input)}
      </div>
      <div>
        <h2>${navamsaTitle}</h2>
        ${navamsaFigure}
      </div>
    </div>
    ${renderLegend(input)}
  </section>`;
}
