import {
  type AstroTime,
  GlobalSolarEclipseInfo,
  NextGlobalSolarEclipse,
  NextLunarEclipse,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
} from 'astronomy-engine';
import { millisecondsInDay } from 'date-fns/constants';

import { normalizeDegrees } from '@/lib/domain/astrology/angles';
import { DEFAULT_CALCULATION_OPTIONS } from '@/lib/domain/astrology/calculation-options';
import { SiderealSky } from '@/lib/domain/astrology/ephemeris/sidereal-sky';
import { createAstroTime } from '@/lib/domain/astrology/ephemeris/time-scale';
import { assertInterval } from '@/lib/domain/astrology/input-ranges';

import { classifySolarEclipse, type EclipseType } from './solar-eclipse-type';

export interface Eclipse {
  kind: 'solar' | 'lunar';
  type: EclipseType;
  /** The greatest phase anywhere on Earth. */
  peak: Date;
}

const ECLIPSE_SEARCHES = {
  solar: { findFirst: SearchGlobalSolarEclipse, findNext: NextGlobalSolarEclipse },
  lunar: { findFirst: SearchLunarEclipse, findNext: NextLunarEclipse },
};

/** No eclipse occurs with the Sun further than this from the mean line of nodes. */
const MAX_NODE_DISTANCE_DEGREES = 22;
/** The Sun's greatest daily motion relative to the mean node. */
const MAX_DEGREES_PER_DAY = 1.08;

function overlapsEclipseSeason(from: Date, to: Date): boolean {
  const sky = new SiderealSky(from.getTime(), DEFAULT_CALCULATION_OPTIONS);
  const nodeDistance = sky.getBodyMotion('sun').angle - sky.getBodyMotion('rahu').angle;
  const degreesIntoSeason = normalizeDegrees(nodeDistance + MAX_NODE_DISTANCE_DEGREES) % 180;
  const dayCount = (to.getTime() - from.getTime()) / millisecondsInDay;
  return (
    degreesIntoSeason < 2 * MAX_NODE_DISTANCE_DEGREES ||
    degreesIntoSeason + dayCount * MAX_DEGREES_PER_DAY >= 180
  );
}

function findEclipsesOfKind(kind: Eclipse['kind'], start: AstroTime, to: Date): Eclipse[] {
  const { findFirst, findNext } = ECLIPSE_SEARCHES[kind];
  const eclipses: Eclipse[] = [];
  for (let found = findFirst(start); found.peak.date < to; found = findNext(found.peak)) {
    const type = found instanceof GlobalSolarEclipseInfo ? classifySolarEclipse(found) : found.kind;
    eclipses.push({ kind, type, peak: found.peak.date });
  }
  return eclipses;
}

/**
 * Every eclipse that peaks in [`fromInstant`, `toInstant`), in time order, wherever it is visible.
 * Throws a RangeError for a reversed interval, or one outside the years 1700 to 2300.
 */
export function findEclipses(fromInstant: Date, toInstant: Date): Eclipse[] {
  assertInterval(fromInstant, toInstant);
  // The library's search has no end date, and would run on to the next season.
  if (!overlapsEclipseSeason(fromInstant, toInstant)) return [];
  // The library searches from the next new or full Moon, which can precede its eclipse's peak.
  const start = createAstroTime(fromInstant.getTime() - millisecondsInDay);
  return (['solar', 'lunar'] as const)
    .flatMap((kind) => findEclipsesOfKind(kind, start, toInstant))
    .filter(({ peak }) => peak >= fromInstant)
    .sort((left, right) => left.peak.getTime() - right.peak.getTime());
}
