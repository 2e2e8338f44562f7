import {
  getHouse,
  resolvePointSign,
  type ChartWindow,
  type HouseOrigin,
  type Uncertain,
} from '@/lib/domain/astrology';

import type { PersonalFactor } from './personal-factor';

/** The natal point from which houses are counted, and its sign. */
export interface HouseBasis {
  origin: HouseOrigin;
  originSign: Uncertain<number>;
}

/** The ascendant if its sign holds across the birth window, and otherwise the Moon. */
export function selectHouseBasis(
  chartWindow: ChartWindow,
  moonSign: Uncertain<number>,
): HouseBasis {
  const ascendantSign = resolvePointSign(chartWindow, 'ascendant');
  return chartWindow.hasBirthTime && ascendantSign.certain
    ? { origin: 'ascendant', originSign: ascendantSign }
    : { origin: 'moon', originSign: moonSign };
}

export function locateSign(
  sign: number,
  { origin, originSign }: HouseBasis,
): Pick<PersonalFactor, 'sign' | 'house' | 'origin' | 'isCertain'> {
  return { sign, house: getHouse(sign, originSign.value), origin, isCertain: originSign.certain };
}
