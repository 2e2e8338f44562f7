import type { Limb } from '@/lib/domain/astrology';
import type { TermId } from '@/lib/features/glossary/term-ids';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { i18n } from '@/lib/platform/i18n/i18n';

/** The limbs that follow the Sun and Moon. The fifth, the vara, follows the sunrise. */

export const LIMB_TERMS: Record<Limb | 'vara', TermId> = {
  vara: 'vara',
  tithi: 'tithi',
  nakshatra: 'nakshatra',
  yoga: 'nitya-yoga',
  karana: 'karana',
};

const TITHIS_PER_PAKSHA = 15;
const FIRST_CLOSING_KARANA = 57;

function describeTithi(index: number): string {
  const paksha = index < TITHIS_PER_PAKSHA ? 'waxing' : 'waning';
  const indexInPaksha = index % TITHIS_PER_PAKSHA;
  if (indexInPaksha === TITHIS_PER_PAKSHA - 1) return i18n.t(`panchanga:pakshas.${paksha}.last`);
  const name = i18n.t('panchanga:names.tithis', { returnObjects: true })[indexInPaksha];
  return i18n.t(`panchanga:pakshas.${paksha}.tithi`, { name });
}

/** A lunar month opens with one fixed karana, repeats seven eight times, and closes with three. */
function describeKarana(index: number): string {
  const { opening, repeating, closing } = i18n.t('panchanga:names.karanas', {
    returnObjects: true,
  });
  if (index === 0) return opening;
  if (index >= FIRST_CLOSING_KARANA) return closing[index - FIRST_CLOSING_KARANA];
  return repeating[(index - 1) % repeating.length];
}

/** `index` counts from 0, as in `getPanchangaLimbs`; vara 0 is Sunday. */
export function getLimbName(limb: Limb | 'vara', index: number, names: AstrologyNames): string {
  switch (limb) {
    case 'vara':
      return i18n.t('panchanga:names.varas', { returnObjects: true })[index];
    case 'tithi':
      return describeTithi(index);
    case 'nakshatra':
      return names.getNakshatraName(index);
    case 'yoga':
      return i18n.t('panchanga:names.yogas', { returnObjects: true })[index];
    case 'karana':
      return describeKarana(index);
  }
}
