import { getHouse, type Body } from '../zodiac';

const SPECIAL_ASPECT_DISTANCES: Partial<Record<Body, readonly number[]>> = {
  mars: [4, 7, 8],
  jupiter: [5, 7, 9],
  saturn: [3, 7, 10],
};

/** The whole signs that `body` aspects, counting its own as the 1st. */
export function getAspectDistances(body: Body): readonly number[] {
  return SPECIAL_ASPECT_DISTANCES[body] ?? [7];
}

/** The houses that `body` aspects from `house`, in ascending order. */
export function getAspectedHouses(body: Body, house: number): number[] {
  return getAspectDistances(body)
    .map((distance) => ((house + distance - 2) % 12) + 1)
    .sort((first, second) => first - second);
}

export function hasAspectOnSign(source: { body: Body; sign: number }, targetSign: number): boolean {
  return getAspectDistances(source.body).includes(getHouse(targetSign, source.sign));
}
