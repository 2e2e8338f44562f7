import {
  GlobalSolarEclipseInfo,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
} from 'astronomy-engine';
import { millisecondsInDay } from 'date-fns/constants';

import { getArcDistance } from '@/lib/domain/astrology/angles';
import { DEFAULT_CALCULATION_OPTIONS } from '@/lib/domain/astrology/calculation-options';
import { SiderealSky } from '@/lib/domain/astrology/ephemeris/sidereal-sky';
import { createAstroTime } from '@/lib/domain/astrology/ephemeris/time-scale';
import { assertInstant, assertInterval } from '@/lib/domain/astrology/input-ranges';
import { containsInstant } from '@/lib/domain/time/time-span';

import { LUNATION_EPOCH, MEAN_LUNATION_MS } from './sky-spans';
import { classifySolarEclipse, type EclipseType } from './solar-eclipse-type';

export interface Eclipse {
  kind: 'solar' | 'lunar';
  type: EclipseType;
  /** The greatest phase anywhere on Earth. */
  peak: Date;
}

const HALF_LUNATION_MS = MEAN_LUNATION_MS / 2;
/** An eclipse peaks nearer than this to its mean new or full Moon. */
const MAX_PEAK_OFFSET_MS = millisecondsInDay;
/** From 1700 to 2300, the Sun is at most 18.7° from the mean nodes at an eclipse's mean syzygy. */
const MAX_NODE_DISTANCE_DEGREES = 19;

function isSunNearNode(timestamp: number): boolean {
  const sky = new SiderealSky(timestamp, DEFAULT_CALCULATION_OPTIONS);
  const distance = getArcDistance(sky.getBodyMotion('sun').angle, sky.getBodyMotion('rahu').angle);
  return Math.min(distance, 180 - distance) < MAX_NODE_DISTANCE_DEGREES;
}

/** `syzygyIndex` counts new Moons (even) and full Moons (odd) from `LUNATION_EPOCH`. */
function findSyzygyEclipse(syzygyIndex: number): Eclipse | null {
  const meanTimestamp = LUNATION_EPOCH + syzygyIndex * HALF_LUNATION_MS;
  // The library's search has no end date, and would run on to the next season.
  if (!isSunNearNode(meanTimestamp)) return null;
  const kind = syzygyIndex % 2 === 0 ? 'solar' : 'lunar';
  const start = createAstroTime(meanTimestamp - MAX_PEAK_OFFSET_MS);
  const found = kind === 'solar' ? SearchGlobalSolarEclipse(start) : SearchLunarEclipse(start);
  if (found.peak.date.getTime() > meanTimestamp + MAX_PEAK_OFFSET_MS) return null;
  const type = found instanceof GlobalSolarEclipseInfo ? classifySolarEclipse(found) : found.kind;
  return { kind, type, peak: found.peak.date };
}

/** The first syzygy whose mean time is at or after `timestamp`. */
function getNextSyzygyIndex(timestamp: number): number {
  return Math.ceil((timestamp - LUNATION_EPOCH) / HALF_LUNATION_MS);
}

/**
 * Every eclipse that peaks in [`fromInstant`, `toInstant`), in time order, wherever it is visible.
 * Throws a RangeError for a reversed interval, or one outside the years 1700 to 2300.
 */
export function findEclipses(fromInstant: Date, toInstant: Date): Eclipse[] {
  assertInterval(fromInstant, toInstant);
  const firstIndex = getNextSyzygyIndex(fromInstant.getTime() - MAX_PEAK_OFFSET_MS);
  const length = getNextSyzygyIndex(toInstant.getTime() + MAX_PEAK_OFFSET_MS) - firstIndex;
  return Array.from({ length }, (_, offset) => findSyzygyEclipse(firstIndex + offset))
    .filter((eclipse) => eclipse !== null)
    .filter(({ peak }) => containsInstant({ from: fromInstant, to: toInstant }, peak));
}

/** The first eclipse that peaks at or after `instant`. Throws a RangeError for an invalid one. */
export function findNextEclipse(instant: Date): Eclipse {
  assertInstant('instant', instant);
  for (let index = getNextSyzygyIndex(instant.getTime() - MAX_PEAK_OFFSET_MS); ; index++) {
    const eclipse = findSyzygyEclipse(index);
    if (eclipse && eclipse.peak >= instant) return eclipse;
  }
}
