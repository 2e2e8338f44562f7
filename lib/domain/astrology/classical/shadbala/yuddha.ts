import { getArcDistance, subtractDegrees } from '../../angles';
import type { Planet } from '../../zodiac';
import type { ShadbalaFactors } from './factors';

export const WAR_ORB_DEGREES = 1;

const WAR_PLANETS = ['mars', 'mercury', 'jupiter', 'venus', 'saturn'] as const;
type WarPlanet = (typeof WAR_PLANETS)[number];

// prettier-ignore
const DISC_DIAMETERS: Record<WarPlanet, number> = {
  mars: 9.4, mercury: 6.6, jupiter: 190.4, venus: 16.6, saturn: 158,
};

function isWarPlanet(planet: Planet): planet is WarPlanet {
  return planet in DISC_DIAMETERS;
}

export function listWarOpponents(planet: Planet, { longitudes }: ShadbalaFactors): WarPlanet[] {
  if (!isWarPlanet(planet)) return [];
  return WAR_PLANETS.filter(
    (other) =>
      other !== planet && getArcDistance(longitudes[planet], longitudes[other]) < WAR_ORB_DEGREES,
  );
}

/** Virupas won or lost in planetary wars. The planet at the lower longitude wins. */
export function computeYuddha(
  planet: Planet,
  factors: ShadbalaFactors,
  getStrength: (planet: Planet) => number,
): number {
  if (!isWarPlanet(planet)) return 0;
  return listWarOpponents(planet, factors).reduce((sum, opponent) => {
    const strengthDifference = getStrength(planet) - getStrength(opponent);
    const discDifference = DISC_DIAMETERS[planet] - DISC_DIAMETERS[opponent];
    const lead = subtractDegrees(factors.longitudes[opponent], factors.longitudes[planet]);
    return sum + Math.sign(lead) * Math.abs(strengthDifference / discDifference);
  }, 0);
}
