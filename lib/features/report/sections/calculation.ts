import { buildCalculationFacts } from '@/lib/features/chart/calculation-facts';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderFactList } from './fact-list';

/** The disclaimer shares this section so that it is never alone on the last page. */
export function renderCalculation({ profileChart, locale }: ReportInput): SafeHtml {
  return html`<section>
    <h2>${locale.t('chart:calculation.title')}</h2>
    <p class="muted">${locale.t('chart:calculation.description')}</p>
    ${renderFactList(buildCalculationFacts(profileChart, locale))}
    <footer class="muted">${locale.t('disclaimer')}</footer>
  </section>`;
}
