import { DEG2RAD, RAD2DEG } from 'astronomy-engine';
import { addHours } from 'date-fns/addHours';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { getInstantAtFraction, getSpanFraction } from '@/lib/domain/time/time-span';

import { getArcDistance } from '../../angles';
import type { HalfDay } from '../../half-days';
import { type Planet, PLANETS } from '../../zodiac';
import { getMoonElongation, isShadbalaBenefic, type ShadbalaFactors } from './factors';

// prettier-ignore
export const KALA_PARTS = [
  'natonnata', 'paksha', 'tribhaga', 'abda', 'masa', 'vara', 'hora', 'ayana', 'yuddha',
] as const;

/** The lords of the third of the day or night, the year, the month, the weekday and the hour. */
export type TimeLords = Record<'tribhaga' | 'abda' | 'masa' | 'vara' | 'hora', Planet>;

/** Raman counts 360-day years and 30-day months from Wednesday 1827-05-02. */
const EPOCH = { dayNumber: Date.UTC(1827, 4, 2) / millisecondsInDay, weekday: 3 };
const WEEKDAYS_PER_HORA = 5;
const DAY_THIRD_LORDS: Planet[] = ['mercury', 'sun', 'saturn'];
const NIGHT_THIRD_LORDS: Planet[] = ['moon', 'venus', 'mars'];

/** The traditional obliquity of the ecliptic, in degrees. */
const MAX_DECLINATION = 24;

/** `weekday` is any integer, with multiples of 7 for Sunday. `PLANETS` is in weekday order. */
function getWeekdayLord(weekday: number): Planet {
  return PLANETS[((weekday % 7) + 7) % 7];
}

export function getTimeLords({ instant, halfDay }: ShadbalaFactors): TimeLords {
  const elapsedDays = halfDay.dayNumber - EPOCH.dayNumber;
  const getCycleLord = (cycleDays: number): Planet =>
    getWeekdayLord(EPOCH.weekday + Math.floor(elapsedDays / cycleDays) * cycleDays);
  const third = Math.min(Math.floor(3 * getSpanFraction(halfDay, instant)), 2);
  const hour = Math.floor((instant.getTime() - halfDay.sunrise.getTime()) / millisecondsInHour);
  return {
    tribhaga: (halfDay.isNight ? NIGHT_THIRD_LORDS : DAY_THIRD_LORDS)[third],
    abda: getCycleLord(360),
    masa: getCycleLord(30),
    vara: getWeekdayLord(halfDay.weekday),
    hora: getWeekdayLord(halfDay.weekday + WEEKDAYS_PER_HORA * hour),
  };
}

/** Includes every instant of `halfDay` at which one of its `TimeLords` changes. */
export function listTimeLordChanges(halfDay: HalfDay): Date[] {
  const changes = [0, 1 / 3, 2 / 3].map((fraction) => getInstantAtFraction(halfDay, fraction));
  for (let start = halfDay.sunrise; start < halfDay.to; start = addHours(start, 1)) {
    changes.push(start);
  }
  return changes;
}

/** Hours from the nearest apparent midnight, from 0 to 12. */
export function getHoursFromMidnight({ sunHourAngle }: ShadbalaFactors): number {
  return getArcDistance(sunHourAngle, 180) / 15;
}

/** Degrees north, by the traditional formula, which ignores the planet's ecliptic latitude. */
export function getKranti(planet: Planet, { longitudes, ayanamsa }: ShadbalaFactors): number {
  const tropicalLongitude = (longitudes[planet] + ayanamsa) * DEG2RAD;
  return Math.asin(Math.sin(MAX_DECLINATION * DEG2RAD) * Math.sin(tropicalLongitude)) * RAD2DEG;
}

function computeNatonnata(planet: Planet, factors: ShadbalaFactors): number {
  if (planet === 'mercury') return 60;
  const diurnalStrength = 5 * getHoursFromMidnight(factors);
  return ['sun', 'jupiter', 'venus'].includes(planet) ? diurnalStrength : 60 - diurnalStrength;
}

function computePaksha(planet: Planet, factors: ShadbalaFactors): number {
  const beneficStrength = getMoonElongation(factors) / 3;
  if (planet === 'moon') return 2 * beneficStrength;
  return isShadbalaBenefic(planet, factors) ? beneficStrength : 60 - beneficStrength;
}

function computeAyana(planet: Planet, factors: ShadbalaFactors): number {
  let declination = getKranti(planet, factors);
  if (planet === 'mercury') declination = Math.abs(declination);
  if (planet === 'moon' || planet === 'saturn') declination = -declination;
  return 1.25 * (MAX_DECLINATION + declination) * (planet === 'sun' ? 2 : 1);
}

/** Temporal strength in virupas, except yuddha, which depends on the other planets' strengths. */
export function computeKalaParts(
  planet: Planet,
  factors: ShadbalaFactors,
  lords: TimeLords,
): Record<Exclude<(typeof KALA_PARTS)[number], 'yuddha'>, number> {
  return {
    natonnata: computeNatonnata(planet, factors),
    paksha: computePaksha(planet, factors),
    tribhaga: planet === 'jupiter' || planet === lords.tribhaga ? 60 : 0,
    abda: planet === lords.abda ? 15 : 0,
    masa: planet === lords.masa ? 30 : 0,
    vara: planet === lords.vara ? 45 : 0,
    hora: planet === lords.hora ? 60 : 0,
    ayana: computeAyana(planet, factors),
  };
}
