import type { ChartWindow } from '../chart-window';
import { findRoot } from '../search/find-root';
import { resolveStepFunction, type Uncertain } from '../uncertainty';
import type { DashaLord } from './dasha-system';
import {
  type DashaRange,
  type DashaTimeline,
  findCycleStart,
  listDashaPeriods,
} from './dasha-timeline';

/** Clamps `now` to the window's end: a profile born after 12:00 today has no period at noon. */
export function clampToBirth(now: Date, chartWindow: ChartWindow): Date {
  return now < chartWindow.to ? chartWindow.to : now;
}

export function isPossiblyRunning({ start, end }: DashaRange, now: Date): boolean {
  return start.earliest <= now && now < end.latest;
}

export function isCertainlyRunning({ start, end }: DashaRange, now: Date): boolean {
  return start.latest <= now && now < end.earliest;
}

/** The period of each level that holds `offset`, in milliseconds from the cycle's start. */
function listPeriodsAtOffset<Lord extends DashaLord>(
  timeline: DashaTimeline<Lord>,
  offset: number,
  parent?: DashaRange<Lord>,
): DashaRange<Lord>[] {
  const period = listDashaPeriods(timeline, parent).find(({ endOffset }) => offset < endOffset);
  return period ? [period, ...listPeriodsAtOffset(timeline, offset, period)] : [];
}

/** The periods at `now` for the stated birth time, mahadasha first; none after the cycle's end. */
export function listRunningPeriods<Lord extends DashaLord>(
  timeline: DashaTimeline<Lord>,
  now: Date,
): DashaRange<Lord>[] {
  return listPeriodsAtOffset(timeline, now.getTime() - timeline.cycleStart.nominal.getTime());
}

/** The periods, at any level, that have ended by `now` for only some birth times. */
function listPossiblyEndedPeriods(
  timeline: DashaTimeline,
  now: Date,
  parent?: DashaRange,
): DashaRange[] {
  return listDashaPeriods(timeline, parent)
    .filter((period) => isPossiblyRunning(period, now))
    .flatMap((period) => [
      ...(period.end.earliest <= now ? [period] : []),
      ...listPossiblyEndedPeriods(timeline, now, period),
    ]);
}

/** The lords at `now` across the window, mahadasha first; none after the cycle's end. */
export function resolveRunningLords<Lord extends DashaLord>(
  chartWindow: ChartWindow,
  timeline: DashaTimeline<Lord>,
  now: Date,
): Uncertain<Lord[]> {
  const instant = clampToBirth(now, chartWindow);
  const getOffset = (birthTimestamp: number): number =>
    instant.getTime() - findCycleStart(timeline, chartWindow, new Date(birthTimestamp));

  // Each step is the birth time for which a period would end exactly at `instant`.
  const steps = listPossiblyEndedPeriods(timeline, instant).map(({ endOffset }) => {
    const getTimeLeft = (birthTimestamp: number): number => endOffset - getOffset(birthTimestamp);
    const [first, last] = [chartWindow.from.getTime(), chartWindow.to.getTime()].map(
      (timestamp) => ({
        timestamp,
        value: getTimeLeft(timestamp),
      }),
    );
    return new Date(findRoot(getTimeLeft, first, last));
  });
  return resolveStepFunction(chartWindow, steps, (birth) =>
    listPeriodsAtOffset(timeline, getOffset(birth.getTime())).map(({ lord }) => lord),
  );
}
