/** `from` is inclusive and `to` is exclusive. */
export interface TimeSpan {
  from: Date;
  to: Date;
}

export function containsInstant({ from, to }: TimeSpan, instant: Date): boolean {
  return from.getTime() <= instant.getTime() && instant.getTime() < to.getTime();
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

export function getSpanDuration({ from, to }: TimeSpan): number {
  return to.getTime() - from.getTime();
}

/** The inverse of `getSpanFraction`. */
export function getInstantAtFraction(span: TimeSpan, fraction: number): Date {
  return new Date(span.from.getTime() + Math.round(fraction * getSpanDuration(span)));
}

/** Of `partCount` equal parts of `span`, those from `first` to `last`, which count from 1. */
export function getSpanParts(
  span: TimeSpan,
  partCount: number,
  first: number,
  last: number = first,
): TimeSpan {
  return {
    from: getInstantAtFraction(span, (first - 1) / partCount),
    to: getInstantAtFraction(span, last / partCount),
  };
}

/** Null when the spans share no time. */
export function intersectSpans(left: TimeSpan, right: TimeSpan): TimeSpan | null {
  const from = left.from > right.from ? left.from : right.from;
  const to = left.to < right.to ? left.to : right.to;
  return from < to ? { from, to } : null;
}

/** Joins each span to the previous one if it starts where that ends. `spans` are in time order. */
export function joinAdjacentSpans(spans: readonly TimeSpan[]): TimeSpan[] {
  const joined: TimeSpan[] = [];
  for (const { from, to } of spans) {
    const previous = joined.at(-1);
    if (previous?.to.getTime() === from.getTime()) previous.to = to;
    else joined.push({ from, to });
  }
  return joined;
}
