import { NAKSHATRA_IDS, SIGN_IDS, type Body } from '@/lib/domain/astrology/zodiac';

import { i18n } from './i18n';

export interface AstrologyNames {
  getSignName(sign: number): string;
  getBodyName(body: Body | 'ascendant'): string;
  getBodyAbbreviation(body: Body | 'ascendant'): string;
  getNakshatraName(nakshatra: number): string;
  /** For example "1st house". */
  getHouseName(house: number): string;
  /** For example "1st". `position` runs from 1 to 12. */
  getOrdinal(position: number): string;
}

export function createAstrologyNames(style: 'english' | 'sanskrit'): AstrologyNames {
  const t = i18n.getFixedT(null, 'names');
  const ordinals = t('ordinals', { returnObjects: true });
  return {
    getSignName: (sign) => t(`${style}.signs.${SIGN_IDS[sign]}`),
    getBodyName: (body) => t(`${style}.bodies.${body}`),
    getBodyAbbreviation: (body) => t(`${style}.abbreviations.${body}`),
    getNakshatraName: (nakshatra) => t(`nakshatras.${NAKSHATRA_IDS[nakshatra]}`),
    getHouseName: (house) => t('house', { position: ordinals[house - 1] }),
    getOrdinal: (position) => ordinals[position - 1],
  };
}
