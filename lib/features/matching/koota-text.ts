import {
  getGana,
  getHouse,
  getNadi,
  getRelationship,
  getYoni,
  SIGN_RULERS,
  type Planet,
} from '@/lib/domain/astrology';
import {
  countTara,
  getVarna,
  type KootaId,
  type MoonPair,
  type MoonTraits,
} from '@/lib/domain/astrology/classical/kootas';
import type { Locale } from '@/lib/platform/i18n/locale';

/** What a koota reads from one Moon, for example "Horse" for Yoni. */
export function describeKootaInput(
  id: KootaId,
  { sign, nakshatra, vashya }: MoonTraits,
  { t, names }: Locale,
): string {
  switch (id) {
    case 'varna':
      return t(`matching:values.${getVarna(sign)}`);
    case 'vashya':
      return t(`matching:values.${vashya}`);
    case 'tara':
      return names.getNakshatraName(nakshatra);
    case 'yoni':
      return t(`matching:values.${getYoni(nakshatra)}`);
    case 'graha-maitri':
      return names.getBodyName(SIGN_RULERS[sign]);
    case 'gana':
      return t(`matching:values.${getGana(nakshatra)}`);
    case 'bhakoot':
      return names.getSignName(sign);
    case 'nadi':
      return t(`matching:values.${getNadi(nakshatra)}`);
  }
}

function describeTara({ bride, groom }: MoonPair, { t, names }: Locale): string {
  function describeDirection(from: MoonTraits, to: MoonTraits): string {
    const { count, tara, points } = countTara(from, to);
    return t('matching:working.tara', {
      from: names.getNakshatraName(from.nakshatra),
      to: names.getNakshatraName(to.nakshatra),
      distance: count,
      tara: names.getOrdinal(tara),
      points,
    });
  }
  return `${describeDirection(bride, groom)} ${describeDirection(groom, bride)}`;
}

function describeMaitri({ bride, groom }: MoonPair, { t, names }: Locale): string {
  const [first, second] = [SIGN_RULERS[bride.sign], SIGN_RULERS[groom.sign]];
  if (first === second) return t('matching:working.sameRuler', { name: names.getBodyName(first) });
  const describeDirection = (planet: Planet, other: Planet): string =>
    t(`matching:working.${getRelationship(planet, other)}`, {
      name: names.getBodyName(planet),
      other: names.getBodyName(other),
    });
  return `${describeDirection(first, second)} ${describeDirection(second, first)}`;
}

function describeBhakoot({ bride, groom }: MoonPair, { t, names }: Locale): string {
  if (bride.sign === groom.sign)
    return t('matching:working.sameSign', { sign: names.getSignName(bride.sign) });
  return t('matching:working.bhakoot', {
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
export function listKootaWorkings(id: KootaId, pairs: MoonPair[], locale: Locale): string[] {
  const describeWorking = WORKING_FORMATTERS[id];
  return describeWorking ? [...new Set(pairs.map((pair) => describeWorking(pair, locale)))] : [];
}
