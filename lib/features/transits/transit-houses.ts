import {
  getHouse,
  getPointPosition,
  resolveValue,
  type ChartWindow,
  type Uncertain,
} from '@/lib/domain/astrology';

/** The natal point whose sign counts as the 1st house. */
export type HouseOrigin = 'ascendant' | 'moon';

/** The origins that the birth data supports, the primary one first. */
export function listHouseOrigins({ hasBirthTime }: ChartWindow): HouseOrigin[] {
  return hasBirthTime ? ['ascendant', 'moon'] : ['moon'];
}

/** The natal house that a planet in `sign` passes through. */
export function resolveTransitHouse(
  chartWindow: ChartWindow,
  sign: number,
  origin: HouseOrigin,
): Uncertain<number> {
  return resolveValue(chartWindow, (chart) => getHouse(sign, getPointPosition(chart, origin).sign));
}
