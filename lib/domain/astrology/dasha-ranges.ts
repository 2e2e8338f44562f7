import { getPlacement } from './cast-chart';
import type { ChartWindow } from './chart-window';
import {
  type DashaCycle,
  type DashaSpan,
  divideDashaCycle,
  locateDashaCycle,
} from './dasha-periods';
import { SiderealSky } from './ephemeris/sidereal-sky';
import { resolveValue } from './uncertainty';
import type { Body } from './zodiac';

/** An instant for the stated birth time, and its bounds across the birth window. */
export interface InstantRange {
  nominal: Date;
  earliest: Date;
  latest: Date;
}

export interface DashaRange {
  lord: Body;
  start: InstantRange;
  end: InstantRange;
  periods: DashaRange[];
}

/** The cycle for a birth at any instant of the window. */
export function locateCycleAt(birth: Date, window: ChartWindow): DashaCycle {
  const moon = new SiderealSky(birth.getTime(), window.options).getBodyMotion('moon');
  return locateDashaCycle(moon.angle, birth);
}

/** Null when the birth time is unknown, or the Moon changes nakshatra within the window. */
export function resolveDashas(window: ChartWindow, depth = 2): DashaRange[] | null {
  const nakshatra = resolveValue(window, (chart) => getPlacement(chart, 'moon').nakshatra);
  if (!window.hasBirthTime || !nakshatra.certain) return null;

  // A later birth has used more of the first period, which moves the whole cycle earlier.
  const cycle = locateCycleAt(window.instant, window);
  const earliestShift = locateCycleAt(window.to, window).start - cycle.start;
  const latestShift = locateCycleAt(window.from, window).start - cycle.start;

  const createRange = (instant: Date): InstantRange => ({
    nominal: new Date(Math.max(instant.getTime(), window.instant.getTime())),
    earliest: new Date(Math.max(instant.getTime() + earliestShift, window.from.getTime())),
    latest: new Date(Math.max(instant.getTime() + latestShift, window.to.getTime())),
  });
  const convertSpans = (spans: DashaSpan[]): DashaRange[] =>
    spans
      .filter((span) => span.end.getTime() + latestShift > window.from.getTime())
      .map(({ lord, start, end, periods }) => ({
        lord,
        start: createRange(start),
        end: createRange(end),
        periods: convertSpans(periods),
      }));
  return convertSpans(divideDashaCycle(cycle, depth));
}

export function isPossiblyRunning({ start, end }: DashaRange, now: Date): boolean {
  return start.earliest <= now && now < end.latest;
}

export function isCertainlyRunning({ start, end }: DashaRange, now: Date): boolean {
  return start.latest <= now && now < end.earliest;
}

/** The periods of one level that may be running at `now`; the stated birth time's comes first. */
export function findRunningDashas(ranges: readonly DashaRange[], now: Date): DashaRange[] {
  const isNominal = ({ start, end }: DashaRange): boolean =>
    start.nominal <= now && now < end.nominal;
  const possible = ranges.filter((range) => isPossiblyRunning(range, now));
  return [...possible.filter(isNominal), ...possible.filter((range) => !isNominal(range))];
}
