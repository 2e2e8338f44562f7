import { type CalculationOptions, DEFAULT_CALCULATION_OPTIONS } from '../../calculation-options';
import type { ChartInput } from '../../cast-chart';
import { estimateUtcOffset } from '../../date-line';
import { SiderealSky } from '../../ephemeris/sidereal-sky';
import { listHalfDays } from '../../half-days';
import { assertGeoPosition, assertInstant } from '../../input-ranges';
import { type Planet, PLANETS } from '../../zodiac';
import { mapPlanets } from '../chart-signs';
import { getCheshtaAngle } from './cheshta';
import { computeDig } from './dig';
import { computeDrik } from './drik';
import { measureShadbalaFactors, type ShadbalaFactors } from './factors';
import { computeKalaParts, getTimeLords, type KALA_PARTS } from './kala';
import { computeSthanaParts, type STHANA_PARTS } from './sthana';
import { computeYuddha } from './yuddha';

export const SHADBALA_PARTS = ['sthana', 'dig', 'kala', 'cheshta', 'naisargika', 'drik'] as const;

export type StrengthId =
  'total' | (typeof SHADBALA_PARTS | typeof STHANA_PARTS | typeof KALA_PARTS)[number];

/** Every figure is in virupas. */
export type PlanetStrength = { body: Planet } & Record<StrengthId, number>;

export const VIRUPAS_PER_RUPA = 60;

// prettier-ignore
export const MINIMUM_RUPAS: Record<Planet, number> = {
  sun: 5, moon: 6, mars: 5, mercury: 7, jupiter: 6.5, venus: 5.5, saturn: 5,
};

// prettier-ignore
const BRIGHTNESS_RANKS: Record<Planet, number> = {
  sun: 7, moon: 6, mars: 2, mercury: 3, jupiter: 4, venus: 5, saturn: 1,
};

function sumParts(parts: Record<string, number>): number {
  return Object.values(parts).reduce((sum, virupas) => sum + virupas);
}

/** In the order of `PLANETS`. */
export function computeStrengths(factors: ShadbalaFactors): PlanetStrength[] {
  const lords = getTimeLords(factors);
  const sthanaParts = mapPlanets((planet) => computeSthanaParts(planet, factors));
  const kalaParts = mapPlanets((planet) => computeKalaParts(planet, factors, lords));
  const getWarStrength = (planet: Planet): number =>
    sumParts({ ...sthanaParts[planet], ...kalaParts[planet], ayana: 0 }) +
    computeDig(planet, factors);

  return PLANETS.map((body) => {
    const yuddha = computeYuddha(body, factors, getWarStrength);
    const parts = {
      sthana: sumParts(sthanaParts[body]),
      dig: computeDig(body, factors),
      kala: sumParts(kalaParts[body]) + yuddha,
      cheshta: getCheshtaAngle(body, factors) / 3,
      naisargika: (60 * BRIGHTNESS_RANKS[body]) / 7,
      drik: computeDrik(body, factors),
    };
    const total = sumParts(parts);
    return { body, total, ...parts, ...sthanaParts[body], ...kalaParts[body], yuddha };
  });
}

/**
 * Shadbala by B.V. Raman's rules, from the Sun to Saturn. `utcOffsetSeconds` decides the weekday. Its
 * default is local mean time, on the position's side of the date line.
 */
export function computeShadbala(
  input: ChartInput & { utcOffsetSeconds?: number },
  options: CalculationOptions = DEFAULT_CALCULATION_OPTIONS,
): PlanetStrength[] {
  assertInstant('instant', input.instant);
  assertGeoPosition(input);
  const { instant, utcOffsetSeconds = estimateUtcOffset(input, instant) } = input;
  const halfDays = listHalfDays({ ...input, from: instant, to: instant }, utcOffsetSeconds);
  const sky = new SiderealSky(instant.getTime(), options);
  return computeStrengths(measureShadbalaFactors(sky, input, halfDays));
}
