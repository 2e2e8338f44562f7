import type { ChartWindow } from '../chart-window';
import { mapUncertain, resolveValue, type Uncertain } from '../uncertainty';
import { getHouse, PLANETS, SIGN_IDS, type Planet } from '../zodiac';
import { ASHTAKAVARGA_TABLE } from './ashtakavarga-table';
import { getChartSigns, mapPlanets, type ChartSigns } from './chart-signs';

export const ASHTAKAVARGA_CONTRIBUTORS = [...PLANETS, 'ascendant'] as const;

/** Each list has twelve entries, from Aries. */
export interface AshtakavargaPoints<Count = number> {
  total: Count[];
  byBody: Record<Planet, Count[]>;
}

function countPoints(signs: ChartSigns, planet: Planet, sign: number): number {
  return ASHTAKAVARGA_CONTRIBUTORS.filter((contributor) =>
    ASHTAKAVARGA_TABLE[planet][contributor].includes(getHouse(sign, signs[contributor])),
  ).length;
}

/** Points before any reduction. Throws a RangeError unless every sign is an integer from 0 to 11. */
export function computeAshtakavargaPoints(signs: ChartSigns): AshtakavargaPoints {
  for (const contributor of ASHTAKAVARGA_CONTRIBUTORS) {
    const sign = signs[contributor];
    if (!Number.isInteger(sign) || sign < 0 || sign > 11) {
      throw new RangeError(`${contributor} must be a sign from 0 to 11, received ${sign}`);
    }
  }
  const byBody = mapPlanets((planet) =>
    SIGN_IDS.map((_, sign) => countPoints(signs, planet, sign)),
  );
  const total = SIGN_IDS.map((_, sign) =>
    PLANETS.reduce((sum, planet) => sum + byBody[planet][sign], 0),
  );
  return { total, byBody };
}

/** Each count resolved on its own. Null without a birth time, because the ascendant contributes. */
export function resolveAshtakavarga(
  chartWindow: ChartWindow,
): AshtakavargaPoints<Uncertain<number>> | null {
  if (!chartWindow.hasBirthTime) return null;
  const points = mapUncertain(resolveValue(chartWindow, getChartSigns), computeAshtakavargaPoints);
  const splitBySign = (
    selectCounts: (value: AshtakavargaPoints) => number[],
  ): Uncertain<number>[] =>
    SIGN_IDS.map((_, sign) => mapUncertain(points, (value) => selectCounts(value)[sign]));
  return {
    total: splitBySign(({ total }) => total),
    byBody: mapPlanets((planet) => splitBySign(({ byBody }) => byBody[planet])),
  };
}
