import { millisecondsInDay } from 'date-fns/constants';

import { divideCircle, normalizeDegrees } from '../angles';
import type { ChartWindow } from '../chart-window';
import { SIDEREAL_DEGREES_PER_DAY } from '../ephemeris/ascendant';
import type { GeoPosition } from '../input-ranges';
import { resolveAngleSector } from '../resolve-sector';
import { mapUncertain, type Uncertain } from '../uncertainty';
import { listMonotonicSpans, type WindowAngle } from '../window-angle';
import { HOUSE_NUMBERS } from './cusps';

const HOUSE_EDGES = divideCircle(12);

/**
 * One angle for each house. A later birth is treated as a birth further east, so that `computeCusp`
 * can keep the frame of the nominal instant, which drifts by under 0.1″ in three hours.
 */
export function createCuspAngles(
  chartWindow: ChartWindow,
  computeCusp: (house: number, position: GeoPosition) => number,
): WindowAngle[] {
  const { instant, latitude, longitude } = chartWindow;
  const spans = listMonotonicSpans(chartWindow, ['ascendant']);
  return HOUSE_NUMBERS.map((house) => ({
    spans,
    getAngle(timestamp) {
      const days = (timestamp - instant.getTime()) / millisecondsInDay;
      return computeCusp(house, {
        latitude,
        longitude: longitude + days * SIDEREAL_DEGREES_PER_DAY,
      });
    },
  }));
}

/** `longitude` on a circle on which every house spans 30°, from the start of the first. */
function getHouseAngle(longitude: number, starts: number[]): number {
  const arcs = starts.map((start) => normalizeDegrees(longitude - start));
  const index = arcs.indexOf(Math.min(...arcs));
  const houseLength = normalizeDegrees(starts[(index + 1) % 12] - starts[index]);
  return normalizeDegrees(30 * (index + arcs[index] / houseLength));
}

/** The house (1 to 12) that holds `body`, where each house begins at its entry of `starts`. */
export function resolveCuspHouse(
  chartWindow: ChartWindow,
  body: WindowAngle,
  starts: WindowAngle[],
): Uncertain<number> {
  const getAngle = (timestamp: number): number =>
    getHouseAngle(
      body.getAngle(timestamp),
      starts.map((start) => start.getAngle(timestamp)),
    );
  // A cusp moves faster than any body, so `getAngle` is monotonic within the cusps' spans too.
  const sector = resolveAngleSector(chartWindow, { getAngle, spans: starts[0].spans }, HOUSE_EDGES);
  return mapUncertain(sector, ({ index }) => index + 1);
}
