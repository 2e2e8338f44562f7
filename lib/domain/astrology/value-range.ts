import type { ChartInput } from './cast-chart';
import { type ChartWindow, getInnerBounds, isExactWindow, splitSpan } from './chart-window';

/** A continuous quantity across a birth window. All three are equal for an exact time. */
export interface ValueRange {
  /** At the window's nominal instant. */
  value: number;
  min: number;
  max: number;
}

export interface WindowSamples<Value> {
  /** At the window's nominal instant. */
  value: Value;
  /** In time order, from the start of the window to its end. */
  samples: Value[];
}

/** 30 minutes a step at the widest tolerance, ±180 minutes. */
const SAMPLE_STEP_COUNT = 12;

function listSampleTimestamps(
  chartWindow: ChartWindow,
  discontinuities: readonly Date[],
): number[] {
  const [from, to] = [chartWindow.from.getTime(), chartWindow.to.getTime()];
  const evenTimestamps = Array.from({ length: SAMPLE_STEP_COUNT + 1 }, (_, step) =>
    Math.round(from + ((to - from) * step) / SAMPLE_STEP_COUNT),
  );
  const spans = chartWindow.segments.flatMap((segment) => splitSpan(segment, discontinuities));
  return [...evenTimestamps, ...spans.flatMap(getInnerBounds)].sort((left, right) => left - right);
}

/**
 * Evaluates `measure` at even steps across a window, and on both sides of each segment boundary and
 * each of `discontinuities`. One result can hold many quantities; `getValueRange` selects one.
 */
export function sampleWindow<Value>(
  chartWindow: ChartWindow,
  measure: (birth: ChartInput) => Value,
  discontinuities: readonly Date[] = [],
): WindowSamples<Value> {
  const { instant, latitude, longitude } = chartWindow;
  const value = measure({ instant, latitude, longitude });
  if (isExactWindow(chartWindow)) return { value, samples: [value] };
  const samples = listSampleTimestamps(chartWindow, discontinuities).map((timestamp) =>
    measure({ instant: new Date(timestamp), latitude, longitude }),
  );
  return { value, samples };
}

/** Exact where the quantity is monotonic between samples; a turning point between two is missed. */
export function getValueRange<Value>(
  { value, samples }: WindowSamples<Value>,
  select: (value: Value) => number,
): ValueRange {
  const numbers = [value, ...samples].map(select);
  return { value: numbers[0], min: Math.min(...numbers), max: Math.max(...numbers) };
}
