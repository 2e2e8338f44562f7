import {
  EXALTATION_POINTS,
  getDebilitationSign,
  getGana,
  getNadi,
  getSignElement,
  getSignModality,
  getYoni,
} from '@/lib/domain/astrology/classical';
import { getNakshatraRuler, PLANETS, SIGN_RULERS } from '@/lib/domain/astrology/zodiac';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import type { Locale } from '@/lib/platform/i18n/locale';

import { getNakshatraSpan, listNakshatrasInSign, type SignDegree } from '../nakshatra-spans';
import { createFact, createTermFact, formatListOrNone, type ArticleFact } from './fact';

export function buildSignFacts(sign: number, locale: Locale): ArticleFact[] {
  const { t, names } = locale;
  const exalted = PLANETS.filter((planet) => EXALTATION_POINTS[planet].sign === sign);
  const debilitated = PLANETS.filter((planet) => getDebilitationSign(planet) === sign);
  const nakshatraNames = listNakshatrasInSign(sign).map(names.getNakshatraName);
  return [
    createFact('ruler', names.getBodyName(SIGN_RULERS[sign]), locale, 'sign-ruler'),
    createFact('element', t(`learn:facts.elements.${getSignElement(sign)}`), locale),
    createFact('modality', t(`learn:facts.modalities.${getSignModality(sign)}`), locale),
    createFact(
      'exaltedHere',
      formatListOrNone(exalted.map(names.getBodyName), locale),
      locale,
      'exalted',
    ),
    createFact(
      'debilitatedHere',
      formatListOrNone(debilitated.map(names.getBodyName), locale),
      locale,
      'debilitated',
    ),
    createFact('nakshatras', locale.formatList(nakshatraNames), locale, 'nakshatra'),
  ];
}

export function buildNakshatraFacts(nakshatra: number, locale: Locale): ArticleFact[] {
  const { t, names } = locale;
  const { start, end } = getNakshatraSpan(nakshatra);
  const formatPoint = ({ sign, degree }: SignDegree): string =>
    t('learn:facts.point', { sign: names.getSignName(sign), angle: formatDegree(degree) });
  return [
    createFact('start', formatPoint(start), locale),
    createFact('end', formatPoint(end), locale),
    createFact('lord', names.getBodyName(getNakshatraRuler(nakshatra)), locale, 'nakshatra-lord'),
    createTermFact('gana', t(`matching:values.${getGana(nakshatra)}`), locale),
    createTermFact('yoni', t(`matching:values.${getYoni(nakshatra)}`), locale),
    createTermFact('nadi', t(`matching:values.${getNadi(nakshatra)}`), locale),
  ];
}
