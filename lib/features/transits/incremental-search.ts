// Searches share the thread with rendering and touch handling, so each runs as short tasks.
import { millisecondsInDay } from 'date-fns/constants';

import {
  findIngresses,
  findSignStay,
  isLunarNode,
  type Body,
  type CalculationOptions,
  type IngressEvent,
} from '@/lib/domain/astrology';
import type { SlowBody } from '@/lib/domain/readings/personal';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { yieldToEventLoop } from '@/lib/platform/query/yield-to-event-loop';

const SLOW_BODY_SLICE_MS = 1800 * millisecondsInDay;
const TRUE_NODE_SLICE_MS = 20 * millisecondsInDay;

export async function searchSlowIngresses(
  body: SlowBody,
  { from, to }: TimeSpan,
  options: CalculationOptions,
  signal?: AbortSignal,
): Promise<IngressEvent[]> {
  const ingresses: IngressEvent[] = [];
  for (let start = from.getTime(); start < to.getTime(); start += SLOW_BODY_SLICE_MS) {
    await yieldToEventLoop(signal);
    const end = Math.min(start + SLOW_BODY_SLICE_MS, to.getTime());
    ingresses.push(...findIngresses(body, new Date(start), new Date(end), options));
  }
  return ingresses;
}

/** From the latest entry of `body` into the sign that it occupies at `instant` to its next exit. */
export async function searchSignStay(
  body: Body,
  instant: Date,
  options: CalculationOptions,
  signal?: AbortSignal,
): Promise<TimeSpan> {
  async function findNearestIngress(direction: 'past' | 'future'): Promise<Date> {
    const step = direction === 'past' ? -TRUE_NODE_SLICE_MS : TRUE_NODE_SLICE_MS;
    for (let edge = instant.getTime(); ; edge += step) {
      await yieldToEventLoop(signal);
      const from = new Date(Math.min(edge, edge + step));
      const to = new Date(Math.max(edge, edge + step));
      const ingresses = findIngresses(body, from, to, options);
      const nearest = direction === 'past' ? ingresses.pop() : ingresses.shift();
      if (nearest) return nearest.instant;
    }
  }

  // The true node is sampled daily and stays 18 months, which is too much work for one task.
  if (isLunarNode(body) && options.node === 'true') {
    return { from: await findNearestIngress('past'), to: await findNearestIngress('future') };
  }
  await yieldToEventLoop(signal);
  const { entry, exit } = findSignStay(body, instant, options);
  return { from: entry.instant, to: exit.instant };
}
