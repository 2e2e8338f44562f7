import { getPlacement } from '../cast-chart';
import { type ChartWindow, isExactWindow } from '../chart-window';
import { SiderealSky } from '../ephemeris/sidereal-sky';
import { resolveValue } from '../uncertainty';
import {
  computeCycleStart,
  type CyclePeriod,
  type DashaCycle,
  getDashaYearDays,
  listCyclePeriods,
} from './dasha-cycle';
import type { DashaLord, DashaSystem } from './dasha-system';

/** An instant for the stated birth time, and its bounds across the birth window. */
export interface InstantRange {
  nominal: Date;
  earliest: Date;
  latest: Date;
}

/** A cycle anchored to a birth window. `listDashaPeriods` computes its periods on demand. */
export interface DashaTimeline<Lord extends DashaLord = DashaLord> extends DashaCycle<Lord> {
  birth: InstantRange;
  cycleStart: InstantRange;
  /** The levels that the birth window supports. */
  levelCount: number;
}

/** A period with its dates, neither of which precedes birth. */
export interface DashaRange<Lord extends DashaLord = DashaLord> extends CyclePeriod<Lord> {
  start: InstantRange;
  end: InstantRange;
}

/** An uncertain birth time can move a pratyantardasha by more than its length. */
const UNCERTAIN_LEVEL_COUNT = 2;

/** The start of `cycle`, in Unix milliseconds, for a `birth` inside `chartWindow`. */
export function findCycleStart(cycle: DashaCycle, chartWindow: ChartWindow, birth: Date): number {
  const moon = new SiderealSky(birth.getTime(), chartWindow.options).getBodyMotion('moon');
  return computeCycleStart(cycle, moon.angle, birth);
}

/** Null without a birth time, or when the Moon's nakshatra or the system's sequence is uncertain. */
export function resolveDashas<Lord extends DashaLord>(
  chartWindow: ChartWindow,
  system: DashaSystem<Lord>,
): DashaTimeline<Lord> | null {
  const nakshatra = resolveValue(chartWindow, (chart) => getPlacement(chart, 'moon').nakshatra);
  if (!chartWindow.hasBirthTime || !nakshatra.certain) return null;
  const sequence = system.resolveSequence(chartWindow);
  if (!sequence.certain) return null;

  const daysPerYear = getDashaYearDays(chartWindow.options.dashaYear);
  const cycle = { system, sequence: sequence.value, daysPerYear };
  const { instant, from, to } = chartWindow;
  const isExact = isExactWindow(chartWindow);
  // The cycle's start is monotonic in the birth time, so `from` and `to` bound it.
  const births = isExact ? [instant] : [instant, from, to];
  const starts = births.map((birth) => findCycleStart(cycle, chartWindow, birth));
  return {
    ...cycle,
    birth: { nominal: instant, earliest: from, latest: to },
    cycleStart: {
      nominal: new Date(starts[0]),
      earliest: new Date(Math.min(...starts)),
      latest: new Date(Math.max(...starts)),
    },
    levelCount: isExact ? system.levelCount : UNCERTAIN_LEVEL_COUNT,
  };
}

function convertOffset({ birth, cycleStart }: DashaTimeline, offset: number): InstantRange {
  const getInstant = (bound: keyof InstantRange): Date =>
    new Date(Math.max(cycleStart[bound].getTime() + offset, birth[bound].getTime()));
  return {
    nominal: getInstant('nominal'),
    earliest: getInstant('earliest'),
    latest: getInstant('latest'),
  };
}

export function hasSubPeriods({ levelCount }: DashaTimeline, { level }: CyclePeriod): boolean {
  return level + 1 < levelCount;
}

/** The mahadashas, or the parts of `parent`, except those that end before every possible birth. */
export function listDashaPeriods<Lord extends DashaLord>(
  timeline: DashaTimeline<Lord>,
  parent?: CyclePeriod<Lord>,
): DashaRange<Lord>[] {
  if (parent && !hasSubPeriods(timeline, parent)) return [];
  const minBirthOffset = timeline.birth.earliest.getTime() - timeline.cycleStart.latest.getTime();
  return listCyclePeriods(timeline, parent)
    .filter(({ endOffset }) => endOffset > minBirthOffset)
    .map((period) => ({
      ...period,
      start: convertOffset(timeline, period.startOffset),
      end: convertOffset(timeline, period.endOffset),
    }));
}
