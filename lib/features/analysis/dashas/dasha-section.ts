import type { Strings } from '@/content/languages';
import { type ChartWindow, mapUncertain, resolvePlacement } from '@/lib/domain/astrology';
import type { ChartSection, SectionBlock } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact } from '../working-facts';

type StudyTexts = Strings['study']['entries'];

/** The entries of study.json that have the text of a dasha system. */
export type DashaEntryId = {
  [Id in keyof StudyTexts]: 'firstPeriodRule' extends keyof StudyTexts[Id] ? Id : never;
}[keyof StudyTexts];

function buildHiddenDashaBlock(chartWindow: ChartWindow, { t, names }: Locale): SectionBlock {
  if (!chartWindow.hasBirthTime) {
    return { kind: 'missingBirthTime', text: t('chart:dasha.needsBirthTime') };
  }
  const { nakshatra } = resolvePlacement(chartWindow, 'moon');
  return {
    kind: 'notice',
    text: t('dashas:uncertainNakshatra'),
    facts: [
      createFact(t('chart:elements.nakshatra'), mapUncertain(nakshatra, names.getNakshatraName)),
    ],
  };
}

/** `buildBlocks` is called only for a chart that has dashas. The system's rule follows its blocks. */
export function createDashaSection(
  id: DashaEntryId,
  buildBlocks: (chartWindow: ChartWindow, locale: Locale) => SectionBlock[],
): ChartSection {
  return {
    getTitle: ({ t }) => t(`study:entries.${id}.title`),
    getDescription: ({ t }) => t(`study:entries.${id}.introduction`),
    needsDashas: true,
    buildBlocks: ({ chartWindow, dashas }, locale) =>
      dashas
        ? [
            ...buildBlocks(chartWindow, locale),
            { kind: 'rule', text: locale.t(`study:entries.${id}.rule`) },
          ]
        : [buildHiddenDashaBlock(chartWindow, locale)],
  };
}
