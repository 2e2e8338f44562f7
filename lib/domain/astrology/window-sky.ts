import { getPointPosition } from './cast-chart';
import type { ChartWindow } from './chart-window';
import { createSkyCache, type GetSky, type SiderealSky } from './ephemeris/sidereal-sky';
import type { ChartPoint } from './zodiac-position';

/** The rules of one window ask for the same instants, above all for its ends and its middle. */
const SKY_CACHES = new WeakMap<ChartWindow, GetSky>();

export function getWindowSky(chartWindow: ChartWindow, timestamp: number): SiderealSky {
  let getSky = SKY_CACHES.get(chartWindow);
  if (!getSky) {
    getSky = createSkyCache(chartWindow.options);
    SKY_CACHES.set(chartWindow, getSky);
  }
  return getSky(timestamp);
}

/** The sidereal longitude of `point` for a birth at `timestamp`, in Unix milliseconds. */
export function getWindowLongitude(
  chartWindow: ChartWindow,
  point: ChartPoint,
  timestamp: number,
): number {
  return timestamp === chartWindow.instant.getTime()
    ? getPointPosition(chartWindow.chart, point).longitude
    : getWindowSky(chartWindow, timestamp).getPointMotion(point, chartWindow).angle;
}
