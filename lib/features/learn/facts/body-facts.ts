import {
  EXALTATION_POINTS,
  getAspectDistances,
  getDebilitationSign,
  getRuledSigns,
  MOOLATRIKONA_RANGES,
  NATURAL_RELATIONSHIPS,
} from '@/lib/domain/astrology/classical';
import { isLunarNode, type Body, type Planet } from '@/lib/domain/astrology/zodiac';
import type { Locale } from '@/lib/platform/i18n/locale';

import { formatDashaYears, formatRuledNakshatras } from './dasha-facts';
import { createFact, createTermFact, formatListOrNone, type ArticleFact } from './fact';

function buildDignityFacts(planet: Planet, locale: Locale): ArticleFact[] {
  const { t, names } = locale;
  const exaltation = EXALTATION_POINTS[planet];
  const moolatrikona = MOOLATRIKONA_RANGES[planet];
  const { friends, enemies } = NATURAL_RELATIONSHIPS[planet];
  const exaltationText = t('learn:facts.exaltation', {
    ...exaltation,
    sign: names.getSignName(exaltation.sign),
  });
  const moolatrikonaText = t('learn:facts.degreeRange', {
    ...moolatrikona,
    sign: names.getSignName(moolatrikona.sign),
  });
  return [
    createFact(
      'rules',
      locale.formatList(getRuledSigns(planet).map(names.getSignName)),
      locale,
      'own-sign',
    ),
    createTermFact('exalted', exaltationText, locale),
    createTermFact('debilitated', names.getSignName(getDebilitationSign(planet)), locale),
    createTermFact('moolatrikona', moolatrikonaText, locale),
    createFact(
      'friends',
      formatListOrNone(friends.map(names.getBodyName), locale),
      locale,
      'friendship',
    ),
    createFact(
      'enemies',
      formatListOrNone(enemies.map(names.getBodyName), locale),
      locale,
      'friendship',
    ),
  ];
}

export function buildBodyFacts(body: Body, locale: Locale): ArticleFact[] {
  const positions = locale.formatList(getAspectDistances(body).map(locale.names.getOrdinal));
  return [
    ...(isLunarNode(body) ? [] : buildDignityFacts(body, locale)),
    createFact('aspects', locale.t('learn:facts.aspects', { positions }), locale, 'aspect'),
    createFact('nakshatras', formatRuledNakshatras(body, locale), locale, 'nakshatra-lord'),
    createTermFact('mahadasha', formatDashaYears(body, locale), locale),
  ];
}
