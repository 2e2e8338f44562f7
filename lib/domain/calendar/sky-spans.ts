import { millisecondsInDay } from 'date-fns/constants';

import { subtractDegrees } from '@/lib/domain/astrology/angles';
import type { Luminaries, Luminary } from '@/lib/domain/astrology/ephemeris/luminaries';
import { findRoot } from '@/lib/domain/astrology/search/find-root';
import type { TimeSpan } from '@/lib/domain/time/time-span';

/** The mean new Moon that starts lunation 0. */
export const LUNATION_EPOCH = Date.UTC(2000, 0, 6, 14, 20);
export const MEAN_LUNATION_MS = 29.530588853 * millisecondsInDay;

export const TITHIS_PER_MONTH = 30;
export const TITHIS_PER_PAKSHA = 15;
export const DEGREES_PER_TITHI = 360 / TITHIS_PER_MONTH;
const DEGREES_PER_NAKSHATRA = 360 / 27;

/** Degrees of sidereal longitude per day. */
const MEAN_RATES: Record<Luminary, number> = { sun: 0.98561, moon: 13.17636 };

/** Every estimate from a mean rate in this file is nearer than this to the true instant. */
const MAX_ESTIMATE_ERROR_MS = 1.5 * millisecondsInDay;

function findAngle(
  getAngle: (timestamp: number) => number,
  target: number,
  estimate: number,
): Date {
  const evaluate = (timestamp: number): number => subtractDegrees(getAngle(timestamp), target);
  const [start, end] = [-MAX_ESTIMATE_ERROR_MS, MAX_ESTIMATE_ERROR_MS].map((offset) => {
    const timestamp = Math.round(estimate + offset);
    return { timestamp, value: evaluate(timestamp) };
  });
  return new Date(findRoot(evaluate, start, end));
}

function findLongitude(body: Luminary, target: number, near: Date, luminaries: Luminaries): Date {
  const { getLongitude } = luminaries[body];
  const days = subtractDegrees(target, getLongitude(near.getTime())) / MEAN_RATES[body];
  return findAngle(getLongitude, target, near.getTime() + days * millisecondsInDay);
}

function getElongation(timestamp: number, { sun, moon }: Luminaries): number {
  return (moon.getLongitude(timestamp) - sun.getLongitude(timestamp) + 360) % 360;
}

/** The tithi at `instant`, from 1 to 30: 15 is Purnima and 30 is Amavasya. */
export function getTithi(instant: Date, luminaries: Luminaries): number {
  return Math.floor(getElongation(instant.getTime(), luminaries) / DEGREES_PER_TITHI) + 1;
}

/** The number of the new Moon before `instant`, counted from that of 6 January 2000. */
export function getLunation(instant: Date, luminaries: Luminaries): number {
  const meanLunations = (instant.getTime() - LUNATION_EPOCH) / MEAN_LUNATION_MS;
  return Math.round(meanLunations - getElongation(instant.getTime(), luminaries) / 360);
}

/** When `tithiCount` tithis of a lunation have elapsed. A karana is half a tithi. */
export function findTithiEnd(lunation: number, tithiCount: number, luminaries: Luminaries): Date {
  return findAngle(
    (timestamp) => getElongation(timestamp, luminaries),
    (tithiCount % TITHIS_PER_MONTH) * DEGREES_PER_TITHI,
    LUNATION_EPOCH + (lunation + tithiCount / TITHIS_PER_MONTH) * MEAN_LUNATION_MS,
  );
}

export function findTithiSpan(lunation: number, tithi: number, luminaries: Luminaries): TimeSpan {
  return {
    from: findTithiEnd(lunation, tithi - 1, luminaries),
    to: findTithiEnd(lunation, tithi, luminaries),
  };
}

/** The Moon's stay in `nakshatra` (0 to 26) that starts nearest to `near`. */
export function findNakshatraSpan(nakshatra: number, near: Date, luminaries: Luminaries): TimeSpan {
  const from = findLongitude('moon', nakshatra * DEGREES_PER_NAKSHATRA, near, luminaries);
  const to = findLongitude('moon', (nakshatra + 1) * DEGREES_PER_NAKSHATRA, from, luminaries);
  return { from, to };
}

/** When the Sun enters `sign` (0 to 11), which must be within 31 days of `near`. */
export function findSankranti(sign: number, near: Date, luminaries: Luminaries): Date {
  return findLongitude('sun', sign * 30, near, luminaries);
}

export function getSunSign(instant: Date, { sun }: Luminaries): number {
  return Math.floor(sun.getLongitude(instant.getTime()) / 30);
}
