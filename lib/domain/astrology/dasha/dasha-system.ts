import type { ChartWindow } from '../chart-window';
import type { Uncertain } from '../uncertainty';
import { type Body, SIGN_IDS, type SignId } from '../zodiac';

/** The ruler of a period. */
export type DashaLord = Body | SignId;

export interface DashaShare<Lord extends DashaLord = DashaLord> {
  lord: Lord;
  years: number;
}

/** The rules of one system. Dates, ranges and running periods are derived from them. */
export interface DashaSystem<Lord extends DashaLord = DashaLord> {
  id: string;
  /** 2 ends with antardashas, and 3 with pratyantardashas. */
  levelCount: 2 | 3;
  /** The mahadashas at full length, from the one running at birth. A lord may recur. */
  resolveSequence(chartWindow: ChartWindow): Uncertain<DashaShare<Lord>[]>;
  /** The parts of a period of `lord`, in order. They divide it in proportion to their `years`. */
  listSubPeriodShares(lord: Lord): DashaShare<Lord>[];
  /**
   * The fraction of the first mahadasha that precedes birth, for a sidereal longitude in degrees.
   * Absent when that mahadasha starts at birth.
   */
  getElapsedFraction?(moonLongitude: number): number;
}

export function isSignLord(lord: DashaLord): lord is SignId {
  return SIGN_IDS.some((id) => id === lord);
}

/** One round of `shares`, starting at `firstLord`. */
export function rotateShares(
  shares: readonly DashaShare<Body>[],
  firstLord: Body,
): DashaShare<Body>[] {
  const index = shares.findIndex(({ lord }) => lord === firstLord);
  return shares.slice(index).concat(shares.slice(0, index));
}
