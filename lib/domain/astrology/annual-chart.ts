import { millisecondsInDay } from 'date-fns/constants';

import { getInstantAtFraction, getSpanFraction } from '@/lib/domain/time/time-span';

import { subtractDegrees } from './angles';
import { type CalculationOptions, DEFAULT_CALCULATION_OPTIONS } from './calculation-options';
import { castChartWindow, type ChartWindow, isExactWindow } from './chart-window';
import { getDashaYearDays } from './dasha/dasha-cycle';
import { SiderealSky } from './ephemeris/sidereal-sky';
import { assertInstant } from './input-ranges';
import { resolvePointSign } from './resolve-placement';
import { findRoot } from './search/find-root';
import { combineUncertain, mapUncertain, type Uncertain } from './uncertainty';
import { getHouse } from './zodiac';

const SIDEREAL_YEAR_MS = Math.round(getDashaYearDays('sidereal') * millisecondsInDay);

export interface AnnualChart {
  /** Completed years. */
  age: number;
  birthWindow: ChartWindow;
  /** The solar returns of all the births in `birthWindow`, cast for the birthplace. */
  returnWindow: ChartWindow;
}

export interface Muntha {
  sign: Uncertain<number>;
  /** In the annual chart. */
  house: Uncertain<number>;
}

/** The instant, `age` whole years after birth, when the Sun regains its sidereal longitude. */
export function findSolarReturn(
  birthInstant: Date,
  age: number,
  options: CalculationOptions = DEFAULT_CALCULATION_OPTIONS,
): Date {
  assertInstant('birthInstant', birthInstant);
  if (!Number.isInteger(age) || age < 0) {
    throw new RangeError(`age must be a non-negative integer, received ${age}`);
  }
  const meanReturn = new Date(birthInstant.getTime() + age * SIDEREAL_YEAR_MS);
  assertInstant('the solar return', meanReturn);
  if (age === 0) return meanReturn;

  const getSunLongitude = (timestamp: number): number =>
    new SiderealSky(timestamp, options).getBodyMotion('sun').angle;
  const natalLongitude = getSunLongitude(birthInstant.getTime());
  const getDifference = (timestamp: number): number =>
    subtractDegrees(getSunLongitude(timestamp), natalLongitude);
  // The true return is within two hours of `meanReturn`.
  const [start, end] = [-millisecondsInDay, millisecondsInDay].map((offset) => {
    const timestamp = meanReturn.getTime() + offset;
    return { timestamp, value: getDifference(timestamp) };
  });
  return new Date(findRoot(getDifference, start, end));
}

/** The age of the latest solar return by `now`, for the stated birth time. 0 before birth. */
export function findSolarAge({ instant, options }: ChartWindow, now: Date): number {
  const nearestAge = Math.round((now.getTime() - instant.getTime()) / SIDEREAL_YEAR_MS);
  if (nearestAge <= 0) return 0;
  return findSolarReturn(instant, nearestAge, options) <= now ? nearestAge : nearestAge - 1;
}

export function castAnnualChart(birthWindow: ChartWindow, age: number): AnnualChart {
  const { options } = birthWindow;
  const [from, instant, to] = [birthWindow.from, birthWindow.instant, birthWindow.to].map((birth) =>
    findSolarReturn(birth, age, options),
  );
  const returnWindow = castChartWindow({ ...birthWindow, from, instant, to }, options);
  return { age, birthWindow, returnWindow };
}

/** Restates a value resolved across `returnWindow` by the birth times that give each candidate. */
export function convertToBirthTimes<Value>(
  { birthWindow, returnWindow }: AnnualChart,
  uncertain: Uncertain<Value>,
): Uncertain<Value> {
  // Over one day, the return is linear in the birth time to within a second.
  const getBirthInstant = (instant: Date): Date =>
    isExactWindow(birthWindow)
      ? birthWindow.instant
      : getInstantAtFraction(birthWindow, getSpanFraction(returnWindow, instant));
  const candidates = uncertain.candidates.map(({ value, from, to }) => ({
    value,
    from: getBirthInstant(from),
    to: getBirthInstant(to),
  }));
  return { ...uncertain, candidates };
}

/** The natal ascendant's sign, advanced by one sign a year. Null without a birth time. */
export function resolveMuntha(annualChart: AnnualChart): Muntha | null {
  const { age, birthWindow, returnWindow } = annualChart;
  if (!birthWindow.hasBirthTime) return null;
  const sign = mapUncertain(
    resolvePointSign(birthWindow, 'ascendant'),
    (natalSign) => (natalSign + age) % 12,
  );
  const ascendant = convertToBirthTimes(annualChart, resolvePointSign(returnWindow, 'ascendant'));
  return { sign, house: combineUncertain([sign, ascendant], getHouse) };
}
