import { DEG2RAD } from 'astronomy-engine';
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';

import { LUMINARY_RADII } from '@/lib/domain/astrology/ephemeris/horizon';
import type { Luminary } from '@/lib/domain/astrology/ephemeris/luminaries';
import {
  computeCrossProduct,
  getVectorLength,
  type Cartesian,
} from '@/lib/domain/astrology/ephemeris/vectors';
import { findRoot } from '@/lib/domain/astrology/search/find-root';
import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { PlaceCalendar } from './place-calendar';

interface SolarPhase extends TimeSpan {
  type: 'partial' | 'total' | 'annular';
}

interface SolarContacts {
  localPeak: Date;
  /** The partial phase, then any total or annular one. Empty if the discs do not touch. */
  phases: SolarPhase[];
}

/** Radians, as seen from the place. */
interface Discs {
  separation: number;
  sunRadius: number;
  moonRadius: number;
}

/** The Earth's polar radius divided by its equatorial one. */
const EARTH_AXIS_RATIO = 0.996647;
/** Bounds the time from the global peak to the local one, and from that to each contact. */
const SEARCH_RADIUS_MS = 4 * millisecondsInHour;

/** From the place, in Earth radii. `x` lies in its meridian, and `z` along the Earth's axis. */
function computePosition(
  body: Luminary,
  timestamp: number,
  { luminaries, place }: PlaceCalendar,
): Cartesian {
  const path = luminaries[body];
  const distance = 1 / Math.sin(path.getParallax(timestamp) * DEG2RAD);
  const declination = path.getDeclination(timestamp) * DEG2RAD;
  const hourAngle = (path.getHourAngle(timestamp) + place.longitude) * DEG2RAD;
  const reducedLatitude = Math.atan(EARTH_AXIS_RATIO * Math.tan(place.latitude * DEG2RAD));
  return {
    x: distance * Math.cos(declination) * Math.cos(hourAngle) - Math.cos(reducedLatitude),
    y: distance * Math.cos(declination) * Math.sin(hourAngle),
    z: distance * Math.sin(declination) - EARTH_AXIS_RATIO * Math.sin(reducedLatitude),
  };
}

function computeDiscs(timestamp: number, calendar: PlaceCalendar): Discs {
  const sun = computePosition('sun', timestamp, calendar);
  const moon = computePosition('moon', timestamp, calendar);
  const [sunDistance, moonDistance] = [sun, moon].map(getVectorLength);
  const normal = computeCrossProduct(sun, moon, 1 / (sunDistance * moonDistance));
  return {
    separation: Math.asin(getVectorLength(normal)),
    sunRadius: LUMINARY_RADII.sun / sunDistance,
    moonRadius: LUMINARY_RADII.moon / moonDistance,
  };
}

function findZero(evaluate: (timestamp: number) => number, from: number, to: number): number {
  const [start, end] = [from, to].map((timestamp) => ({ timestamp, value: evaluate(timestamp) }));
  return findRoot(evaluate, start, end);
}

/**
 * When the Moon covers the Sun for a place, whether or not they are above its horizon.
 * astronomy-engine's local search has no end date, and runs on for years after a miss.
 */
export function findSolarContacts(globalPeak: Date, calendar: PlaceCalendar): SolarContacts {
  const getDiscs = (timestamp: number): Discs => computeDiscs(timestamp, calendar);
  const peak = findZero(
    (timestamp) =>
      getDiscs(timestamp + millisecondsInSecond).separation ** 2 -
      getDiscs(timestamp - millisecondsInSecond).separation ** 2,
    globalPeak.getTime() - SEARCH_RADIUS_MS,
    globalPeak.getTime() + SEARCH_RADIUS_MS,
  );

  function findPhase(type: SolarPhase['type']): SolarPhase[] {
    function getGap(timestamp: number): number {
      const { separation, sunRadius, moonRadius } = getDiscs(timestamp);
      return (
        separation -
        (type === 'partial' ? moonRadius + sunRadius : Math.abs(moonRadius - sunRadius))
      );
    }
    if (getGap(peak) >= 0) return [];
    const from = new Date(findZero(getGap, peak - SEARCH_RADIUS_MS, peak));
    return [{ type, from, to: new Date(findZero(getGap, peak, peak + SEARCH_RADIUS_MS)) }];
  }

  const { sunRadius, moonRadius } = getDiscs(peak);
  const centralType = moonRadius > sunRadius ? 'total' : 'annular';
  return {
    localPeak: new Date(peak),
    phases: [...findPhase('partial'), ...findPhase(centralType)],
  };
}
