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
export function locateCycleAt(birth: Date, chartWindow: ChartWindow): DashaCycle {
  const moon = new SiderealSky(birth.getTime(), chartWindow.options).getBodyMotion('moon');
  return locateDashaCycle(moon.angle, birth);
}

/** Null when the birth time is unknown, or the Moon changes nakshatra within the window. */
export function resolveDashas(chartWindow: ChartWindow, depth = 2): DashaRange[] | null {
  const nakshatra = resolveValue(chartWindow, (chart) => getPlacement(chart, 'moon').nakshatra);
  if (!chartWindow.hasBirthTime || !nakshatra.certain) return null;

  // A later birth has used more of the first period, which moves the whole cycle earlier.
  const cycle = locateCycleAt(chartWindow.instant, chartWindow);
  const earliestShift = locateCycleAt(chartWindow.to, chartWindow).start - cycle.start;
  const latestShift = locateCycleAt(chartWindow.from, chartWindow).start - cycle.start;

  const createRange = (instant: Date): InstantRange => ({
    nominal: new Date(Math.max(instant.getTime(), chartWindow.instant.getTime())),
    earliest: new Date(Math.max(instant.getTime() + earliestShift, chartWindow.from.getTime())),
    latest: new Date(Math.max(instant.getTime() + latestShift, chartWindow.to.getTime())),
  });
  const convertSpans = (spans: DashaSpan[]): DashaRange[] =>
    spans
      .filter((span) => span.end.getTime() + latestShift > chartWindow.from.getTime())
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
