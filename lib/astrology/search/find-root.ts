export const ROOT_TOLERANCE_MS = 10;

export interface Evaluation {
  timestamp: number;
  value: number;
}

/**
 * The timestamp at which `evaluate` is zero, between two evaluations of opposite sign.
 * It takes secant steps, and bisects when a step leaves the bracket or converges too slowly.
 */
export function findRoot(
  evaluate: (timestamp: number) => number,
  start: Evaluation,
  end: Evaluation,
): number {
  let low = start.timestamp;
  let high = end.timestamp;
  let [previous, current] =
    Math.abs(start.value) < Math.abs(end.value) ? [end, start] : [start, end];
  let lastStep = Infinity;
  let maxStep = Infinity;

  while (current.value !== 0) {
    const slope = (current.value - previous.value) / (current.timestamp - previous.timestamp);
    const secant = current.timestamp - current.value / slope;
    const isUsable =
      secant >= low && secant <= high && Math.abs(secant - current.timestamp) < maxStep;
    const timestamp = isUsable ? secant : (low + high) / 2;
    maxStep = lastStep / 2;
    lastStep = Math.abs(timestamp - current.timestamp);
    if (lastStep < ROOT_TOLERANCE_MS) return Math.round(timestamp);

    previous = current;
    // A Date holds whole milliseconds, so the function is only defined at those.
    current = { timestamp: Math.round(timestamp), value: evaluate(Math.round(timestamp)) };
    if (Math.sign(current.value) === Math.sign(start.value)) low = current.timestamp;
    else high = current.timestamp;
  }
  return current.timestamp;
}
