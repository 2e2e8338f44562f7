import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { TimeSpan } from '@/lib/domain/time/time-span';

import { getSectorIndex } from '../angles';
import type { ChartWindow } from '../chart-window';
import { findCrossings } from '../search/find-crossings';
import { createWindowTrack } from '../search/point-tracks';
import { scanTrack } from '../search/track';
import { combineUncertain, type Uncertain } from '../uncertainty';
import { BODIES, getHouse } from '../zodiac';
import { CHART_POINTS, type ChartPoint } from '../zodiac-position';
import {
  type DivisionalPosition,
  resolveDivisionalPosition,
  resolveVargottama,
} from './divisional-position';
import { listDivisionEdges, NAVAMSA, type Division } from './divisions';

export interface DivisionPlacement extends DivisionalPosition {
  point: ChartPoint;
  /** Null when the division has no ascendant. */
  house: Uncertain<number> | null;
  /** Null in divisions other than the two that define it, D1 and D9. */
  vargottama: Uncertain<boolean> | null;
}

export interface ResolvedDivision {
  /** False when the birth time is unknown, or too vague for this division. */
  hasAscendant: boolean;
  ascendantInterval: TimeSpan | null;
  /** The ascendant, if there is one, and then the nine bodies. */
  placements: DivisionPlacement[];
}

export const ASCENDANT_SEARCH_HOURS = 12;
/** Even a time recorded as exact can be off by this much. */
const CLOCK_ERROR_MINUTES = 2;
/**
 * 99% of approximate positions are within 85 km. At 35°N, India's worst case, 85 km moves a sign's
 * rising by up to 4.3 minutes: 3.7 for a shift to the east, combined with 2.1 to the north.
 */
const POSITION_ERROR_MINUTES = 5;
/** A division's ascendant is shown only if it holds for this share of the birth window. */
const MIN_WINDOW_SHARE = 1 / 3;

/**
 * The span around the stated birth time in which a division's ascendant keeps its sign. Null when an
 * end is more than `ASCENDANT_SEARCH_HOURS` away, which happens near the poles.
 */
export function findAscendantInterval(
  chartWindow: ChartWindow,
  division: Division,
): TimeSpan | null {
  const edges = listDivisionEdges(division);
  const sector = getSectorIndex(chartWindow.chart.ascendant.longitude, edges);
  const sectorEdges = [edges[sector], edges[(sector + 1) % edges.length]].sort(
    (left, right) => left - right,
  );
  const track = createWindowTrack('ascendant', chartWindow, chartWindow.options);
  const getAngle = (timestamp: number): number => track.getMotion(timestamp).angle;
  const findChanges = (start: number, end: number): Date[] =>
    findCrossings(getAngle, scanTrack(track, new Date(start), new Date(end)), sectorEdges).map(
      (crossing) => crossing.instant,
    );

  const birth = chartWindow.instant.getTime();
  const searchLength = ASCENDANT_SEARCH_HOURS * millisecondsInHour;
  const from = findChanges(birth - searchLength, birth).pop();
  const to = findChanges(birth, birth + searchLength).shift();
  return from && to ? { from, to } : null;
}

/** How close to an exact birth time a change of the ascendant must be to deserve a warning. */
export function getNearChangeMinutes(isPositionApproximate?: boolean | null): number {
  return CLOCK_ERROR_MINUTES + (isPositionApproximate ? POSITION_ERROR_MINUTES : 0);
}

export function isNearAscendantChange(
  { from, to }: TimeSpan,
  instant: Date,
  minutes: number,
): boolean {
  const margin = Math.min(instant.getTime() - from.getTime(), to.getTime() - instant.getTime());
  return margin < minutes * millisecondsInMinute;
}

function hasEnoughOverlap({ from, to }: TimeSpan, chartWindow: ChartWindow): boolean {
  const [windowStart, windowEnd] = [chartWindow.from.getTime(), chartWindow.to.getTime()];
  const overlap = Math.min(to.getTime(), windowEnd) - Math.max(from.getTime(), windowStart);
  return overlap >= MIN_WINDOW_SHARE * (windowEnd - windowStart);
}

export function resolveDivision(chartWindow: ChartWindow, division: Division): ResolvedDivision {
  const ascendantInterval = chartWindow.hasBirthTime
    ? findAscendantInterval(chartWindow, division)
    : null;
  // D1 is the birth chart, which is drawn for every approximate time.
  const hasAscendant =
    chartWindow.hasBirthTime &&
    (division === 1 || hasEnoughOverlap(ascendantInterval ?? chartWindow, chartWindow));
  const points = hasAscendant ? CHART_POINTS : BODIES;
  const positions = points.map((point) => resolveDivisionalPosition(chartWindow, point, division));

  const placements = points.map((point, index) => ({
    point,
    ...positions[index],
    house: hasAscendant
      ? combineUncertain([positions[index].sign, positions[0].sign], getHouse)
      : null,
    vargottama:
      division === 1 || division === NAVAMSA ? resolveVargottama(chartWindow, point) : null,
  }));
  return { hasAscendant, ascendantInterval, placements };
}
