import { normalizeDegrees } from '../../angles';
import { type Planet, PLANETS } from '../../zodiac';
import { isShadbalaBenefic, type ShadbalaFactors } from './factors';

/** An aspect's virupas at each multiple of 30° ahead of the aspecting planet, from 0° to 360°. */
const ASPECT_VIRUPAS = [0, 0, 15, 45, 30, 0, 60, 45, 30, 15, 0, 0, 0];

/** Added over the 30° that follow each of `starts`. */
const SPECIAL_ASPECTS: Partial<Record<Planet, { starts: number[]; virupas: number }>> = {
  mars: { starts: [90, 210], virupas: 15 },
  jupiter: { starts: [120, 240], virupas: 30 },
  saturn: { starts: [60, 270], virupas: 45 },
};

/** The aspect of `source` on `target` in virupas: positive from a benefic, negative from a malefic. */
export function getSignedAspect(source: Planet, target: Planet, factors: ShadbalaFactors): number {
  const angle = normalizeDegrees(factors.longitudes[target] - factors.longitudes[source]);
  const index = Math.floor(angle / 30);
  const slope = (ASPECT_VIRUPAS[index + 1] - ASPECT_VIRUPAS[index]) / 30;
  const special = SPECIAL_ASPECTS[source];
  const bonus = special?.starts.includes(30 * index) ? special.virupas : 0;
  const virupas = ASPECT_VIRUPAS[index] + slope * (angle % 30) + bonus;
  return isShadbalaBenefic(source, factors) ? virupas : -virupas;
}

/** Aspectual strength, in virupas. A planet's aspect on itself is 0. */
export function computeDrik(planet: Planet, factors: ShadbalaFactors): number {
  return PLANETS.reduce((sum, source) => sum + getSignedAspect(source, planet, factors), 0) / 4;
}
