import type { Fact, Figure } from '@/lib/features/chart/sections/chart-section';
import { getFigureCandidates, getFigureText } from '@/lib/features/chart/sections/figures';
import type { Locale } from '@/lib/platform/i18n/locale';

import { html, type SafeHtml } from '../html';
import { renderFactList } from './fact-list';

export function renderFigure(figure: Figure | null | undefined, { t }: Locale): SafeHtml | string {
  if (!figure) return '';
  const [firstLine, ...otherLines] = getFigureText(figure).split('\n');
  const text = html`${firstLine}${otherLines.map((line) => html`<br />${line}`)}`;
  if (!getFigureCandidates(figure)) return text;
  const mark = html`<span class="badge uncertain">${t('chart:uncertainty.mark')}</span>`;
  return html`<span class="value">${text} ${mark}</span>`;
}

export function renderFacts(facts: Fact[], locale: Locale): SafeHtml {
  return renderFactList(
    facts.map(({ label, figure }) => ({ label, value: renderFigure(figure, locale) })),
  );
}
