import { selectPortraitFeatures } from '@/lib/domain/readings/portrait';
import {
  describeFeature,
  describePortraitRule,
} from '@/lib/features/interpretations/portrait-text';
import { describeSunSigns } from '@/lib/features/interpretations/sun-signs-text';

import { html, type SafeHtml } from '../html';
import type { ReportInput } from '../report-input';

export function renderPortrait({ profileChart, passages, locale }: ReportInput): SafeHtml {
  const { chartWindow } = profileChart;
  const sunSigns = describeSunSigns(chartWindow, locale);
  const cards = selectPortraitFeatures(chartWindow).map((feature) => {
    const { headline, text, caption } = describeFeature(feature, { chartWindow, passages, locale });
    return html`<article class="frame">
      <h3>${headline}</h3>
      <p>${text}</p>
      <p class="muted">${caption}</p>
    </article>`;
  });
  return html`<section>
    <h2>
      ${locale.t('interpretations:portrait.title')}
      <span class="badge">${locale.t('sourceLabels.editorial')}</span>
    </h2>
    <p><strong>${sunSigns.title}</strong> · ${sunSigns.comparison}</p>
    <div class="columns three">${cards}</div>
    <p class="muted">${describePortraitRule(chartWindow, locale)}</p>
  </section>`;
}
