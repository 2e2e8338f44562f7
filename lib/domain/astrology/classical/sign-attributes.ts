import { getHouse, SIGN_RULERS, type Body } from '../zodiac';

const SIGN_ELEMENTS = ['fire', 'earth', 'air', 'water'] as const;
export type SignElement = (typeof SIGN_ELEMENTS)[number];

const SIGN_MODALITIES = ['movable', 'fixed', 'dual'] as const;
export type SignModality = (typeof SIGN_MODALITIES)[number];

export function getSignElement(sign: number): SignElement {
  return SIGN_ELEMENTS[sign % SIGN_ELEMENTS.length];
}

export function getSignModality(sign: number): SignModality {
  return SIGN_MODALITIES[sign % SIGN_MODALITIES.length];
}

/** Empty for Rahu and Ketu. */
export function getRuledSigns(body: Body): number[] {
  return SIGN_RULERS.flatMap((ruler, sign) => (ruler === body ? [sign] : []));
}

export function getRuledHouses(body: Body, ascendantSign: number): number[] {
  return getRuledSigns(body)
    .map((sign) => getHouse(sign, ascendantSign))
    .sort((first, second) => first - second);
}
