import { millisecondsInWeek } from 'date-fns/constants';

import { DEFAULT_CALCULATION_OPTIONS, normalizeDegrees } from '@/lib/domain/astrology';
import { SiderealSky } from '@/lib/domain/astrology/ephemeris/sidereal-sky';
import { assertInterval } from '@/lib/domain/astrology/input-ranges';
import { findCrossings } from '@/lib/domain/astrology/search/find-crossings';

/** An exact new or full Moon: the end of the tithi Amavasya or Purnima. */
export interface Syzygy {
  phase: 'new' | 'full';
  instant: Date;
}

const SYZYGY_ELONGATIONS = [0, 180];

/** The Moon's longitude minus the Sun's, in [0, 360). No ayanamsa affects it. */
export function computeElongation(instant: Date): number {
  const sky = new SiderealSky(instant.getTime(), DEFAULT_CALCULATION_OPTIONS);
  return normalizeDegrees(sky.getBodyMotion('moon').angle - sky.getBodyMotion('sun').angle);
}

/** Every new and full Moon between two instants, in time order. */
export function findSyzygies(fromInstant: Date, toInstant: Date): Syzygy[] {
  assertInterval(fromInstant, toInstant);
  const getAngle = (timestamp: number): number => computeElongation(new Date(timestamp));
  // `findCrossings` needs steps under 180°, and the elongation grows by at most 101° a week.
  const stepCount = Math.ceil((toInstant.getTime() - fromInstant.getTime()) / millisecondsInWeek);
  const samples = Array.from({ length: stepCount + 1 }, (_, step) => {
    const timestamp = Math.min(
      fromInstant.getTime() + step * millisecondsInWeek,
      toInstant.getTime(),
    );
    return { timestamp, angle: getAngle(timestamp) };
  });
  return findCrossings(getAngle, samples, SYZYGY_ELONGATIONS).map(({ instant, to }) => ({
    phase: to === 0 ? 'new' : 'full',
    instant,
  }));
}
