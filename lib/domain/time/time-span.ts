/** `from` is inclusive and `to` is exclusive. */
export interface TimeSpan {
  from: Date;
  to: Date;
}

export function containsInstant({ from, to }: TimeSpan, instant: Date): boolean {
  return from <= instant && instant < to;
}

/** The position of `instant` in a span, clamped to [0, 1]. */
export function getSpanFraction({ from, to }: TimeSpan, instant: Date): number {
  const fraction = (instant.getTime() - from.getTime()) / (to.getTime() - from.getTime());
  return Math.min(Math.max(fraction, 0), 1);
}

/** `spans` are contiguous. The last one also takes its own end. */
export function findSpanIndex(spans: readonly TimeSpan[], instant: Date): number {
  const index = spans.findIndex(({ to }) => instant < to);
  return index === -1 ? spans.length - 1 : index;
}
