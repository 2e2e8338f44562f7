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
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { formatList } from '@/lib/platform/i18n/format-list';
import { i18n } from '@/lib/platform/i18n/i18n';

import { getNakshatraSpan, listNakshatrasInSign, type SignDegree } from '../nakshatra-spans';
import { createFact, createTermFact, formatListOrNone, type ArticleFact } from './fact';

export function buildSignFacts(sign: number, names: AstrologyNames): ArticleFact[] {
  const exalted = PLANETS.filter((planet) => EXALTATION_POINTS[planet].sign === sign);
  const debilitated = PLANETS.filter((planet) => getDebilitationSign(planet) === sign);
  const nakshatraNames = listNakshatrasInSign(sign).map(names.getNakshatraName);
  return [
    createFact('ruler', names.getBodyName(SIGN_RULERS[sign]), 'sign-ruler'),
    createFact('element', i18n.t(`learn:facts.elements.${getSignElement(sign)}`)),
    createFact('modality', i18n.t(`learn:facts.modalities.${getSignModality(sign)}`)),
    createFact('exaltedHere', formatListOrNone(exalted.map(names.getBodyName)), 'exalted'),
    createFact(
      'debilitatedHere',
      formatListOrNone(debilitated.map(names.getBodyName)),
      'debilitated',
    ),
    createFact('nakshatras', formatList(nakshatraNames), 'nakshatra'),
  ];
}

export function buildNakshatraFacts(nakshatra: number, names: AstrologyNames): ArticleFact[] {
  const { start, end } = getNakshatraSpan(nakshatra);
  const formatPoint = ({ sign, degree }: SignDegree): string =>
    i18n.t('learn:facts.point', { sign: names.getSignName(sign), angle: formatDegree(degree) });
  return [
    createFact('start', formatPoint(start)),
    createFact('end', formatPoint(end)),
    createFact('lord', names.getBodyName(getNakshatraRuler(nakshatra)), 'nakshatra-lord'),
    createTermFact('gana', i18n.t(`matching:values.${getGana(nakshatra)}`), names),
    createTermFact('yoni', i18n.t(`matching:values.${getYoni(nakshatra)}`), names),
    createTermFact('nadi', i18n.t(`matching:values.${getNadi(nakshatra)}`), names),
  ];
}
