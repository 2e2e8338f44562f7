import {
  countTara,
  getGana,
  getHouse,
  getNadi,
  getRelationship,
  getVarna,
  getYoni,
  SIGN_RULERS,
  type KootaId,
  type MoonPair,
  type MoonTraits,
  type Planet,
  type PointRange,
} from '@/lib/domain/astrology';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { i18n } from '@/lib/platform/i18n/i18n';

const t = i18n.getFixedT(null, 'matching');

/** For example "28" or "21.5–28". */
export function formatPointRange({ min, max }: PointRange): string {
  return min === max ? String(min) : t('range', { min, max });
}

/** What a koota reads from one Moon, for example "Horse" for Yoni. */
export function describeKootaInput(
  id: KootaId,
  { sign, nakshatra, vashya }: MoonTraits,
  names: AstrologyNames,
): string {
  switch (id) {
    case 'varna':
      return t(`values.${getVarna(sign)}`);
    case 'vashya':
      return t(`values.${vashya}`);
    case 'tara':
      return names.getNakshatraName(nakshatra);
    case 'yoni':
      return t(`values.${getYoni(nakshatra)}`);
    case 'graha-maitri':
      return names.getBodyName(SIGN_RULERS[sign]);
    case 'gana':
      return t(`values.${getGana(nakshatra)}`);
    case 'bhakoot':
      return names.getSignName(sign);
    case 'nadi':
      return t(`values.${getNadi(nakshatra)}`);
  }
}

function describeTara({ bride, groom }: MoonPair, names: AstrologyNames): string {
  function describeDirection(from: MoonTraits, to: MoonTraits): string {
    const { count, tara, points } = countTara(from, to);
    return t('working.tara', {
      from: names.getNakshatraName(from.nakshatra),
      to: names.getNakshatraName(to.nakshatra),
      distance: count,
      tara: names.getOrdinal(tara),
      points,
    });
  }
  return `${describeDirection(bride, groom)} ${describeDirection(groom, bride)}`;
}

function describeMaitri({ bride, groom }: MoonPair, { getBodyName }: AstrologyNames): string {
  const [first, second] = [SIGN_RULERS[bride.sign], SIGN_RULERS[groom.sign]];
  if (first === second) return t('working.sameRuler', { name: getBodyName(first) });
  const describeDirection = (planet: Planet, other: Planet): string =>
    t(`working.${getRelationship(planet, other)}`, {
      name: getBodyName(planet),
      other: getBodyName(other),
    });
  return `${describeDirection(first, second)} ${describeDirection(second, first)}`;
}

function describeBhakoot({ bride, groom }: MoonPair, names: AstrologyNames): string {
  if (bride.sign === groom.sign)
    return t('working.sameSign', { sign: names.getSignName(bride.sign) });
  return t('working.bhakoot', {
    first: names.getSignName(bride.sign),
    second: names.getSignName(groom.sign),
    forward: names.getOrdinal(getHouse(bride.sign, groom.sign)),
    backward: names.getOrdinal(getHouse(groom.sign, bride.sign)),
  });
}

const WORKING_FORMATTERS: Partial<Record<KootaId, typeof describeTara>> = {
  tara: describeTara,
  'graha-maitri': describeMaitri,
  bhakoot: describeBhakoot,
};

/** The distinct steps from inputs to points over `pairs`. Empty for a koota that is one table lookup. */
export function listKootaWorkings(id: KootaId, pairs: MoonPair[], names: AstrologyNames): string[] {
  const describeWorking = WORKING_FORMATTERS[id];
  return describeWorking ? [...new Set(pairs.map((pair) => describeWorking(pair, names)))] : [];
}
