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

export function createAstrologyNames(style: NameStyle, t: Translate): AstrologyNames {
  const ordinals = t('names:ordinals', { returnObjects: true });
  return {
    getSignName: (sign) => t(`names:${style}.signs.${SIGN_IDS[sign]}`),
    getBodyName: (body) => t(`names:${style}.bodies.${body}`),
    getBodyAbbreviation: (body) => t(`names:${style}.abbreviations.${body}`),
    retrogradeMark: t('names:retrogradeMark'),
    getNakshatraName: (nakshatra) => t(`names:nakshatras.${NAKSHATRA_IDS[nakshatra]}`),
    getHouseName: (house) => t('names:house', { position: ordinals[house - 1] }),
    getOrdinal: (position) => ordinals[position - 1],
  };
}
