import {
  getNakshatraRuler,
  NAKSHATRA_IDS,
  VIMSHOTTARI_SEQUENCE,
  type Body,
} from '@/lib/domain/astrology/zodiac';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { formatList } from '@/lib/platform/i18n/format-list';
import { i18n } from '@/lib/platform/i18n/i18n';

import { createFact, createTermFact, type ArticleFact } from './fact';

/** The period `offset` steps after `lord`'s in the cycle; -1 gives the one before. */
function getPeriod(lord: Body, offset = 0): (typeof VIMSHOTTARI_SEQUENCE)[number] {
  const periodCount = VIMSHOTTARI_SEQUENCE.length;
  const index = VIMSHOTTARI_SEQUENCE.findIndex((period) => period.lord === lord);
  return VIMSHOTTARI_SEQUENCE[(index + offset + periodCount) % periodCount];
}

export function formatDashaYears(lord: Body): string {
  return i18n.t('learn:facts.years', { years: getPeriod(lord).years });
}

export function formatRuledNakshatras(lord: Body, names: AstrologyNames): string {
  const nakshatras = [...NAKSHATRA_IDS.keys()].filter(
    (nakshatra) => getNakshatraRuler(nakshatra) === lord,
  );
  return formatList(nakshatras.map(names.getNakshatraName));
}

export function buildDashaFacts(lord: Body, names: AstrologyNames): ArticleFact[] {
  return [
    createFact('length', formatDashaYears(lord)),
    createFact('previousDasha', names.getBodyName(getPeriod(lord, -1).lord)),
    createFact('nextDasha', names.getBodyName(getPeriod(lord, 1).lord)),
    createFact('firstDashaFor', formatRuledNakshatras(lord, names), 'nakshatra-lord'),
  ];
}

export function buildDashaCycleFacts(names: AstrologyNames): ArticleFact[] {
  const years = VIMSHOTTARI_SEQUENCE.reduce((total, period) => total + period.years, 0);
  return [
    ...VIMSHOTTARI_SEQUENCE.map(({ lord }) => createTermFact(lord, formatDashaYears(lord), names)),
    createFact('total', i18n.t('learn:facts.years', { years })),
  ];
}
