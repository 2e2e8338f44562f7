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

/** Next to a near-vertical stretch, a step can be short although the root is still far away. */
function isConverging(current: Evaluation, previous: Evaluation, oldest?: Evaluation): boolean {
  if (!oldest) return false;
  const earlierResidual = Math.min(Math.abs(previous.value), Math.abs(oldest.value));
  return Math.abs(current.value) < earlierResidual / 20;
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

  while (current.value !== 0 && high - low > ROOT_TOLERANCE_MS) {
    const estimate = estimateRoot(current, previous, oldest);
    const step = Math.abs(estimate - current.timestamp);
    const isBracketed = estimate >= low && estimate <= high;
    const isShortStep = step < ROOT_TOLERANCE_MS;
    if (isBracketed && isShortStep && isConverging(current, previous, oldest)) {
      return Math.round(estimate);
    }

    const isUsable = isBracketed && !isShortStep && step < maxStep;
    // A Date holds whole milliseconds, so the function is only defined at those.
    const timestamp = Math.round(isUsable ? estimate : (low + high) / 2);
    maxStep = lastStep / 2;
    lastStep = Math.abs(timestamp - current.timestamp);
    oldest = previous;
    previous = current;
    current = { timestamp, value: evaluate(timestamp) };
    if (Math.sign(current.value) === Math.sign(start.value)) low = timestamp;
    else high = timestamp;
  }
  return current.timestamp;
}
