import type { Planet } from '../zodiac';

/** The house in which each planet has full directional strength (dig bala). */
export const DIRECTIONAL_HOUSES: Record<Planet, number> = {
  sun: 10,
  moon: 4,
  mars: 10,
  mercury: 1,
  jupiter: 1,
  venus: 4,
  saturn: 7,
};
