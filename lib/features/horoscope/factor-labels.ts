import { NAKSHATRA_IDS, SIGN_IDS } from '@/lib/domain/astrology/zodiac';
import type { ReadingFactor } from '@/lib/domain/readings';
import type { BodyInHouse } from '@/lib/domain/readings/editorial-reading';
import { getHouseId, type TermId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

const CONCEPT_TERMS: Record<ReadingFactor['kind'], TermId[]> = {
  placement: ['transit'],
  nakshatra: ['nakshatra'],
  phase: ['moon-phase'],
  ingress: ['ingress'],
  departure: ['transit'],
  reentry: ['ingress', 'retrograde'],
  retrograde: ['station', 'retrograde'],
  direct: ['station', 'retrograde'],
};

/** Placeholder values for a body's position. `origin` names the sign that is the 1st house. */
export function getPositionNames(
  { body, sign, house }: BodyInHouse,
  readingSign: number,
  { names }: Locale,
): Record<'body' | 'sign' | 'position' | 'origin', string> {
  return {
    body: names.getBodyName(body),
    sign: names.getSignName(sign),
    position: names.getOrdinal(house),
    origin: names.getSignName(readingSign),
  };
}

/** The `short` form fits a chip. */
export function describeFactor(
  factor: ReadingFactor,
  readingSign: number,
  form: 'short' | 'long',
  locale: Locale,
): string {
  const { t, names, formatDeviceTime } = locale;
  if (factor.kind === 'phase') return t(`horoscope:factors.${form}.phases.${factor.phase}`);
  if (factor.kind === 'nakshatra') {
    return t(`horoscope:factors.${form}.nakshatra`, {
      body: names.getBodyName(factor.body),
      nakshatra: names.getNakshatraName(factor.nakshatra),
    });
  }
  const position = getPositionNames(factor, readingSign, locale);
  if (factor.kind === 'placement') return t(`horoscope:factors.${form}.placement`, position);
  const date = formatDeviceTime(factor.instant, 'dayMonth');
  return t(`horoscope:factors.${form}.${factor.kind}`, { ...position, date });
}

function listSubjectTerms(factor: ReadingFactor): TermId[] {
  if (factor.kind === 'phase') return [];
  if (factor.kind === 'nakshatra') return [NAKSHATRA_IDS[factor.nakshatra]];
  return [factor.body, SIGN_IDS[factor.sign], getHouseId(factor.house)];
}

export function listFactorTerms(factor: ReadingFactor): TermId[] {
  return [...listSubjectTerms(factor), ...CONCEPT_TERMS[factor.kind]];
}
