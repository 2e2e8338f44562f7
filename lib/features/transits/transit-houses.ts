import {
  getHouse,
  mapUncertain,
  type ChartWindow,
  type HouseOrigin,
  type Uncertain,
} from '@/lib/domain/astrology';
import type { Locale } from '@/lib/platform/i18n/locale';

export type { HouseOrigin };

/** The origins that the birth data supports, the primary one first. */
export function listHouseOrigins({ hasBirthTime }: ChartWindow): HouseOrigin[] {
  return hasBirthTime ? ['ascendant', 'moon'] : ['moon'];
}

/** The natal house that a planet in `sign` passes through. */
export function resolveTransitHouse(
  sign: number,
  originSign: Uncertain<number>,
): Uncertain<number> {
  return mapUncertain(originSign, (firstSign) => getHouse(sign, firstSign));
}

/** For example "9th house from the ascendant". */
export function describeTransitHouse(
  house: number,
  origin: HouseOrigin,
  { t, names }: Locale,
): string {
  return t(`transits:houses.${origin}.label`, { position: names.getOrdinal(house) });
}
