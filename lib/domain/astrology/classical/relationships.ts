import type { Planet } from '../zodiac';

export type Relationship = 'friend' | 'neutral' | 'enemy';

/** Parashara's natural (naisargika) relationships. A planet in neither list is neutral. */
export const NATURAL_RELATIONSHIPS: Record<Planet, { friends: Planet[]; enemies: Planet[] }> = {
  sun: { friends: ['moon', 'mars', 'jupiter'], enemies: ['venus', 'saturn'] },
  moon: { friends: ['sun', 'mercury'], enemies: [] },
  mars: { friends: ['sun', 'moon', 'jupiter'], enemies: ['mercury'] },
  mercury: { friends: ['sun', 'venus'], enemies: ['moon'] },
  jupiter: { friends: ['sun', 'moon', 'mars'], enemies: ['mercury', 'venus'] },
  venus: { friends: ['mercury', 'saturn'], enemies: ['sun', 'moon'] },
  saturn: { friends: ['mercury', 'venus'], enemies: ['sun', 'moon', 'mars'] },
};

/** How `planet` regards `other`, which is not always mutual. A planet is its own friend. */
export function getRelationship(planet: Planet, other: Planet): Relationship {
  const { friends, enemies } = NATURAL_RELATIONSHIPS[planet];
  if (planet === other || friends.includes(other)) return 'friend';
  return enemies.includes(other) ? 'enemy' : 'neutral';
}
