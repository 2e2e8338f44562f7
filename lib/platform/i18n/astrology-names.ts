import type { Strings } from '@/content/languages';
import { NAKSHATRA_IDS, SIGN_IDS, type Body } from '@/lib/domain/astrology/zodiac';

import type { Translate } from './i18n';

export const NAME_STYLES = ['english', 'sanskrit'] as const;
export type NameStyle = (typeof NAME_STYLES)[number];

export interface AstrologyNames {
  getSignName(sign: number): string;
  getBodyName(body: Body | 'ascendant'): string;
  getBodyAbbreviation(body: Body | 'ascendant'): string;
  /** Follows the abbreviation of a retrograde body. */
  retrogradeMark: string;
  getNakshatraName(nakshatra: number): string;
  /** For example "1st house". */
  getHouseName(house: number): string;
  /** For example "1st". `position` runs from 1 to 12. */
  getOrdinal(position: number): string;
}

/** Reads the tables of `catalogue` directly, because a call of `t` costs far more than an index. */
export function createAstrologyNames(
  catalogue: Strings['names'],
  style: NameStyle,
  t: Translate,
): AstrologyNames {
  const { signs, bodies, abbreviations } = catalogue[style];
  const { nakshatras, ordinals, retrogradeMark } = catalogue;
  return {
    getSignName: (sign) => signs[SIGN_IDS[sign]],
    getBodyName: (body) => bodies[body],
    getBodyAbbreviation: (body) => abbreviations[body],
    retrogradeMark,
    getNakshatraName: (nakshatra) => nakshatras[NAKSHATRA_IDS[nakshatra]],
    getHouseName: (house) => t('names:house', { position: ordinals[house - 1] }),
    getOrdinal: (position) => ordinals[position - 1],
  };
}
