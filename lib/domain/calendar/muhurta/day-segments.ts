import { millisecondsInDay } from 'date-fns/constants';

import { divideCircle, getArcDistance, getSectorIndex } from '@/lib/domain/astrology/angles';
import type { Boundary } from '@/lib/domain/astrology/boundaries';
import { DEFAULT_CALCULATION_OPTIONS } from '@/lib/domain/astrology/calculation-options';
import { getMiddleInstant, splitSpan } from '@/lib/domain/astrology/chart-window';
import type { Luminaries, Luminary } from '@/lib/domain/astrology/ephemeris/luminaries';
import { SiderealSky } from '@/lib/domain/astrology/ephemeris/sidereal-sky';
import { LIMB_BOUNDARIES } from '@/lib/domain/astrology/panchanga-limbs';
import { findCrossings } from '@/lib/domain/astrology/search/find-crossings';
import { SIGN_IDS } from '@/lib/domain/astrology/zodiac';
import { findSpanIndex, type TimeSpan } from '@/lib/domain/time/time-span';

import { getDayPart } from '../day-parts';
import type { LunarDate, LunarMonth } from '../lunar-months';
import type { SunriseDay, PlaceCalendar } from '../place-calendar';
import { getSunSign, getTithi, TITHIS_PER_MONTH } from '../sky-spans';

/** `tithi` counts from 1 and the others from 0. `pada` runs to 107, and `month` is amanta. */
export type Factor =
  'month' | 'weekday' | 'tithi' | 'nakshatra' | 'pada' | 'moonSign' | 'yoga' | 'karana';

export type AvoidedPeriod =
  'adhika' | 'chaturmas' | 'kharmas' | 'pitruPaksha' | 'jupiter' | 'venus' | 'night';

/** A part of a day in which nothing that a rule can read changes. */
export interface DaySegment extends TimeSpan {
  factors: Record<Factor, number>;
  periods: Record<AvoidedPeriod, boolean>;
}

/** The first and last amanta month and tithi of a season. */
type LunarSeason = Record<'first' | 'last', [month: number, tithi: number]>;

const CHATURMAS: LunarSeason = { first: [3, 11], last: [7, 10] };
const PITRU_PAKSHA: LunarSeason = { first: [5, 16], last: [5, 30] };
const KHARMAS_SIGNS = [SIGN_IDS.indexOf('sagittarius'), SIGN_IDS.indexOf('pisces')];

/** Degrees, fitted to published lists. A chart's orb for direct Venus is 10°. */
const MUHURTA_ORBS = {
  jupiter: { direct: 11, retrograde: 11 },
  venus: { direct: 6, retrograde: 8 },
};
const COMBUSTION_MARGIN_MS = 3 * millisecondsInDay;

const PADAS_PER_NAKSHATRA = 4;
const PADAS_PER_SIGN = 9;
const { karana: KARANA_BOUNDARY, yoga: YOGA_BOUNDARY } = LIMB_BOUNDARIES;
const PADA_BOUNDARY = { ...LIMB_BOUNDARIES.nakshatra, edges: divideCircle(108) };

function isInSeason({ month, tithi }: LunarDate, { first, last }: LunarSeason): boolean {
  const getOrdinal = (index: number, count: number): number => index * TITHIS_PER_MONTH + count;
  // A whole adhika month precedes the first tithi of the regular one.
  const ordinal = getOrdinal(month.index, month.isAdhika ? 0 : tithi);
  return getOrdinal(...first) <= ordinal && ordinal <= getOrdinal(...last);
}

function isCombust(body: keyof typeof MUHURTA_ORBS, sky: SiderealSky): boolean {
  const { angle, rate } = sky.getBodyMotion(body);
  const orb = MUHURTA_ORBS[body][rate < 0 ? 'retrograde' : 'direct'];
  return getArcDistance(angle, sky.getBodyMotion('sun').angle) < orb;
}

function getAngle(boundary: Boundary<Luminary>, timestamp: number, luminaries: Luminaries): number {
  return boundary.getAngle((body) => luminaries[body].getLongitude(timestamp));
}

function findLimbChanges(day: SunriseDay, luminaries: Luminaries): Date[] {
  return [KARANA_BOUNDARY, PADA_BOUNDARY, YOGA_BOUNDARY].flatMap((boundary) => {
    const evaluate = (timestamp: number): number => getAngle(boundary, timestamp, luminaries);
    const samples = [day.from.getTime(), day.to.getTime()].map((timestamp) => ({
      timestamp,
      angle: evaluate(timestamp),
    }));
    return findCrossings(evaluate, samples, boundary.edges).map(({ instant }) => instant);
  });
}

/** `months` must cover `day`. `luminaries` gives the ayanamsa of the Moon's position and the yoga. */
export function listDaySegments(
  day: SunriseDay,
  months: LunarMonth[],
  calendar: PlaceCalendar,
  luminaries: Luminaries,
): DaySegment[] {
  const duskEnd = getDayPart('pradosha', day, calendar).to;
  const parts = splitSpan(day, [duskEnd, ...findLimbChanges(day, luminaries)]).map((span) => {
    const middle = getMiddleInstant(span.from, span.to);
    const month = months[findSpanIndex(months, middle)];
    return { span, middle, month, tithi: getTithi(middle, luminaries) };
  });
  // No combustion is shorter than twice the margin, so the two ends detect every overlap.
  const skies = [-COMBUSTION_MARGIN_MS, COMBUSTION_MARGIN_MS].map(
    (margin) => new SiderealSky(day.from.getTime() + margin, DEFAULT_CALCULATION_OPTIONS),
  );
  const wholeDayPeriods = {
    chaturmas: parts.some((part) => isInSeason(part, CHATURMAS)),
    kharmas: [day.from, day.to].some((instant) =>
      KHARMAS_SIGNS.includes(getSunSign(instant, calendar.luminaries)),
    ),
    jupiter: skies.some((sky) => isCombust('jupiter', sky)),
    venus: skies.some((sky) => isCombust('venus', sky)),
  };

  return parts.map(({ span, middle, month, tithi }) => {
    const getIndex = (boundary: Boundary<Luminary>): number =>
      getSectorIndex(getAngle(boundary, middle.getTime(), luminaries), boundary.edges);
    const pada = getIndex(PADA_BOUNDARY);
    return {
      ...span,
      factors: {
        month: month.index,
        weekday: day.weekday,
        tithi,
        nakshatra: Math.floor(pada / PADAS_PER_NAKSHATRA),
        pada,
        moonSign: Math.floor(pada / PADAS_PER_SIGN),
        yoga: getIndex(YOGA_BOUNDARY),
        karana: getIndex(KARANA_BOUNDARY),
      },
      periods: {
        ...wholeDayPeriods,
        adhika: month.isAdhika,
        pitruPaksha: !month.isAdhika && isInSeason({ month, tithi }, PITRU_PAKSHA),
        night: middle > duskEnd,
      },
    };
  });
}
