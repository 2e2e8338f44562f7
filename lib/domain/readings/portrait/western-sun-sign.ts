import {
  divideCircle,
  mapUncertain,
  normalizeDegrees,
  resolveSector,
  type ChartWindow,
  type Uncertain,
} from '@/lib/domain/astrology';

/** The Sun's sign in the tropical zodiac. The ayanamsa changes by under 1″ within a window. */
export function resolveWesternSunSign(chartWindow: ChartWindow): Uncertain<number> {
  const sector = resolveSector(chartWindow, {
    points: ['sun'],
    getAngle: (getLongitude) => normalizeDegrees(getLongitude('sun') + chartWindow.chart.ayanamsa),
    edges: divideCircle(12),
  });
  return mapUncertain(sector, ({ index }) => index);
}
