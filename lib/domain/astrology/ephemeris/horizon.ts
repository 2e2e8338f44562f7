import { DEG2RAD, RAD2DEG } from 'astronomy-engine';
import { millisecondsInDay } from 'date-fns/constants';

import type { TimeSpan } from '@/lib/domain/time/time-span';

import { normalizeDegrees } from '../angles';
import type { GeoPosition } from '../input-ranges';
import { findRoot } from '../search/find-root';
import type { Luminaries, Luminary } from './luminaries';

/** In Earth radii: a body's semidiameter divided by its parallax. */
export const LUMINARY_RADII: Record<Luminary, number> = { sun: 109.076, moon: 0.2725 };
const REFRACTION_DEGREES = 34 / 60;

/** Mean rates of the hour angle, in degrees per day. */
const HOUR_ANGLE_RATES: Record<Luminary, number> = { sun: 360, moon: 347.81 };

/** A step at the mean rate can end short of its culmination by up to this many degrees. */
const CULMINATION_TOLERANCE = { sun: 0.2, moon: 3 };

/** Risings and settings at one place: the upper limb, with 34′ of refraction, at sea level. */
export class Horizon {
  private readonly luminaries: Luminaries;
  private readonly position: GeoPosition;

  constructor(luminaries: Luminaries, position: GeoPosition) {
    this.luminaries = luminaries;
    this.position = position;
  }

  /** The first rising in `span`, through `altitude` degrees above the horizon. */
  findRise(body: Luminary, span: TimeSpan, altitude = 0): Date | null {
    return this.findCrossing(body, 1, span, altitude);
  }

  /** The first setting in `span`. */
  findSet(body: Luminary, span: TimeSpan): Date | null {
    return this.findCrossing(body, -1, span);
  }

  /** The first part of `span` in which `body` is above the horizon. */
  findVisibleSpan(body: Luminary, span: TimeSpan): TimeSpan | null {
    const isUp = this.getAltitude(body, span.from.getTime()) >= 0;
    const from = isUp ? span.from : this.findRise(body, span);
    return from && { from, to: this.findSet(body, span) ?? span.to };
  }

  /** For a date without a sunrise: `day` when the Sun is over the observer's hemisphere. */
  getPolarSeason(instant: Date): 'day' | 'night' {
    const declination = this.luminaries.sun.getDeclination(instant.getTime());
    return declination * this.position.latitude > 0 ? 'day' : 'night';
  }

  /** Degrees above the altitude at which `body` rises and sets. */
  private getAltitude(body: Luminary, timestamp: number): number {
    const path = this.luminaries[body];
    const latitude = this.position.latitude * DEG2RAD;
    const declination = path.getDeclination(timestamp) * DEG2RAD;
    const hourAngle = (path.getHourAngle(timestamp) + this.position.longitude) * DEG2RAD;
    const parallax = path.getParallax(timestamp);
    const sine =
      Math.sin(latitude) * Math.sin(declination) +
      Math.cos(latitude) * Math.cos(declination) * Math.cos(hourAngle);
    const altitude = Math.asin(sine) * RAD2DEG - parallax;
    return altitude + LUMINARY_RADII[body] * parallax + REFRACTION_DEGREES;
  }

  /** The next upper or lower culmination. The altitude is monotonic between two of them. */
  private estimateNextCulmination(body: Luminary, timestamp: number): number {
    const hourAngle = this.luminaries[body].getHourAngle(timestamp) + this.position.longitude;
    const tolerance = CULMINATION_TOLERANCE[body];
    const remainingDegrees = 180 + tolerance - (normalizeDegrees(hourAngle + tolerance) % 180);
    return timestamp + Math.round((remainingDegrees / HOUR_ANGLE_RATES[body]) * millisecondsInDay);
  }

  private findCrossing(
    body: Luminary,
    direction: 1 | -1,
    { from, to }: TimeSpan,
    altitude = 0,
  ): Date | null {
    const evaluate = (timestamp: number): number =>
      direction * (this.getAltitude(body, timestamp) - altitude);
    let start = { timestamp: from.getTime(), value: evaluate(from.getTime()) };
    while (start.timestamp < to.getTime()) {
      const timestamp = Math.min(this.estimateNextCulmination(body, start.timestamp), to.getTime());
      const end = { timestamp, value: evaluate(timestamp) };
      if (start.value < 0 && end.value >= 0) return new Date(findRoot(evaluate, start, end));
      start = end;
    }
    return null;
  }
}
