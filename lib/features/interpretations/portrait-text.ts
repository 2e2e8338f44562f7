import {
  getPlacement,
  isExactWindow,
  resolvePointSign,
  resolveValue,
  SIGN_IDS,
  type Body,
  type ChartWindow,
} from '@/lib/domain/astrology';
import {
  BIRTH_SAMPLE,
  listCrowdedSigns,
  type PortraitFeature,
  type Trait,
} from '@/lib/domain/readings/portrait';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { formatUncertain } from '@/lib/platform/i18n/format-uncertain';
import type { Locale } from '@/lib/platform/i18n/locale';

import { getPassage, type Passages } from './passages';
import { formatSubjectTitle } from './subject-labels';

interface PortraitContext {
  chartWindow: ChartWindow;
  passages: Passages;
  locale: Locale;
}

interface PortraitLine {
  headline: string;
  text: string;
}

/** Past this ratio the sample has under 100 matches, too few for an estimate. */
const MAX_STATED_RATIO = 1000;

const TRAIT_TERMS: Record<Trait, TermId> = {
  newMoon: 'tithi',
  fullMoon: 'tithi',
  exalted: 'exalted',
  debilitated: 'debilitated',
  host: 'sign-ruler',
  directional: 'directional-strength',
  rising: 'ascendant',
  own: 'own-sign',
  withMoon: 'moon-sign',
  chartRuler: 'house-ruler',
  retrograde: 'retrograde',
};

/** For example "about 1 in 340 births", to two significant digits at most. */
export function formatRarity(matchCount: number, { t }: Locale): string {
  const ratio = Math.round(BIRTH_SAMPLE.total / matchCount);
  return ratio > MAX_STATED_RATIO
    ? t('interpretations:portrait.extremeRarity', { ratio: MAX_STATED_RATIO })
    : t('interpretations:portrait.rarity', { ratio: Number(ratio.toPrecision(2)) });
}

function getPortraitLine(body: Body, trait: Trait, passages: Passages): PortraitLine {
  const linesByBody: Record<string, PortraitLine> = passages.portraitLines[trait];
  return linesByBody[body];
}

/** The line of the feature's first trait or, without traits, that of its sign. */
export function describeFeature(
  { body, traits, matchCount }: PortraitFeature,
  { chartWindow, passages, locale }: PortraitContext,
): PortraitLine & { caption: string } {
  const { t, names, formatList } = locale;
  if (traits.length === 0) {
    const { sign } = getPlacement(chartWindow.chart, body);
    const subject = { kind: 'sign', point: body, sign } as const;
    const linesByBody: Record<string, Record<string, string>> = passages.portraitSigns;
    return {
      headline: getPassage(subject, passages).headline,
      text: linesByBody[body][SIGN_IDS[sign]],
      caption: formatSubjectTitle(subject, locale),
    };
  }
  const caption = t('interpretations:portrait.caption', {
    body: names.getBodyName(body),
    traits: formatList(traits.map((trait) => t(`interpretations:portrait.traits.${trait}.label`))),
    rarity: formatRarity(matchCount, locale),
  });
  return { ...getPortraitLine(body, traits[0], passages), caption };
}

function describeTraitReason(
  body: Body,
  trait: Trait,
  { chartWindow, locale }: PortraitContext,
): string {
  const sign =
    trait === 'host'
      ? resolveValue(chartWindow, (chart) => listCrowdedSigns(chart, body)[0])
      : resolvePointSign(chartWindow, trait === 'chartRuler' ? 'ascendant' : body);
  return locale.t(`interpretations:portrait.traits.${trait}.reason`, {
    sign: formatUncertain(sign, locale.names.getSignName, locale),
    house: locale.names.getHouseName(getPlacement(chartWindow.chart, body).house),
  });
}

export function describeTraits(
  { body, traits }: PortraitFeature,
  context: PortraitContext,
): (PortraitLine & { reason: string })[] {
  return traits.map((trait) => ({
    ...getPortraitLine(body, trait, context.passages),
    reason: describeTraitReason(body, trait, context),
  }));
}

export function describePortraitRule(chartWindow: ChartWindow, { t }: Locale): string {
  return t(`interpretations:portrait.${isExactWindow(chartWindow) ? 'rule' : 'uncertainRule'}`);
}

/** Why the feature is in the portrait. */
export function describeSelection({ traits, matchCount }: PortraitFeature, { t }: Locale): string {
  return traits.length === 0
    ? t('interpretations:portrait.unmarked')
    : t('interpretations:portrait.sample', { ...BIRTH_SAMPLE, matches: matchCount });
}

export function listTraitTerms({ traits }: PortraitFeature): TermId[] {
  return traits.map((trait) => TRAIT_TERMS[trait]);
}
