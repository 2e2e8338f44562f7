import { getHouse, SIGN_IDS, type SignId } from '../zodiac';
import { countTara, listRulerRelationships, type MoonPair, scoreKoota } from './kootas';
import { getGana } from './nakshatra-attributes';

// prettier-ignore
export const PORUTHAM_IDS = [
  'dina', 'gana', 'mahendra', 'stri-dirgha', 'yoni', 'rasi', 'rasyadhipati', 'vasya', 'rajju', 'vedha',
] as const;
export type PoruthamId = (typeof PORUTHAM_IDS)[number];

// Counts run from the bride's nakshatra to the groom's, and include both.
const DINA_COUNTS = [2, 4, 6, 8, 9, 11, 13, 15, 18, 20, 24, 26];
const MAHENDRA_COUNTS = [4, 7, 10, 13, 16, 19, 22, 25];
const MIN_STRI_DIRGHA_COUNT = 14;
const MIN_RASI_HOUSE = 7;

/** Each pair holds in both directions. */
const VASYA_SIGNS: Partial<Record<SignId, SignId[]>> = {
  aries: ['leo', 'scorpio'],
  taurus: ['cancer', 'libra'],
  cancer: ['scorpio', 'sagittarius'],
  virgo: ['gemini', 'pisces'],
  libra: ['leo', 'virgo'],
  sagittarius: ['pisces'],
  capricorn: ['aries', 'libra', 'aquarius', 'pisces'],
  aquarius: ['aries'],
};

/** Repeats from Ashwini. */
// prettier-ignore
const RAJJU_PATTERN = [
  'foot', 'waist', 'navel', 'neck', 'head', 'neck', 'navel', 'waist', 'foot',
] as const;

/** Nakshatra indexes, the lower one first. */
// prettier-ignore
const VEDHA_PAIRS = [
  [0, 17], [1, 16], [2, 15], [3, 14], [5, 21], [6, 20], [7, 19], [8, 18],
  [9, 26], [10, 25], [11, 24], [12, 23], [4, 13], [4, 22], [13, 22],
];

export function getRajju(nakshatra: number): (typeof RAJJU_PATTERN)[number] {
  return RAJJU_PATTERN[nakshatra % RAJJU_PATTERN.length];
}

function isVasyaPair(sign: number, otherSign: number): boolean {
  return VASYA_SIGNS[SIGN_IDS[sign]]?.includes(SIGN_IDS[otherSign]) ?? false;
}

function isVedhaPair(...nakshatras: [number, number]): boolean {
  return VEDHA_PAIRS.some(
    ([lower, higher]) => lower === Math.min(...nakshatras) && higher === Math.max(...nakshatras),
  );
}

export function isPoruthamMet(id: PoruthamId, pair: MoonPair): boolean {
  const { bride, groom } = pair;
  const { count } = countTara(bride, groom);
  switch (id) {
    case 'dina':
      return DINA_COUNTS.includes(count);
    case 'gana':
      return (
        (getGana(bride.nakshatra) === 'rakshasa') === (getGana(groom.nakshatra) === 'rakshasa')
      );
    case 'mahendra':
      return MAHENDRA_COUNTS.includes(count);
    case 'stri-dirgha':
      return count >= MIN_STRI_DIRGHA_COUNT;
    case 'yoni':
      return scoreKoota('yoni', pair) > 0;
    case 'rasi':
      return bride.sign === groom.sign
        ? bride.nakshatra !== groom.nakshatra
        : getHouse(groom.sign, bride.sign) >= MIN_RASI_HOUSE;
    case 'rasyadhipati':
      return !listRulerRelationships(pair).includes('enemy');
    case 'vasya':
      return isVasyaPair(bride.sign, groom.sign) || isVasyaPair(groom.sign, bride.sign);
    case 'rajju':
      return getRajju(bride.nakshatra) !== getRajju(groom.nakshatra);
    case 'vedha':
      return !isVedhaPair(bride.nakshatra, groom.nakshatra);
  }
}

export function countMetPoruthams(pair: MoonPair): number {
  return PORUTHAM_IDS.filter((id) => isPoruthamMet(id, pair)).length;
}
