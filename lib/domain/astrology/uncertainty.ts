import isEqual from 'fast-deep-equal';

import { findSpanIndex, type TimeSpan } from '@/lib/domain/time/time-span';

import type { DiscreteChart } from './cast-chart';
import { type BirthWindow, type ChartWindow, getMiddleInstant, splitSpan } from './chart-window';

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
 * Evaluates `select` across a window; results are compared by deep equality. `select` cannot read
 * degrees: use `resolveSector` for a rule on a degree, and `sampleWindow` for a continuous value.
 */
export function resolveValue<Value>(
  chartWindow: ChartWindow,
  select: (chart: DiscreteChart) => Value,
): Uncertain<Value> {
  const spans = chartWindow.segments.map(({ from, to, chart }) => ({
    value: select(chart),
    from,
    to,
  }));
  return mergeCandidates(select(chartWindow.chart), spans);
}

/** Resolves a step function of the birth instant, such as the vara, that changes only at `steps`. */
export function resolveStepFunction<Value>(
  birth: BirthWindow,
  steps: readonly Date[],
  evaluate: (instant: Date) => Value,
): Uncertain<Value> {
  const spans = splitSpan(birth, steps).map(({ from, to }) => ({
    value: evaluate(getMiddleInstant(from, to)),
    from,
    to,
  }));
  return mergeCandidates(evaluate(birth.instant), spans);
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

/** The instants at which one candidate gives way to the next. */
export function listChangeInstants({ candidates }: Uncertain<unknown>): Date[] {
  return candidates.slice(1).map(({ from }) => from);
}

/** Applies `combine` to the values that hold together. All `inputs` must come from one window. */
export function combineUncertain<Values extends unknown[], Result>(
  inputs: readonly [...{ [Index in keyof Values]: Uncertain<Values[Index]> }],
  combine: (...values: Values) => Result,
): Uncertain<Result> {
  const combineValues = (getValue: (input: Uncertain<unknown>) => unknown): Result =>
    combine(...(inputs.map(getValue) as Values));
  const [{ candidates: firstCandidates }] = inputs;
  const windowSpan = {
    from: firstCandidates[0].from,
    to: firstCandidates[firstCandidates.length - 1].to,
  };
  const spans = splitSpan(windowSpan, inputs.flatMap(listChangeInstants)).map(({ from, to }) => {
    const middle = getMiddleInstant(from, to);
    const value = combineValues(
      ({ candidates }) => candidates[findSpanIndex(candidates, middle)].value,
    );
    return { value, from, to };
  });
  return mergeCandidates(
    combineValues(({ value }) => value),
    spans,
  );
}
