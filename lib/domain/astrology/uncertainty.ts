import isEqual from 'fast-deep-equal';

import type { TimeSpan } from '@/lib/domain/time/time-span';

import { divideCircle } from './angles';
import { createLongitudeBoundary } from './boundaries';
import { type Chart, getPlacement, getPointPosition } from './cast-chart';
import { type ChartWindow, getMiddleInstant, refineWindow } from './chart-window';
import { getHouse } from './zodiac';
import type { ChartPoint } from './zodiac-position';

/** The value that holds for a birth between `from` and `to`. */
export interface Candidate<Value> extends TimeSpan {
  value: Value;
}

export interface Uncertain<Value> {
  /** The value at the window's nominal instant. */
  value: Value;
  /** True when `value` holds across the whole window. */
  certain: boolean;
  /** In time order. Neighbours differ, but a value can recur. */
  candidates: Candidate<Value>[];
}

export interface UncertainPlacement {
  sign: Uncertain<number>;
  nakshatra: Uncertain<number>;
  pada: Uncertain<number>;
  nakshatraPada: Uncertain<{ nakshatra: number; pada: number }>;
  retrograde: Uncertain<boolean>;
  /** Null without a birth time. */
  house: Uncertain<number> | null;
}

const ASCENDANT_PADAS = createLongitudeBoundary('ascendant', divideCircle(108));

function mergeCandidates<Value>(value: Value, spans: Candidate<Value>[]): Uncertain<Value> {
  const candidates: Candidate<Value>[] = [];
  for (const span of spans) {
    const previous = candidates[candidates.length - 1];
    if (previous && isEqual(previous.value, span.value)) previous.to = span.to;
    else candidates.push({ ...span });
  }
  return { value, certain: candidates.length === 1, candidates };
}

/**
 * Evaluates `select` across a window; results are compared by deep equality. `select` may read a
 * body's sign, nakshatra, pada, house and direction, and the ascendant's sign. For anything finer,
 * first add its boundaries with `refineWindow`, or its instants with `splitWindow`.
 */
export function resolveValue<Value>(
  chartWindow: ChartWindow,
  select: (chart: Chart, instant: Date) => Value,
): Uncertain<Value> {
  const spans = chartWindow.segments.map(({ from, to, chart }) => ({
    value: select(chart, getMiddleInstant(from, to)),
    from,
    to,
  }));
  return mergeCandidates(select(chartWindow.chart, chartWindow.instant), spans);
}

export function mapUncertain<Value, Result>(
  uncertain: Uncertain<Value>,
  transform: (value: Value) => Result,
): Uncertain<Result> {
  const spans = uncertain.candidates.map((span) => ({ ...span, value: transform(span.value) }));
  return mergeCandidates(transform(uncertain.value), spans);
}

/** Distinct values, in order of first appearance. */
export function listPossibleValues<Value>({ candidates }: Uncertain<Value>): Value[] {
  const values = candidates.map((candidate) => candidate.value);
  return values.filter(
    (value, index) => values.findIndex((other) => isEqual(other, value)) === index,
  );
}

export function resolvePointSign(chartWindow: ChartWindow, point: ChartPoint): Uncertain<number> {
  return resolveValue(chartWindow, (chart) => getPointPosition(chart, point).sign);
}

/** Each element of one point's placement, resolved on its own. */
export function resolvePlacement(chartWindow: ChartWindow, point: ChartPoint): UncertainPlacement {
  const padaWindow =
    point === 'ascendant' ? refineWindow(chartWindow, [ASCENDANT_PADAS]) : chartWindow;
  const nakshatraPada = resolveValue(padaWindow, (chart) => {
    const { nakshatra, pada } = getPointPosition(chart, point);
    return { nakshatra, pada };
  });
  const selectHouse = (chart: Chart): number =>
    getHouse(getPointPosition(chart, point).sign, chart.ascendant.sign);
  return {
    sign: resolvePointSign(chartWindow, point),
    nakshatra: mapUncertain(nakshatraPada, ({ nakshatra }) => nakshatra),
    pada: mapUncertain(nakshatraPada, ({ pada }) => pada),
    nakshatraPada,
    retrograde: resolveValue(
      chartWindow,
      (chart) => point !== 'ascendant' && getPlacement(chart, point).retrograde,
    ),
    house: chartWindow.hasBirthTime ? resolveValue(chartWindow, selectHouse) : null,
  };
}
