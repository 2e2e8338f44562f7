import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { normalizeDegrees, subtractDegrees } from '../angles';
import type { CalculationOptions } from '../calculation-options';
import type { GeoPosition } from '../input-ranges';
import type { AngularMotion } from '../search/track';
import type { Body } from '../zodiac';
import type { ChartPoint } from '../zodiac-position';
import { computeAscendantMotion } from './ascendant';
import { computeMoonMotion, computeRahuMotion } from './moon';
import {
  createGeocenter,
  estimatePlanetMotion,
  type Geocenter,
  MAX_RATE_ERROR,
  type SunOrPlanet,
} from './planets';
import { createSiderealFrame, type SiderealFrame } from './sidereal-frame';

const DIFFERENCE_MS = millisecondsInHour;

/** Sidereal longitudes at one instant. Each is computed once, on first use. */
export class SiderealSky {
  readonly frame: SiderealFrame;
  private readonly options: CalculationOptions;
  private geocenter?: Geocenter;
  private readonly motions: Partial<Record<Body, AngularMotion>> = {};

  constructor(timestamp: number, options: CalculationOptions) {
    this.frame = createSiderealFrame(timestamp, options.ayanamsa);
    this.options = options;
  }

  getBodyMotion(body: Body): AngularMotion {
    this.motions[body] ??= this.computeBodyMotion(body);
    return this.motions[body];
  }

  getPointMotion(point: ChartPoint, position: GeoPosition): AngularMotion {
    return point === 'ascendant'
      ? computeAscendantMotion(this.frame, position)
      : this.getBodyMotion(point);
  }

  private computeBodyMotion(body: Body): AngularMotion {
    switch (body) {
      case 'moon':
        return computeMoonMotion(this.frame);
      case 'rahu':
        return computeRahuMotion(this.frame, this.options.node);
      case 'ketu': {
        const { angle, rate } = this.getBodyMotion('rahu');
        return { angle: normalizeDegrees(angle + 180), rate };
      }
      default:
        return this.getPlanetMotion(body);
    }
  }

  private getPlanetMotion(planet: SunOrPlanet): AngularMotion {
    this.geocenter ??= createGeocenter(this.frame);
    const motion = estimatePlanetMotion(planet, this.geocenter);
    if (Math.abs(motion.rate) > MAX_RATE_ERROR) return motion;

    // Near a station the estimate could have the wrong sign, so take a central difference.
    const [earlier, later] = [-DIFFERENCE_MS, DIFFERENCE_MS].map((offset) => {
      const timestamp = this.frame.time.date.getTime() + offset;
      const frame = createSiderealFrame(timestamp, this.options.ayanamsa);
      return estimatePlanetMotion(planet, createGeocenter(frame)).angle;
    });
    const rate = (subtractDegrees(later, earlier) / (2 * DIFFERENCE_MS)) * millisecondsInDay;
    return { angle: motion.angle, rate };
  }
}

export type GetSky = (timestamp: number) => SiderealSky;

/** Keeps the sky of every timestamp, for searches that evaluate several points at the same ones. */
export function createSkyCache(options: CalculationOptions): GetSky {
  const skies = new Map<number, SiderealSky>();
  return (timestamp) => {
    const sky = skies.get(timestamp) ?? new SiderealSky(timestamp, options);
    skies.set(timestamp, sky);
    return sky;
  };
}
