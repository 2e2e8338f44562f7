import { millisecondsInDay } from 'date-fns/constants';

import {
  findIngresses,
  type Body,
  type CalculationOptions,
  type IngressEvent,
} from '@/lib/domain/astrology';
import type { TimeSpan } from '@/lib/domain/time/time-span';

/** Slowest first. Ketu is omitted because it changes sign together with Rahu. */
export const SLOW_BODIES = ['saturn', 'rahu', 'jupiter'] as const;
export type SlowBody = (typeof SLOW_BODIES)[number];

/** Upper bounds on the time from a body's first entry into a sign to its last exit. */
const MAX_TRANSIT_MS: Record<SlowBody, number> = {
  saturn: 1400 * millisecondsInDay,
  rahu: 660 * millisecondsInDay,
  jupiter: 660 * millisecondsInDay,
};

/** One uninterrupted stay in a sign. Retrograde motion can split a transit into three stays. */
export interface SlowStay extends TimeSpan {
  body: SlowBody;
  sign: number;
  entry: IngressEvent;
  /** The start of the transit's first stay. */
  firstEntry: Date;
  /** The stays of the same transit that follow this one. */
  laterStays: TimeSpan[];
}

export function isSlowBody(body: Body): body is SlowBody {
  return SLOW_BODIES.some((slowBody) => slowBody === body);
}

/** The range of ingresses that completes the transits overlapping `span`, and the next one. */
export function getStaySearchRange(body: SlowBody, span: TimeSpan): TimeSpan {
  return {
    from: new Date(span.from.getTime() - MAX_TRANSIT_MS[body]),
    to: new Date(span.to.getTime() + 2 * MAX_TRANSIT_MS[body]),
  };
}

/** `ingresses` are those of `body` over `getStaySearchRange`, in time order. */
export function listSlowStays(body: SlowBody, ingresses: readonly IngressEvent[]): SlowStay[] {
  const stays = ingresses.slice(0, -1).map((entry, index) => {
    return { body, sign: entry.to, entry, from: entry.instant, to: ingresses[index + 1].instant };
  });
  return stays.map((stay) => {
    const transitStays = stays.filter(
      ({ sign, from }) =>
        sign === stay.sign && Math.abs(from.getTime() - stay.from.getTime()) < MAX_TRANSIT_MS[body],
    );
    return {
      ...stay,
      firstEntry: transitStays[0].from,
      laterStays: transitStays.filter(({ from }) => from > stay.from),
    };
  });
}

export function findSlowStays(span: TimeSpan, options: CalculationOptions): SlowStay[] {
  return SLOW_BODIES.flatMap((body) => {
    const { from, to } = getStaySearchRange(body, span);
    return listSlowStays(body, findIngresses(body, from, to, options));
  });
}
