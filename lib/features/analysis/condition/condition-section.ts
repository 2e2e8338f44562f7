import type { Body } from '@/lib/domain/astrology';
import type { ChartSection } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { buildConditionFacts } from './condition-facts';
import { describeCombustionLimit } from './condition-workings';

function describeConditionRule(body: Body, locale: Locale): string {
  const limit = describeCombustionLimit(body, locale);
  if (limit) return locale.t('condition:rules.withLimit', { limit });
  return locale.t(body === 'sun' ? 'condition:rules.plain' : 'condition:rules.node');
}

export function createConditionSection(body: Body): ChartSection {
  return {
    getTitle: ({ t }) => t('condition:title'),
    buildBlocks: ({ chartWindow }, locale) => [
      { kind: 'facts', facts: buildConditionFacts(chartWindow, body, locale) },
      { kind: 'caption', text: describeConditionRule(body, locale) },
    ],
  };
}
