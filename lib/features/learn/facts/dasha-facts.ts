import {
  getNakshatraRuler,
  NAKSHATRA_IDS,
  VIMSHOTTARI_SEQUENCE,
  type Body,
} from '@/lib/domain/astrology/zodiac';
import type { Locale } from '@/lib/platform/i18n/locale';

import { createFact, createTermFact, type ArticleFact } from './fact';

/** The period `offset` steps after `lord`'s in the cycle; -1 gives the one before. */
function getPeriod(lord: Body, offset = 0): (typeof VIMSHOTTARI_SEQUENCE)[number] {
  const periodCount = VIMSHOTTARI_SEQUENCE.length;
  const index = VIMSHOTTARI_SEQUENCE.findIndex((period) => period.lord === lord);
  return VIMSHOTTARI_SEQUENCE[(index + offset + periodCount) % periodCount];
}

export function formatDashaYears(lord: Body, { t }: Locale): string {
  return t('learn:facts.years', { years: getPeriod(lord).years });
}

export function formatRuledNakshatras(lord: Body, { names, formatList }: Locale): string {
  const nakshatras = [...NAKSHATRA_IDS.keys()].filter(
    (nakshatra) => getNakshatraRuler(nakshatra) === lord,
  );
  return formatList(nakshatras.map(names.getNakshatraName));
}

export function buildDashaFacts(lord: Body, locale: Locale): ArticleFact[] {
  return [
    createFact('length', formatDashaYears(lord, locale), locale),
    createFact('previousDasha', locale.names.getBodyName(getPeriod(lord, -1).lord), locale),
    createFact('nextDasha', locale.names.getBodyName(getPeriod(lord, 1).lord), locale),
    createFact('firstDashaFor', formatRuledNakshatras(lord, locale), locale, 'nakshatra-lord'),
  ];
}

export function buildDashaCycleFacts(locale: Locale): ArticleFact[] {
  const years = VIMSHOTTARI_SEQUENCE.reduce((total, period) => total + period.years, 0);
  return [
    ...VIMSHOTTARI_SEQUENCE.map(({ lord }) =>
      createTermFact(lord, formatDashaYears(lord, locale), locale),
    ),
    createFact('total', locale.t('learn:facts.years', { years }), locale),
  ];
}
