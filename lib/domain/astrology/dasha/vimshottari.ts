import { assertInRange, assertInstant } from '../input-ranges';
import { type Body, getNakshatraRuler, VIMSHOTTARI_SEQUENCE } from '../zodiac';
import { locateInZodiac } from '../zodiac-position';
import {
  computeCycleStart,
  type CyclePeriod,
  getDashaYearDays,
  listCyclePeriods,
} from './dasha-cycle';
import { createNakshatraSystem } from './nakshatra-system';

export interface DashaSpan {
  lord: Body;
  start: Date;
  end: Date;
  /** The next level down; empty at the deepest one. */
  periods: DashaSpan[];
}

export const VIMSHOTTARI = createNakshatraSystem({
  id: 'vimshottari',
  shares: VIMSHOTTARI_SEQUENCE,
  roundCount: 1,
  getArc: (nakshatra) => ({ lord: getNakshatraRuler(nakshatra), nakshatras: [nakshatra] }),
});

/**
 * The nine Vimshottari mahadashas from `birth`, for a sidereal `moonLongitude` in degrees.
 * `depth` 2 includes antardashas and 3 pratyantardashas. Periods over before birth are dropped.
 */
export function computeDashaPeriods(
  moonLongitude: number,
  birth: Date,
  depth = 2,
  daysPerYear = getDashaYearDays(),
): DashaSpan[] {
  assertInstant('birth', birth);
  assertInRange('depth', depth, 1, VIMSHOTTARI.levelCount);
  const sequence = VIMSHOTTARI.listMahadashaShares(locateInZodiac(moonLongitude).nakshatra);
  const cycle = { system: VIMSHOTTARI, sequence, daysPerYear };
  const cycleStart = computeCycleStart(cycle, moonLongitude, birth);
  const birthOffset = birth.getTime() - cycleStart;

  const listSpans = (parent?: CyclePeriod<Body>): DashaSpan[] =>
    listCyclePeriods(cycle, parent)
      .filter(({ endOffset }) => endOffset > birthOffset)
      .map((period) => ({
        lord: period.lord,
        start: new Date(cycleStart + Math.max(period.startOffset, birthOffset)),
        end: new Date(cycleStart + period.endOffset),
        periods: period.level + 1 < depth ? listSpans(period) : [],
      }));
  return listSpans();
}
