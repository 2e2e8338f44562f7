export const ROOT_TOLERANCE_MS = 10;

/** Next to a near-vertical stretch, a step can be short although the root is still far away. */
const MAX_RESIDUAL_RATIO = 1 / 20;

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
 * Whether `estimate` is within the tolerance, judged without evaluating it. Its error is taken as
 * its step times the slower of the last two convergence rates, plus its distance from the secant's.
 */
function hasConverged(
  estimate: number,
  current: Evaluation,
  previous: Evaluation,
  oldest: Evaluation,
): boolean {
  const earlierResidual = Math.min(Math.abs(previous.value), Math.abs(oldest.value));
  const residualRatio = Math.abs(current.value) / earlierResidual;
  if (residualRatio >= MAX_RESIDUAL_RATIO) return false;

  const convergenceRate = Math.max(residualRatio, earlierResidual / Math.abs(oldest.value));
  const step = Math.abs(estimate - current.timestamp);
  const secantDistance = Math.abs(estimate - estimateRoot(current, previous));
  return step * convergenceRate + secantDistance < ROOT_TOLERANCE_MS;
}

/**
 * The timestamp at which `evaluate` is zero, between two evaluations of opposite sign. As in
 * Brent's method, it interpolates, and bisects when that leaves the bracket or converges slowly.
 * `neighbor` is a known evaluation outside the bracket, which improves the first estimate.
 */
export function findRoot(
  evaluate: (timestamp: number) => number,
  start: Evaluation,
  end: Evaluation,
  neighbor?: Evaluation,
): number {
  let low = start.timestamp;
  let high = end.timestamp;
  let [current, previous] =
    Math.abs(start.value) < Math.abs(end.value) ? [start, end] : [end, start];
  let oldest = neighbor;
  let lastStep = Infinity;
  let maxStep = Infinity;

  while (current.value !== 0 && high - low > ROOT_TOLERANCE_MS) {
    const estimate = estimateRoot(current, previous, oldest);
    const step = Math.abs(estimate - current.timestamp);
    const isBracketed = estimate >= low && estimate <= high;
    if (isBracketed && oldest && hasConverged(estimate, current, previous, oldest)) {
      return Math.round(estimate);
    }

    const isUsable = isBracketed && step >= ROOT_TOLERANCE_MS && step < maxStep;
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
