// This module imports the calendar, so the Chart screen reaches it only through `import()`.
import {
  type ChartWindow,
  getGana,
  getNadi,
  getYoni,
  mapUncertain,
  resolvePlacement,
} from '@/lib/domain/astrology';
import { MANGAL_ORIGINS } from '@/lib/domain/astrology/classical/mangal';
import { getNamingSyllable, isGandaMula } from '@/lib/domain/astrology/classical/naming-syllables';
import type { MonthReckoning } from '@/lib/domain/calendar/customs';
import type { ChartSection, Fact, Figure } from '@/lib/features/chart/sections/chart-section';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { describeMangal } from '@/lib/features/matching/mangal-text';
import type { Locale } from '@/lib/platform/i18n/locale';

import { describeBirthMonth } from './birth-month';
import { describeBirthPanchanga } from './birth-panchanga';

const NAKSHATRA_GROUPS = [
  ['gana', getGana],
  ['nadi', getNadi],
  ['yoni', getYoni],
] as const;

function createFact(
  term: TermId,
  label: string,
  text: Figure['text'],
  font?: Figure['font'],
): Fact {
  return { label, term, figure: { subject: label, text, font } };
}

function buildSyllableFact(chartWindow: ChartWindow, { t }: Locale): Fact {
  const { nakshatraPada } = resolvePlacement(chartWindow, 'moon');
  const text = mapUncertain(nakshatraPada, (pada) =>
    t('summary:syllable', getNamingSyllable(pada)),
  );
  return createFact('naming-syllable', t('summary:labels.naming-syllable'), text, 'devanagari');
}

function listTraitFacts(chartWindow: ChartWindow, locale: Locale): Fact[] {
  const { t } = locale;
  const { nakshatra } = resolvePlacement(chartWindow, 'moon');
  const groupFacts = NAKSHATRA_GROUPS.map(([id, getGroup]) => {
    const text = mapUncertain(nakshatra, (index) => t(`matching:values.${getGroup(index)}`));
    return createFact(id, t(`matching:kootas.${id}.name`), text);
  });
  const mangalFacts = MANGAL_ORIGINS.map((origin) =>
    createFact(
      'mangal',
      t(`summary:labels.${origin}`),
      describeMangal(chartWindow, origin, locale),
    ),
  );
  const gandaMula = mapUncertain(nakshatra, (index) =>
    t(`summary:gandaMula.${isGandaMula(index) ? 'present' : 'absent'}`),
  );
  return [
    ...groupFacts,
    ...mangalFacts,
    createFact('ganda-mula', t('summary:labels.ganda-mula'), gandaMula),
  ];
}

export function createBirthSummarySection(reckoning: MonthReckoning): ChartSection {
  return {
    getTitle: ({ t }) => t('summary:title'),
    buildBlocks(profileChart, locale) {
      const { chartWindow } = profileChart;
      const panchanga = describeBirthPanchanga(profileChart, locale);
      const month = describeBirthMonth(chartWindow, reckoning, locale);
      const facts = [
        buildSyllableFact(chartWindow, locale),
        createFact('lunar-month', locale.t('summary:labels.lunar-month'), month),
        ...panchanga.facts,
        ...listTraitFacts(chartWindow, locale),
      ];
      return [
        { kind: 'facts', facts },
        { kind: 'caption', text: panchanga.note },
      ];
    },
  };
}
