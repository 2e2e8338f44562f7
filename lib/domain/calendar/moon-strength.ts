import { countTara } from '@/lib/domain/astrology/classical/kootas';
import { getHouse } from '@/lib/domain/astrology/zodiac';

export type Favorability = 'favorable' | 'mixed' | 'unfavorable';

export interface MoonStrength {
  /** The tara (1 to 9) for tarabala, and the house (1 to 12) for chandrabala. */
  count: number;
  favorability: Favorability;
}

type CountRatings = Record<Exclude<Favorability, 'mixed'>, number[]>;

const TARA_RATINGS: CountRatings = { favorable: [2, 4, 6, 8, 9], unfavorable: [3, 5, 7] };
const HOUSE_RATINGS: CountRatings = { favorable: [1, 3, 6, 7, 10, 11], unfavorable: [4, 8, 12] };

function rateCount(count: number, { favorable, unfavorable }: CountRatings): MoonStrength {
  if (favorable.includes(count)) return { count, favorability: 'favorable' };
  return { count, favorability: unfavorable.includes(count) ? 'unfavorable' : 'mixed' };
}

/** The day's nakshatra, counted from the birth nakshatra in cycles of nine. */
export function getTarabala(birthNakshatra: number, nakshatra: number): MoonStrength {
  return rateCount(countTara({ nakshatra: birthNakshatra }, { nakshatra }).tara, TARA_RATINGS);
}

/** The sign of the day's Moon, counted from that of the birth Moon. */
export function getChandrabala(birthSign: number, sign: number): MoonStrength {
  return rateCount(getHouse(sign, birthSign), HOUSE_RATINGS);
}
