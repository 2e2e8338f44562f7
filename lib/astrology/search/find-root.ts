export const ROOT_TOLERANCE_MS = 10;

export interface Evaluation {
  timestamp: number;
  value: number;
}

function getInverseSlope(first: Evaluation, second: Evaluation): number {
  return (second.timestamp - first.timestamp) / (second.value - first.value);
}

/** Inverse interpolation: a secant through two evaluations, or a parabola through three. */
function estimateRoot(current: Evaluation, previous: Evaluation, oldest?: Evaluation): number {
  const slope = getInverseSlope(previous, current);
  const curvature = oldest
    ? (slope - getInverseSlope(oldest, previous)) / (current.value - oldest.value)
    : 0;
  return current.timestamp - current.value * (slope - previous.value * curvature);
}

/**
 * The timestamp at which `evaluate` is zero, between two evaluations of opposite sign. As in
 * Brent's method, it interpolates, and bisects when that leaves the bracket or converges slowly.
 */
export function findRoot(
  evaluate: (timestamp: number) => number,
  start: Evaluation,
  end: Evaluation,
): number {
  let low = start.timestamp;
  let high = end.timestamp;
  let [current, previous] =
    Math.abs(start.value) < Math.abs(end.value) ? [start, end] : [end, start];
  let oldest: Evaluation | undefined;
  let lastStep = Infinity;
  let maxStep = Infinity;

  while (current.value !== 0) {
    const estimate = estimateRoot(current, previous, oldest);
    const isUsable =
      estimate >= low && estimate <= high && Math.abs(estimate - current.timestamp) < maxStep;
    // A Date holds whole milliseconds, so the function is only defined at those.
    const timestamp = Math.round(isUsable ? estimate : (low + high) / 2);
    maxStep = lastStep / 2;
    lastStep = Math.abs(timestamp - current.timestamp);
    if (lastStep < ROOT_TOLERANCE_MS) return timestamp;

    oldest = previous;
    previous = current;
    current = { timestamp, value: evaluate(timestamp) };
    if (Math.sign(current.value) === Math.sign(start.value)) low = timestamp;
    else high = timestamp;
  }
  return current.timestamp;
}
