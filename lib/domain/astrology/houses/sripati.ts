import { getMidpoint, normalizeDegrees } from '../angles';
import type { ChartWindow } from '../chart-window';
import { computeAscendantMotion } from '../ephemeris/ascendant';
import type { GeoPosition } from '../input-ranges';
import { type LongitudeRange, resolveAngleRange } from '../longitude-range';
import type { Uncertain } from '../uncertainty';
import { createPointAngle, type WindowAngle } from '../window-angle';
import { getWindowSky } from '../window-sky';
import { BODIES } from '../zodiac';
import { computeMidheaven } from './cusps';
import { createCuspAngles, resolveCuspHouse } from './window-cusps';

/** Sidereal degrees. */
export interface ChartAngles {
  ascendant: number;
  midheaven: number;
}

export interface ResolvedSripati {
  /** From house 1. A house ends where the next one starts. */
  starts: LongitudeRange[];
  middles: LongitudeRange[];
  /** In the order of `BODIES`. */
  bodyHouses: Uncertain<number>[];
}

/** The middles trisect the quadrants between the ascendant, imum coeli, descendant and midheaven. */
export function getSripatiMiddle(house: number, { ascendant, midheaven }: ChartAngles): number {
  const corners = [ascendant, midheaven + 180, ascendant + 180, midheaven, ascendant];
  const quadrant = Math.floor((house - 1) / 3);
  const quadrantLength = normalizeDegrees(corners[quadrant + 1] - corners[quadrant]);
  return normalizeDegrees(corners[quadrant] + (((house - 1) % 3) * quadrantLength) / 3);
}

export function getSripatiStart(house: number, angles: ChartAngles): number {
  const previousHouse = house === 1 ? 12 : house - 1;
  return getMidpoint(getSripatiMiddle(previousHouse, angles), getSripatiMiddle(house, angles));
}

/** Needs a birth time, and a birthplace that `hasQuadrantHouses`. */
export function resolveSripati(chartWindow: ChartWindow): ResolvedSripati {
  const { frame } = getWindowSky(chartWindow, chartWindow.instant.getTime());
  const computeAngles = (position: GeoPosition): ChartAngles => ({
    ascendant: computeAscendantMotion(frame, position).angle,
    midheaven: computeMidheaven(frame, position),
  });
  const createAngles = (getLongitude: typeof getSripatiStart): WindowAngle[] =>
    createCuspAngles(chartWindow, (house, position) =>
      getLongitude(house, computeAngles(position)),
    );

  const starts = createAngles(getSripatiStart);
  return {
    starts: starts.map(resolveAngleRange),
    middles: createAngles(getSripatiMiddle).map(resolveAngleRange),
    bodyHouses: BODIES.map((body) =>
      resolveCuspHouse(chartWindow, createPointAngle(chartWindow, body), starts),
    ),
  };
}
