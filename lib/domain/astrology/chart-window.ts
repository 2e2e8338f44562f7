import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { Boundary } from './boundaries';
import { findBoundaryCrossings, findStationInstants } from './boundary-crossings';
import { type CalculationOptions, DEFAULT_CALCULATION_OPTIONS } from './calculation-options';
import { castChart, type Chart } from './cast-chart';
import { SiderealSky } from './ephemeris/sidereal-sky';
import { assertInRange, type GeoPosition } from './input-ranges';
import { findCrossings } from './search/find-crossings';
import { ROOT_MARGIN_MS } from './search/track';

/** The instants at which a birth may have happened. All three are equal for an exact time. */
export interface BirthWindow extends GeoPosition, TimeSpan {
  /** The stated birth time, or local noon when there is none. */
  instant: Date;
  /** When false, the ascendant, houses and dashas must not be shown. */
  hasBirthTime: boolean;
}

/** A part of a window with no boundary crossing inside it. `chart` is cast at its middle. */
export interface WindowSegment extends TimeSpan {
  chart: Chart;
}

export interface ChartWindow extends BirthWindow {
  options: CalculationOptions;
  /** The chart at the nominal `instant`. */
  chart: Chart;
  /** Contiguous, from `from` to `to`. */
  segments: WindowSegment[];
}

export function isExactWindow({ from, to }: BirthWindow): boolean {
  return from.getTime() === to.getTime();
}

export function getMiddleInstant(from: Date, to: Date): Date {
  return new Date((from.getTime() + to.getTime()) / 2);
}

function splitSegment(
  chartWindow: ChartWindow,
  segment: WindowSegment,
  cuts: Date[],
): WindowSegment[] {
  const starts = [segment.from];
  for (const cut of cuts) {
    // Crossings of one edge, such as a sign's and its first pada's, make a single cut.
    const gapBefore = cut.getTime() - starts[starts.length - 1].getTime();
    const gapAfter = segment.to.getTime() - cut.getTime();
    if (Math.min(gapBefore, gapAfter) > ROOT_MARGIN_MS) starts.push(cut);
  }
  if (starts.length === 1) return [segment];

  const { latitude, longitude, options } = chartWindow;
  return starts.map((from, index) => {
    const to = starts[index + 1] ?? segment.to;
    const instant = getMiddleInstant(from, to);
    return { from, to, chart: castChart({ instant, latitude, longitude }, options) };
  });
}

/** The window with its segments also split at `instants`. Those outside it are ignored. */
export function splitWindow(chartWindow: ChartWindow, instants: readonly Date[]): ChartWindow {
  const cuts = [...instants].sort((left, right) => left.getTime() - right.getTime());
  const segments = chartWindow.segments.flatMap((segment) =>
    splitSegment(chartWindow, segment, cuts),
  );
  return { ...chartWindow, segments };
}

/** Splits a birth window wherever a sign, house, nakshatra, pada or direction changes. */
export function castChartWindow(
  birth: BirthWindow,
  options: CalculationOptions = DEFAULT_CALCULATION_OPTIONS,
): ChartWindow {
  const { instant, from, to } = birth;
  assertInRange('instant', instant.getTime(), from.getTime(), to.getTime());
  const chart = castChart(birth, options);
  const chartWindow = { ...birth, options, chart, segments: [{ from, to, chart }] };
  if (isExactWindow(birth)) return chartWindow;
  const crossingInstants = findBoundaryCrossings(birth, options).map(
    (crossing) => crossing.instant,
  );
  return splitWindow(chartWindow, [...crossingInstants, ...findStationInstants(birth, options)]);
}

function findBoundaryInstants(chartWindow: ChartWindow, boundary: Boundary): Date[] {
  const getAngle = (timestamp: number): number => {
    const sky = new SiderealSky(timestamp, chartWindow.options);
    return boundary.getAngle((point) => sky.getPointMotion(point, chartWindow).angle);
  };
  // Segments end at every station and polar jump, so each longitude is monotonic inside one.
  return chartWindow.segments.flatMap(({ from, to }) => {
    const start = from.getTime() + ROOT_MARGIN_MS;
    const end = to.getTime() - ROOT_MARGIN_MS;
    if (start >= end) return [];
    const samples = [start, end].map((timestamp) => ({ timestamp, angle: getAngle(timestamp) }));
    return findCrossings(getAngle, samples, boundary.edges).map((crossing) => crossing.instant);
  });
}

/** The window with its segments also split wherever one of `boundaries` is crossed. */
export function refineWindow(
  chartWindow: ChartWindow,
  boundaries: readonly Boundary[],
): ChartWindow {
  return splitWindow(
    chartWindow,
    boundaries.flatMap((boundary) => findBoundaryInstants(chartWindow, boundary)),
  );
}
