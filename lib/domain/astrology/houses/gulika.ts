import { getInstantAtFraction, getSpanParts } from '@/lib/domain/time/time-span';

import { findHalfDay, type HalfDay, listHalfDays } from '../half-days';
import type { ChartWindow } from '../chart-window';
import { AVOIDED_EIGHTHS } from '../day-almanac';
import { resolveStepFunction, type Uncertain } from '../uncertainty';
import { getWindowLongitude } from '../window-sky';
import { locateInZodiac, type ZodiacPosition } from '../zodiac-position';

export const SATURN_POINTS = ['gulika', 'mandi'] as const;
export type SaturnPoint = (typeof SATURN_POINTS)[number];

export interface SaturnPortion extends Record<
  SaturnPoint,
  { instant: Date; position: ZodiacPosition }
> {
  halfDay: HalfDay;
  /** Saturn's eighth of `halfDay`, counted from 1. */
  eighth: number;
}

/** A night's eighths follow the order of the fifth weekday from its own. */
const NIGHT_WEEKDAY_SHIFT = 4;

function computeSaturnPortion(chartWindow: ChartWindow, halfDay: HalfDay): SaturnPortion {
  const weekday = halfDay.weekday + (halfDay.isNight ? NIGHT_WEEKDAY_SHIFT : 0);
  const eighth = AVOIDED_EIGHTHS.gulika[weekday % 7];
  const portion = getSpanParts(halfDay, 8, eighth);
  const [gulika, mandi] = [portion.from, getInstantAtFraction(portion, 1 / 2)].map((instant) => ({
    instant,
    position: locateInZodiac(getWindowLongitude(chartWindow, 'ascendant', instant.getTime())),
  }));
  return { halfDay, eighth, gulika, mandi };
}

/**
 * Gulika and Mandi: the ascendant at the start and at the middle of Saturn's eighth of the day or
 * night of birth. Null when the window touches a day without a sunrise or a sunset.
 */
export function resolveSaturnPortion(
  chartWindow: ChartWindow,
  offsetSeconds: number,
): Uncertain<SaturnPortion> | null {
  const halfDays = listHalfDays(chartWindow, offsetSeconds);
  if (halfDays.some(({ isPolar }) => isPolar)) return null;
  return resolveStepFunction(
    chartWindow,
    halfDays.map(({ from }) => from),
    (instant) => computeSaturnPortion(chartWindow, findHalfDay(halfDays, instant)),
  );
}
