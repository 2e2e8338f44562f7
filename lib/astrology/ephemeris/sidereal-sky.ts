import { normalizeDegrees } from '../angles';
import type { CalculationOptions } from '../calculation-options';
import type { GeoPosition } from '../input-ranges';
import type { AngularMotion } from '../search/track';
import type { Body } from '../zodiac';
import type { ChartPoint } from '../zodiac-position';
import { computeAscendantMotion } from './ascendant';
import { computeMoonMotion, computeRahuMotion } from './moon';
import { computePlanetMotion, createGeocenter, type Geocenter } from './planets';
import { createSiderealFrame, type SiderealFrame } from './sidereal-frame';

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
        this.geocenter ??= createGeocenter(this.frame);
        return computePlanetMotion(body, this.geocenter);
    }
  }

  getPointMotion(point: ChartPoint, position: GeoPosition): AngularMotion {
    return point === 'ascendant'
      ? computeAscendantMotion(this.frame, position)
      : this.getBodyMotion(point);
  }
}
