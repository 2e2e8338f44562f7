import type { Planet } from '@/lib/domain/astrology';
import {
  KALA_PARTS,
  type ResolvedShadbala,
  SHADBALA_PARTS,
  STHANA_PARTS,
  type StrengthId,
} from '@/lib/domain/astrology/classical/shadbala';
import type { Figure, Working } from '@/lib/features/chart/sections/chart-section';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact } from '../working-facts';
import { formatDecimalRange } from './format-decimal';
import { listStrengthEvidence } from './strength-evidence';

/** The strengths that are sums, and their terms. */
export const SUBPARTS: Partial<Record<StrengthId, readonly StrengthId[]>> = {
  total: SHADBALA_PARTS,
  sthana: STHANA_PARTS,
  kala: KALA_PARTS,
};

/** In virupas. A sum opens into its parts, and any other strength into the facts behind it. */
export function buildStrengthFigure(
  shadbala: ResolvedShadbala,
  planet: Planet,
  id: StrengthId,
  locale: Locale,
): Figure {
  const { t, names } = locale;
  const text = formatDecimalRange(shadbala.getStrengthRange(planet, id), 1, locale);

  function getWorking(): Working {
    const parts = SUBPARTS[id]?.map((part) => ({
      label: t(`study:shadbala.parts.${part}.label`),
      figure: buildStrengthFigure(shadbala, planet, part, locale),
    }));
    return {
      facts: parts
        ? [...parts, createFact(t('study:shadbala.sum'), text)]
        : listStrengthEvidence(shadbala, planet, id, locale),
      rule: t(`study:shadbala.parts.${id}.rule`),
    };
  }

  const label = t(`study:shadbala.parts.${id}.label`);
  return {
    subject: t('condition:subject', { name: names.getBodyName(planet), label }),
    text,
    getWorking,
  };
}
