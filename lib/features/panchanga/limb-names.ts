import type { Limb } from '@/lib/domain/astrology';
import type { TermId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

import { getAlmanacNames } from './almanac-names';

export const LIMB_TERMS: Record<Limb | 'vara', TermId> = {
  vara: 'vara',
  tithi: 'tithi',
  nakshatra: 'nakshatra',
  yoga: 'nitya-yoga',
  karana: 'karana',
};

const TITHIS_PER_PAKSHA = 15;
const FIRST_CLOSING_KARANA = 57;

function describeTithi(index: number, locale: Locale): string {
  const { t } = locale;
  const paksha = index < TITHIS_PER_PAKSHA ? 'waxing' : 'waning';
  const indexInPaksha = index % TITHIS_PER_PAKSHA;
  if (indexInPaksha === TITHIS_PER_PAKSHA - 1) return t(`panchanga:pakshas.${paksha}.last`);
  const name = getAlmanacNames(locale).tithis[indexInPaksha];
  return t(`panchanga:pakshas.${paksha}.tithi`, { name });
}

/** A lunar month opens with one fixed karana, repeats seven eight times, and closes with three. */
function describeKarana(index: number, locale: Locale): string {
  const { opening, repeating, closing } = getAlmanacNames(locale).karanas;
  if (index === 0) return opening;
  if (index >= FIRST_CLOSING_KARANA) return closing[index - FIRST_CLOSING_KARANA];
  return repeating[(index - 1) % repeating.length];
}

/** `index` counts from 0, as in `getPanchangaLimbs`; vara 0 is Sunday. */
export function getLimbName(limb: Limb | 'vara', index: number, locale: Locale): string {
  switch (limb) {
    case 'vara':
      return getAlmanacNames(locale).varas[index];
    case 'tithi':
      return describeTithi(index, locale);
    case 'nakshatra':
      return locale.names.getNakshatraName(index);
    case 'yoga':
      return getAlmanacNames(locale).yogas[index];
    case 'karana':
      return describeKarana(index, locale);
  }
}
