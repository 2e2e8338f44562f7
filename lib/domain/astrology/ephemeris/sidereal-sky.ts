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

/** Sidereal longitudes at one instant. Work that bodies share is done once, on first use. */
export class SiderealSky {
  readonly frame: SiderealFrame;
  private readonly options: CalculationOptions;
  private geocenter?: Geocenter;
  private rahu?: AngularMotion;

  constructor(timestamp: number, options: CalculationOptions) {
    this.frame = createSiderealFrame(timestamp, options.ayanamsa);
    this.options = options;
  }

  getBodyMotion(body: Body): AngularMotion {
    switch (body) {
      case 'moon':
        return computeMoonMotion(this.frame);
      case 'rahu':
        this.rahu ??= computeRahuMotion(this.frame, this.options.node);
        return this.rahu;
      case 'ketu': {
        const { angle, rate } = this.getBodyMotion('rahu');
        return { angle: normalizeDegrees(angle + 180), rate };
      }
      default:
        return this.getPlanetMotion(body);
    }
  }

  getPointMotion(point: ChartPoint, position: GeoPosition): AngularMotion {
    return point === 'ascendant'
      ? computeAscendantMotion(this.frame, position)
      : this.getBodyMotion(point);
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
