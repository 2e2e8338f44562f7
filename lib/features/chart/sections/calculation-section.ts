import type { TermId } from '@/lib/features/glossary/term-ids';

import { buildCalculationFacts, type CalculationFact } from '../calculation-facts';
import type { ChartSection } from './chart-section';

const FACT_TERMS: Partial<Record<CalculationFact['id'], TermId>> = {
  offset: 'utc-offset',
  zodiac: 'sidereal',
  ayanamsa: 'ayanamsa',
  houses: 'whole-sign-houses',
  node: 'lunar-nodes',
  dashaYear: 'dasha-year',
};

export const CALCULATION_SECTION: ChartSection = {
  getTitle: ({ t }) => t('chart:calculation.title'),
  getDescription: ({ t }) => t('chart:calculation.description'),
  buildBlocks(profileChart, locale) {
    const facts = buildCalculationFacts(profileChart, locale).map(({ id, label, value }) => ({
      label,
      term: FACT_TERMS[id],
      figure: { subject: label, text: value },
    }));
    return [{ kind: 'facts', facts }];
  },
};
