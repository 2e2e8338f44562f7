import { millisecondsInDay } from 'date-fns/constants';

import type { CalculationOptions } from '../calculation-options';
import { computeSiderealAngle, SIDEREAL_DEGREES_PER_DAY } from '../ephemeris/ascendant';
import { createSkyCache, type GetSky, SiderealSky } from '../ephemeris/sidereal-sky';
import { createAstroTime } from '../ephemeris/time-scale';
import type { GeoPosition } from '../input-ranges';
import { type Body, isLunarNode } from '../zodiac';
import type { ChartPoint } from '../zodiac-position';
import type { Track } from './track';

/** Shorter than the body's shortest retrograde period, and than 180° of its motion. */
const SCAN_STEP_DAYS: Record<Body, number> = {
  sun: 90,
  moon: 9,
  mars: 55,
  mercury: 18,
  jupiter: 110,
  venus: 38,
  saturn: 125,
  rahu: 1000,
  ketu: 1000,
};

/**
 * The true node reverses about weekly, sometimes only briefly. A reversal shorter than a day moves
 * it by arcseconds, which matters to a birth window's retrograde mark but not to an ingress.
 */
const TRUE_NODE_STEP_DAYS = { ingress: 1, birthWindow: 1 / 48 };

const ASCENDANT_STEP_DEGREES = 15;

function getStepDuration(
  body: Body,
  { node }: CalculationOptions,
  search: keyof typeof TRUE_NODE_STEP_DAYS,
): number {
  const isTrueNode = isLunarNode(body) && node === 'true';
  return (isTrueNode ? TRUE_NODE_STEP_DAYS[search] : SCAN_STEP_DAYS[body]) * millisecondsInDay;
}

export function createBodyTrack(body: Body, options: CalculationOptions): Track {
  return {
    getMotion: (timestamp) => new SiderealSky(timestamp, options).getBodyMotion(body),
    getStepEnd: (timestamp) => timestamp + getStepDuration(body, options, 'ingress'),
  };
}

/**
 * Steps end at whole hours of local sidereal time. A polar ascendant's two daily stations lie on
 * either side of 6 h or 18 h, so they fall in separate steps however close together they are.
 */
function getAscendantStepEnd(timestamp: number, longitude: number): number {
  const angle = computeSiderealAngle(createAstroTime(timestamp), longitude);
  // Rounding can end a step just short of its hour; the tolerance counts that hour as reached.
  const nextIndex = Math.floor(angle / ASCENDANT_STEP_DEGREES + 1e-5) + 1;
  const remainingDays = (nextIndex * ASCENDANT_STEP_DEGREES - angle) / SIDEREAL_DEGREES_PER_DAY;
  return timestamp + Math.round(remainingDays * millisecondsInDay);
}

/** The track of a point for searches inside a birth window. */
export function createWindowTrack(
  point: ChartPoint,
  position: GeoPosition,
  options: CalculationOptions,
  getSky: GetSky = createSkyCache(options),
): Track {
  return {
    getMotion: (timestamp) => getSky(timestamp).getPointMotion(point, position),
    getStepEnd: (timestamp) =>
      point === 'ascendant'
        ? getAscendantStepEnd(timestamp, position.longitude)
        : timestamp + getStepDuration(point, options, 'birthWindow'),
  };
}
