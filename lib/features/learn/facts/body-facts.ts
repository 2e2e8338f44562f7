import {
  EXALTATION_POINTS,
  getAspectDistances,
  getDebilitationSign,
  getRuledSigns,
  MOOLATRIKONA_RANGES,
  NATURAL_RELATIONSHIPS,
} from '@/lib/domain/astrology/classical';
import { isLunarNode, type Body, type Planet } from '@/lib/domain/astrology/zodiac';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { formatList } from '@/lib/platform/i18n/format-list';
import { i18n } from '@/lib/platform/i18n/i18n';

import { formatDashaYears, formatRuledNakshatras } from './dasha-facts';
import { createFact, createTermFact, formatListOrNone, type ArticleFact } from './fact';

function buildDignityFacts(planet: Planet, names: AstrologyNames): ArticleFact[] {
  const exaltation = EXALTATION_POINTS[planet];
  const moolatrikona = MOOLATRIKONA_RANGES[planet];
  const { friends, enemies } = NATURAL_RELATIONSHIPS[planet];
  const exaltationText = i18n.t('learn:facts.exaltation', {
    ...exaltation,
    sign: names.getSignName(exaltation.sign),
  });
  const moolatrikonaText = i18n.t('learn:facts.degreeRange', {
    ...moolatrikona,
    sign: names.getSignName(moolatrikona.sign),
  });
  return [
    createFact('rules', formatList(getRuledSigns(planet).map(names.getSignName)), 'own-sign'),
    createTermFact('exalted', exaltationText, names),
    createTermFact('debilitated', names.getSignName(getDebilitationSign(planet)), names),
    createTermFact('moolatrikona', moolatrikonaText, names),
    createFact('friends', formatListOrNone(friends.map(names.getBodyName)), 'friendship'),
    createFact('enemies', formatListOrNone(enemies.map(names.getBodyName)), 'friendship'),
  ];
}

export function buildBodyFacts(body: Body, names: AstrologyNames): ArticleFact[] {
  const positions = formatList(getAspectDistances(body).map(names.getOrdinal));
  return [
    ...(isLunarNode(body) ? [] : buildDignityFacts(body, names)),
    createFact('aspects', i18n.t('learn:facts.aspects', { positions }), 'aspect'),
    createFact('nakshatras', formatRuledNakshatras(body, names), 'nakshatra-lord'),
    createTermFact('mahadasha', formatDashaYears(body), names),
  ];
}
