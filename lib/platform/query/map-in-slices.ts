import { yieldToEventLoop } from './yield-to-event-loop';

/** Two frames. On a phone each yield can cost a frame, so shorter slices would mostly wait. */
const SLICE_MS = 32;

/**
 * Like `items.map(compute)`, but lets taps and rendering run after every `SLICE_MS` of work.
 * Rejects at the next such pause once `signal` is aborted.
 */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  compute: (item: Item, index: number) => Result | Promise<Result>,
  signal?: AbortSignal,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEnd = -Infinity;
  for (const [index, item] of items.entries()) {
    if (performance.now() >= sliceEnd) {
      await yieldToEventLoop(signal);
      sliceEnd = performance.now() + SLICE_MS;
    }
    results.push(await compute(item, index));
  }
  return results;
}
