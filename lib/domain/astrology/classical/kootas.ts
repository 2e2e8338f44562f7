import { getHouse, NAKSHATRA_IDS, SIGN_RULERS } from '../zodiac';
import { locateInZodiac } from '../zodiac-position';
import {
  GANA_POINTS,
  MAITRI_POINTS,
  VARNA_BY_ELEMENT,
  VARNAS,
  VASHYA_BY_HALF_SIGN,
  VASHYA_POINTS,
  YONI_POINTS,
  type Varna,
  type Vashya,
} from './koota-tables';
import type { MatchRole } from './match-roles';
import { getGana, getNadi, getYoni, YONIS } from './nakshatra-attributes';
import { getRelationship, type Relationship } from './relationships';
import { getSignElement } from './sign-attributes';

export const KOOTA_MAX_POINTS = {
  varna: 1,
  vashya: 2,
  tara: 3,
  yoni: 4,
  'graha-maitri': 5,
  gana: 6,
  bhakoot: 7,
  nadi: 8,
};
export type KootaId = keyof typeof KOOTA_MAX_POINTS;
export const KOOTA_IDS = Object.keys(KOOTA_MAX_POINTS) as KootaId[];
export const MAX_KOOTA_TOTAL = 36;
/** The total that families customarily look for. */
export const CUSTOMARY_KOOTA_TOTAL = 18;

/** All that matching reads from a Moon's position. */
export interface MoonTraits {
  sign: number;
  nakshatra: number;
  pada: number;
  vashya: Vashya;
}

export type MoonPair = Record<MatchRole, MoonTraits>;

const UNSCORED_TARAS = [3, 5, 7];
const UNSCORED_BHAKOOT_HOUSES = [2, 12, 5, 9, 6, 8];

export function getMoonTraits(moonLongitude: number): MoonTraits {
  const { sign, degree, nakshatra, pada } = locateInZodiac(moonLongitude);
  return { sign, nakshatra, pada, vashya: VASHYA_BY_HALF_SIGN[sign][degree < 15 ? 0 : 1] };
}

export function getVarna(sign: number): Varna {
  return VARNA_BY_ELEMENT[getSignElement(sign)];
}

/** `count` (1 to 27) includes both nakshatras, and `tara` (1 to 9) is its position in a cycle of nine. */
export function countTara(
  from: Pick<MoonTraits, 'nakshatra'>,
  to: Pick<MoonTraits, 'nakshatra'>,
): { count: number; tara: number; points: number } {
  const distance = (to.nakshatra - from.nakshatra + NAKSHATRA_IDS.length) % NAKSHATRA_IDS.length;
  const tara = (distance % 9) + 1;
  return { count: distance + 1, tara, points: UNSCORED_TARAS.includes(tara) ? 0 : 1.5 };
}

/** How the ruler of each Moon sign regards the other, the groom's first. */
export function listRulerRelationships({ bride, groom }: MoonPair): [Relationship, Relationship] {
  const [groomRuler, brideRuler] = [SIGN_RULERS[groom.sign], SIGN_RULERS[bride.sign]];
  return [getRelationship(groomRuler, brideRuler), getRelationship(brideRuler, groomRuler)];
}

/** The exceptions of `findKootaException` do not change the points. */
export function scoreKoota(id: KootaId, { bride, groom }: MoonPair): number {
  const maxPoints = KOOTA_MAX_POINTS[id];
  switch (id) {
    case 'varna':
      return VARNAS.indexOf(getVarna(groom.sign)) <= VARNAS.indexOf(getVarna(bride.sign))
        ? maxPoints
        : 0;
    case 'vashya':
      return VASHYA_POINTS[groom.vashya][bride.vashya];
    case 'tara':
      return countTara(bride, groom).points + countTara(groom, bride).points;
    case 'yoni':
      return YONI_POINTS[getYoni(groom.nakshatra)][YONIS.indexOf(getYoni(bride.nakshatra))];
    case 'graha-maitri': {
      const [groomView, brideView] = listRulerRelationships({ bride, groom });
      return MAITRI_POINTS[groomView][brideView];
    }
    case 'gana':
      return GANA_POINTS[getGana(groom.nakshatra)][getGana(bride.nakshatra)];
    case 'bhakoot':
      return UNSCORED_BHAKOOT_HOUSES.includes(getHouse(groom.sign, bride.sign)) ? 0 : maxPoints;
    case 'nadi':
      return getNadi(groom.nakshatra) === getNadi(bride.nakshatra) ? 0 : maxPoints;
  }
}

export function sumKootaPoints(pair: MoonPair): number {
  return KOOTA_IDS.reduce((sum, id) => sum + scoreKoota(id, pair), 0);
}
