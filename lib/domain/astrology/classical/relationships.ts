import { getHouse, type Planet } from '../zodiac';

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

const RELATIONSHIP_SCORES: Record<Relationship, number> = { friend: 1, neutral: 0, enemy: -1 };
const TEMPORARY_FRIEND_HOUSES = [2, 3, 4, 10, 11, 12];

/** In the order of their scores, from −2 to 2. */
const COMPOUND_RELATIONSHIPS = ['greatEnemy', 'enemy', 'neutral', 'friend', 'greatFriend'] as const;
export type CompoundRelationship = (typeof COMPOUND_RELATIONSHIPS)[number];

export interface Friendship {
  natural: Relationship;
  /** The other planet's sign, counted from the planet's own as the 1st. */
  house: number;
  temporary: Relationship;
  /** The sum of the natural and the temporary relationship, from −2 to 2. */
  score: number;
  compound: CompoundRelationship;
}

/** How `planet` regards a different planet, `other`, in a chart with these `signs`. */
export function getFriendship(
  planet: Planet,
  other: Planet,
  signs: Record<Planet, number>,
): Friendship {
  const natural = getRelationship(planet, other);
  const house = getHouse(signs[other], signs[planet]);
  const temporary = TEMPORARY_FRIEND_HOUSES.includes(house) ? 'friend' : 'enemy';
  const score = RELATIONSHIP_SCORES[natural] + RELATIONSHIP_SCORES[temporary];
  return { natural, house, temporary, score, compound: COMPOUND_RELATIONSHIPS[score + 2] };
}
