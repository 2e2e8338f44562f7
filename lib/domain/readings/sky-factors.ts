import {
  computeBodyPositions,
  getHouse,
  isLunarNode,
  findSkyEvents,
  type Body,
  type BodyPosition,
  type SkyEvent,
} from '@/lib/domain/astrology';

import type { EventFactor, PlacementFactor } from './editorial-reading';
import type { PeriodSpan } from './reading-request';

/** Slowest first. Ketu is omitted because it changes sign together with Rahu. */
const SLOW_BODIES: Body[] = ['saturn', 'rahu', 'jupiter'];
const EVENT_BODIES: Body[] = [...SLOW_BODIES, 'mars', 'venus', 'sun', 'mercury'];

export function computePositionsByBody(instant: Date): Record<Body, BodyPosition> {
  const entries = computeBodyPositions(instant).map((position) => [position.body, position]);
  return Object.fromEntries(entries);
}

export function computePlacement(body: Body, readingSign: number, instant: Date): PlacementFactor {
  const { sign } = computePositionsByBody(instant)[body];
  return { kind: 'placement', body, sign, house: getHouse(sign, readingSign) };
}

export function isStation({ kind }: EventFactor): boolean {
  return kind === 'retrograde' || kind === 'direct';
}

/** A reading prefers this to the body's placement, which holds for only part of the period. */
export function findSignChange(body: Body, events: EventFactor[]): EventFactor | undefined {
  return events.find((event) => event.body === body && !isStation(event));
}

function classifyEvent(event: SkyEvent): EventFactor['kind'] {
  if (event.kind === 'station') return event.turns;
  const isBackward = getHouse(event.to, event.from) === 12;
  return isBackward && !isLunarNode(event.body) ? 'reentry' : 'ingress';
}

/** Lower is rarer: a slow body's change of sign, then a station, then any other change of sign. */
function getEventRank(event: EventFactor): number {
  if (isStation(event)) return 1;
  return SLOW_BODIES.includes(event.body) ? 0 : 2;
}

/** The ingresses and stations in `span`, rarest first. */
export function listRankedEvents(readingSign: number, { start, end }: PeriodSpan): EventFactor[] {
  return findSkyEvents(start, end, { bodies: EVENT_BODIES })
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
