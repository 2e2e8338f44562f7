import { millisecondsInDay } from 'date-fns/constants';

import { subtractDegrees } from '../angles';

/** With eight daily samples the Moon's longitude is within 0.2″, or 0.4 s of its motion. */
const SAMPLE_COUNT = 8;
const SAMPLES_BEFORE = SAMPLE_COUNT / 2 - 1;

/** Newton's divided differences of the samples from `firstDay` on, unwrapped across 360°. */
function fitPolynomial(getSample: (day: number) => number, firstDay: number): number[] {
  const coefficients = [getSample(firstDay)];
  for (let index = 1; index < SAMPLE_COUNT; index++) {
    const previous = coefficients[index - 1];
    coefficients.push(previous + subtractDegrees(getSample(firstDay + index), previous));
  }
  for (let order = 1; order < SAMPLE_COUNT; order++) {
    for (let index = SAMPLE_COUNT - 1; index >= order; index--) {
      coefficients[index] = (coefficients[index] - coefficients[index - 1]) / order;
    }
  }
  return coefficients;
}

export function memoizeByDay<Value>(compute: (day: number) => Value): (day: number) => Value {
  const values = new Map<number, Value>();
  return (day) => {
    let value = values.get(day);
    if (value === undefined) values.set(day, (value = compute(day)));
    return value;
  };
}

/**
 * An angle in degrees as a function of Unix milliseconds, not normalised. `getSample` gives it at
 * 00:00 UT of a day counted from 1970, and must change by less than 180° a day.
 */
export function interpolateDaily(
  getSample: (day: number) => number,
): (timestamp: number) => number {
  const getCoefficients = memoizeByDay((firstDay) => fitPolynomial(getSample, firstDay));
  return (timestamp) => {
    const days = timestamp / millisecondsInDay;
    const firstDay = Math.floor(days) - SAMPLES_BEFORE;
    const offset = days - firstDay;
    const coefficients = getCoefficients(firstDay);
    let angle = 0;
    for (let index = SAMPLE_COUNT - 1; index >= 0; index--) {
      angle = angle * (offset - index) + coefficients[index];
    }
    return angle;
  };
}
