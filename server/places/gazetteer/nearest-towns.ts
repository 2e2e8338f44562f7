import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Position, Town } from './merge-towns';

export type NearestTownFinder = (position: Position, count: number) => Town[];

/** The finder returns the `count` nearest of `towns`, nearest first. */
export function createNearestTownFinder(towns: Town[]): NearestTownFinder {
  const index = new KDBush(towns.length);
  for (const { longitude, latitude } of towns) index.add(longitude, latitude);
  index.finish();
  return ({ longitude, latitude }, count) =>
    around(index, longitude, latitude, count).map((townIndex) => towns[townIndex]);
}
