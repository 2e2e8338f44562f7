import { castChart, getPlacement } from './cast-chart';
import type { ChartWindow } from './chart-window';
import { computeDashaPeriods, type DashaSpan } from './dasha-periods';
import {
  type DashaRange,
  findRunningDashas,
  type InstantRange,
  locateCycleAt,
} from './dasha-ranges';
import { findRoot } from './search/find-root';
import { resolveStepFunction, type Uncertain } from './uncertainty';
import type { Body } from './zodiac';

/** Period ends, at any level, that lie before `now` for some birth times and after it for others. */
function listUndecidedEnds(dashas: readonly DashaRange[], now: Date): InstantRange[] {
  return findRunningDashas(dashas, now).flatMap(({ end, periods }) => [
    ...(end.earliest <= now ? [end] : []),
    ...listUndecidedEnds(periods, now),
  ]);
}

/** The birth time for which a period would end exactly at `now`. */
function findBirthForEnd(chartWindow: ChartWindow, end: InstantRange, now: Date): Date {
  const offsetInCycle = end.latest.getTime() - locateCycleAt(chartWindow.from, chartWindow).start;
  const getTimeLeft = (birth: number): number =>
    locateCycleAt(new Date(birth), chartWindow).start + offsetInCycle - now.getTime();
  const [first, last] = [chartWindow.from.getTime(), chartWindow.to.getTime()].map((timestamp) => ({
    timestamp,
    value: getTimeLeft(timestamp),
  }));
  return new Date(findRoot(getTimeLeft, first, last));
}

function listRunningLords(spans: DashaSpan[], now: Date): Body[] {
  const running = spans.find((span) => now < span.end);
  return running ? [running.lord, ...listRunningLords(running.periods, now)] : [];
}

/**
 * The lords that run at `now`, mahadasha first; empty once the cycle has ended.
 * `dashas` is the result of `resolveDashas(chartWindow, depth)`.
 */
export function resolveRunningLords(
  chartWindow: ChartWindow,
  dashas: readonly DashaRange[],
  now: Date,
  depth = 2,
): Uncertain<Body[]> {
  const births = listUndecidedEnds(dashas, now).map((end) =>
    findBirthForEnd(chartWindow, end, now),
  );
  return resolveStepFunction(chartWindow, births, (birth) =>
    listRunningLords(
      computeDashaPeriods(
        getPlacement(castChart({ ...chartWindow, instant: birth }, chartWindow.options), 'moon')
          .longitude,
        birth,
        depth,
      ),
      now,
    ),
  );
}
