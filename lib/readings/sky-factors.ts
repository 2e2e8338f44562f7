import {
  computeBodyPositions,
  getHouse,
  isLunarNode,
  skyEvents,
  type Body,
  type BodyPosition,
  type SkyEvent,
} from '@/lib/astrology';

import type { EventFactor, PlacementFactor } from './editorial-reading';
import type { PeriodSpan } from './reading-request';

/** Slowest first. Ketu is omitted because it changes sign together with Rahu. */
const EVENT_BODIES: Body[] = ['saturn', 'rahu', 'jupiter', 'mars', 'venus', 'sun', 'mercury'];
export const SLOW_BODIES = ['jupiter', 'saturn', 'rahu'] as const;

export function computePositionsByBody(instant: Date): Record<Body, BodyPosition> {
  const entries = computeBodyPositions(instant).map((position) => [position.body, position]);
  return Object.fromEntries(entries);
}

/** The placement of `body` at the midpoint of `span`. */
export function findMidpointPlacement(
  body: Body,
  readingSign: number,
  { start, end }: PeriodSpan,
): PlacementFactor {
  const { sign } = computePositionsByBody(new Date((start.getTime() + end.getTime()) / 2))[body];
  return { kind: 'placement', body, sign, house: getHouse(sign, readingSign) };
}

export function isSignChangeOf(body: Body, event: EventFactor): boolean {
  return event.body === body && (event.kind === 'ingress' || event.kind === 'reentry');
}

function classifyEvent(event: SkyEvent): EventFactor['kind'] {
  if (event.kind === 'station') return event.turns;
  const isBackward = getHouse(event.to, event.from) === 12;
  return isBackward && !isLunarNode(event.body) ? 'reentry' : 'ingress';
}

/** Lower is rarer: a slow body's change of sign, then a station, then any other change of sign. */
function getEventRank({ kind, body }: EventFactor): number {
  if (kind === 'retrograde' || kind === 'direct') return 1;
  return SLOW_BODIES.some((slowBody) => slowBody === body) ? 0 : 2;
}

/** The ingresses and stations in `span`, rarest first. */
export function listRankedEvents(readingSign: number, { start, end }: PeriodSpan): EventFactor[] {
  return skyEvents(start, end, { bodies: EVENT_BODIES })
    .map((event): EventFactor => {
      const sign = event.kind === 'ingress' ? event.to : event.sign;
      return {
        kind: classifyEvent(event),
        body: event.body,
        sign,
        house: getHouse(sign, readingSign),
        instant: event.instant,
      };
    })
    .sort(
      (left, right) =>
        getEventRank(left) - getEventRank(right) ||
        EVENT_BODIES.indexOf(left.body) - EVENT_BODIES.indexOf(right.body),
    );
}
