import { divideCircle, normalizeDegrees } from '../../angles';
import { type Boundary, createLongitudeBoundary, createSeparationBoundary } from '../../boundaries';
import type { ChartWindow } from '../../chart-window';
import { listHalfDays } from '../../half-days';
import { findBoundaryInstants, findEdgeInstants } from '../../resolve-sector';
import { resolveStepFunction, type Uncertain } from '../../uncertainty';
import { getValueRange, sampleWindow, type ValueRange } from '../../value-range';
import { listMonotonicSpans } from '../../window-angle';
import { getWindowSky } from '../../window-sky';
import { listPairs, type Planet, PLANETS } from '../../zodiac';
import { listPartStarts } from '../divisions';
import { computeStrengths, type StrengthId } from './compute-shadbala';
import { getDigPoint } from './dig';
import { measureChartAngles, measureShadbalaFactors, type ShadbalaFactors } from './factors';
import { listTimeLordChanges } from './kala';
import { SAPTAVARGA_DIVISIONS } from './sthana';
import { WAR_ORB_DEGREES } from './yuddha';

export interface ResolvedShadbala {
  /** True when the window touches a day without a sunrise or a sunset. */
  isPolar: boolean;
  /** In virupas. */
  getStrengthRange: (planet: Planet, id: StrengthId) => ValueRange;
  /** For a continuous quantity behind a strength, such as a distance. */
  getFactorRange: (select: (factors: ShadbalaFactors) => number) => ValueRange;
  /** For a discrete fact behind a strength, such as the lord of the hour. */
  resolveFactor: <Value>(select: (factors: ShadbalaFactors) => Value) => Uncertain<Value>;
}

/** The edges of the seven divisions, and the separations at which aspects, wars and phases turn. */
function listPlanetBoundaries(): Boundary[] {
  const divisionEdges = SAPTAVARGA_DIVISIONS.flatMap(listPartStarts);
  const separations = [...divideCircle(12), WAR_ORB_DEGREES];
  return [
    ...PLANETS.map((planet) => createLongitudeBoundary(planet, divisionEdges)),
    ...listPairs(PLANETS).map((pair) => createSeparationBoundary(...pair, separations)),
  ];
}

/** When a planet's directional strength is 0 or 60. The Sun's are also natonnata's extremes. */
function findDigExtremes(chartWindow: ChartWindow): Date[] {
  const spans = listMonotonicSpans(chartWindow, ['ascendant']);
  return PLANETS.flatMap((planet) => {
    function getAngle(timestamp: number): number {
      const sky = getWindowSky(chartWindow, timestamp);
      const digPoint = getDigPoint(planet, measureChartAngles(sky, chartWindow));
      return normalizeDegrees(sky.getBodyMotion(planet).angle - digPoint);
    }
    return findEdgeInstants({ getAngle, spans }, [0, 180]);
  });
}

/** Needs a birth time. The birthplace's clock is `offsetSeconds` east of UTC. */
export function resolveShadbala(chartWindow: ChartWindow, offsetSeconds: number): ResolvedShadbala {
  const halfDays = listHalfDays(chartWindow, offsetSeconds);
  const measureFactors = (instant: Date): ShadbalaFactors =>
    measureShadbalaFactors(getWindowSky(chartWindow, instant.getTime()), chartWindow, halfDays);
  const discontinuities = [
    ...findBoundaryInstants(chartWindow, listPlanetBoundaries()),
    ...findDigExtremes(chartWindow),
    ...halfDays.flatMap(listTimeLordChanges),
  ];
  const samples = sampleWindow(
    chartWindow,
    ({ instant }) => {
      const factors = measureFactors(instant);
      return { factors, strengths: computeStrengths(factors) };
    },
    discontinuities,
  );
  return {
    isPolar: halfDays.some(({ isPolar }) => isPolar),
    getStrengthRange(planet, id) {
      const index = PLANETS.indexOf(planet);
      return getValueRange(samples, ({ strengths }) => strengths[index][id]);
    },
    getFactorRange: (select) => getValueRange(samples, ({ factors }) => select(factors)),
    resolveFactor: (select) =>
      resolveStepFunction(chartWindow, discontinuities, (instant) =>
        select(measureFactors(instant)),
      ),
  };
}
