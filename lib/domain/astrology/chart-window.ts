import type { TimeSpan } from '@/lib/domain/time/time-span';

import { findBoundaryCrossings, findStationInstants } from './boundary-crossings';
import { type CalculationOptions, DEFAULT_CALCULATION_OPTIONS } from './calculation-options';
import { castChart, type Chart } from './cast-chart';
import { createSkyCache } from './ephemeris/sidereal-sky';
import { assertInRange, type GeoPosition } from './input-ranges';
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

/** Splits `span` at `instants`, given in any order. Instants outside the span are ignored. */
export function splitSpan(span: TimeSpan, instants: readonly Date[]): TimeSpan[] {
  const starts = [span.from];
  for (const cut of [...instants].sort((left, right) => left.getTime() - right.getTime())) {
    // Roots of one edge, such as a sign's and its first pada's, differ by under `ROOT_MARGIN_MS`.
    const gapBefore = cut.getTime() - starts[starts.length - 1].getTime();
    const gapAfter = span.to.getTime() - cut.getTime();
    if (Math.min(gapBefore, gapAfter) > ROOT_MARGIN_MS) starts.push(cut);
  }
  return starts.map((from, index) => ({ from, to: starts[index + 1] ?? span.to }));
}

/** Timestamps just inside both ends of `span`, at which a quantity may be discontinuous. */
export function getInnerBounds({ from, to }: TimeSpan): [number, number] {
  const margin = Math.min(ROOT_MARGIN_MS, Math.floor((to.getTime() - from.getTime()) / 2));
  return [from.getTime() + margin, to.getTime() - margin];
}

/** Splits a birth window wherever a sign, house, nakshatra, pada or direction changes. */
export function castChartWindow(
  birth: BirthWindow,
  options: CalculationOptions = DEFAULT_CALCULATION_OPTIONS,
): ChartWindow {
  const { instant, from, to, latitude, longitude } = birth;
  assertInRange('instant', instant.getTime(), from.getTime(), to.getTime());
  const chart = castChart(birth, options);
  const chartWindow = { ...birth, options, chart, segments: [{ from, to, chart }] };
  if (isExactWindow(birth)) return chartWindow;

  // Both searches scan the same instants, and Ketu's scan repeats Rahu's.
  const getSky = createSkyCache(options);
  const crossings = findBoundaryCrossings(birth, options, getSky).map(
    (crossing) => crossing.instant,
  );
  const spans = splitSpan(birth, [...crossings, ...findStationInstants(birth, options, getSky)]);
  if (spans.length === 1) return chartWindow;
  const segments = spans.map((span) => {
    const middle = getMiddleInstant(span.from, span.to);
    return { ...span, chart: castChart({ instant: middle, latitude, longitude }, options) };
  });
  return { ...chartWindow, segments };
}
