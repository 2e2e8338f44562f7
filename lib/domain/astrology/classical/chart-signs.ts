import { getPlacement, type DiscreteChart } from '../cast-chart';
import { PLANETS, type Planet } from '../zodiac';
import type { ChartPoint } from '../zodiac-position';

/** The sign (0 to 11) of the ascendant and of each of the nine bodies. */
export type ChartSigns = Record<ChartPoint, number>;

export function mapPlanets<Value>(getValue: (planet: Planet) => Value): Record<Planet, Value> {
  const entries = PLANETS.map((planet) => [planet, getValue(planet)]);
  return Object.fromEntries(entries) as Record<Planet, Value>;
}

export function getChartSigns(chart: DiscreteChart): ChartSigns {
  return {
    ascendant: chart.ascendant.sign,
    ...mapPlanets((planet) => getPlacement(chart, planet).sign),
    rahu: getPlacement(chart, 'rahu').sign,
    ketu: getPlacement(chart, 'ketu').sign,
  };
}
