import { buildCalculationFacts } from '@/lib/features/chart/calculation-facts';
import { i18n } from '@/lib/platform/i18n/i18n';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';
import { renderFactList } from './fact-list';

/** The disclaimer shares this section so that it is never alone on the last page. */
export function renderCalculation({ profileChart }: ReportInput): SafeHtml {
  return html`<section>
    <h2>${i18n.t('chart:calculation.title')}</h2>
    <p class="muted">${i18n.t('chart:calculation.description')}</p>
    ${renderFactList(buildCalculationFacts(profileChart))}
    <footer class="muted">${i18n.t('disclaimer')}</footer>
  </section>`;
}
