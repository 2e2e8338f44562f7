import { getHouse } from '@/lib/domain/astrology';
import {
  countTara,
  type KootaId,
  type MoonPair,
  type MoonTraits,
} from '@/lib/domain/astrology/classical/kootas';
import { getRajju, type PoruthamId } from '@/lib/domain/astrology/classical/poruthams';
import type { Locale } from '@/lib/platform/i18n/locale';

import { describeKootaInput, listKootaWorkings } from './koota-text';

/** The koota that reads the same trait of a Moon. No koota reads the rajju. */
const KOOTAS_BY_PORUTHAM: Record<Exclude<PoruthamId, 'rajju'>, KootaId> = {
  dina: 'tara',
  gana: 'gana',
  mahendra: 'tara',
  'stri-dirgha': 'tara',
  yoni: 'yoni',
  rasi: 'bhakoot',
  rasyadhipati: 'graha-maitri',
  vasya: 'bhakoot',
  vedha: 'tara',
};

/** The trait that a porutham compares, for example "nakshatra". */
export function getPoruthamInputName(id: PoruthamId, { t }: Locale): string {
  return id === 'rajju'
    ? t('matching:poruthams.rajjuInput')
    : t(`matching:kootas.${KOOTAS_BY_PORUTHAM[id]}.input`);
}

export function describePoruthamInput(id: PoruthamId, moon: MoonTraits, locale: Locale): string {
  return id === 'rajju'
    ? locale.t(`matching:poruthams.rajjus.${getRajju(moon.nakshatra)}`)
    : describeKootaInput(KOOTAS_BY_PORUTHAM[id], moon, locale);
}

function describeNakshatraCount({ bride, groom }: MoonPair, { t, names }: Locale): string {
  return t('matching:poruthams.nakshatraCount', {
    from: names.getNakshatraName(bride.nakshatra),
    to: names.getNakshatraName(groom.nakshatra),
    distance: countTara(bride, groom).count,
  });
}

function describeSignCount({ bride, groom }: MoonPair, { t, names }: Locale): string {
  return t('matching:poruthams.signCount', {
    from: names.getSignName(bride.sign),
    to: names.getSignName(groom.sign),
    position: names.getOrdinal(getHouse(groom.sign, bride.sign)),
  });
}

/** The distinct steps from inputs to result over `pairs`. Empty for a porutham that is one lookup. */
export function listPoruthamWorkings(id: PoruthamId, pairs: MoonPair[], locale: Locale): string[] {
  switch (id) {
    case 'dina':
    case 'mahendra':
    case 'stri-dirgha':
      return [...new Set(pairs.map((pair) => describeNakshatraCount(pair, locale)))];
    case 'rasi':
      return [...new Set(pairs.map((pair) => describeSignCount(pair, locale)))];
    case 'rasyadhipati':
      return listKootaWorkings('graha-maitri', pairs, locale);
    default:
      return [];
  }
}
