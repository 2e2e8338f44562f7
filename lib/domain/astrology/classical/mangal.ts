import { getPlacement, getPointPosition } from '../cast-chart';
import type { ChartWindow } from '../chart-window';
import { resolveValue, type Uncertain } from '../uncertainty';
import { getHouse } from '../zodiac';

export const MANGAL_HOUSES = [1, 2, 4, 7, 8, 12];
export const MANGAL_ORIGINS = ['ascendant', 'moon'] as const;
export type MangalOrigin = (typeof MANGAL_ORIGINS)[number];

export interface MangalResult {
  /** The house of Mars, counted from the origin. */
  house: number;
  isPresent: boolean;
}

export function checkMangal(marsSign: number, originSign: number): MangalResult {
  const house = getHouse(marsSign, originSign);
  return { house, isPresent: MANGAL_HOUSES.includes(house) };
}

/** Null when `origin` is the ascendant and there is no birth time. */
export function resolveMangal(
  chartWindow: ChartWindow,
  origin: MangalOrigin,
): Uncertain<MangalResult> | null {
  if (origin === 'ascendant' && !chartWindow.hasBirthTime) return null;
  return resolveValue(chartWindow, (chart) =>
    checkMangal(getPlacement(chart, 'mars').sign, getPointPosition(chart, origin).sign),
  );
}
