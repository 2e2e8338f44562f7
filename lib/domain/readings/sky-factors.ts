import {
  BODIES,
  computeBodyPositions,
  findSkyEvents,
  getEventSign,
  getHouse,
  isReentry,
  type Body,
  type BodyPosition,
  type CalculationOptions,
  type SkyEvent,
} from '@/lib/domain/astrology';

import type { EventFactor, PlacementFactor } from './editorial-reading';
import { isSlowBody, SLOW_BODIES } from './personal/slow-stays';
import type { ReadingContext } from './reading-request';

const EVENT_BODIES: Body[] = [...SLOW_BODIES, 'mars', 'venus', 'sun', 'mercury'];

export function computePosition(
  body: Body,
  instant: Date,
  options: CalculationOptions,
): BodyPosition {
  return computeBodyPositions(instant, options)[BODIES.indexOf(body)];
}

export function computePlacement(
  body: Body,
  instant: Date,
  context: ReadingContext,
): PlacementFactor {
  const { sign } = computePosition(body, instant, context.options);
  return { kind: 'placement', body, sign, house: getHouse(sign, context.sign) };
}

export function isStation({ kind }: EventFactor): boolean {
  return kind === 'retrograde' || kind === 'direct';
}

/** In time order, for `events` from `listRankedEvents`. */
export function listSignChanges(body: Body, events: EventFactor[]): EventFactor[] {
  return events.filter((event) => event.body === body && !isStation(event));
}

/** The last change of sign of `body` among `events`, or else its placement for the whole period. */
export function selectBodyFactor(
  body: Body,
  events: EventFactor[],
  context: ReadingContext,
): EventFactor | PlacementFactor {
  return listSignChanges(body, events).pop() ?? computePlacement(body, context.span.from, context);
}

function classifyEvent(event: SkyEvent): EventFactor['kind'] {
  if (event.kind === 'station') return event.turns;
  return isReentry(event) ? 'reentry' : 'ingress';
}

export function createEventFactor(event: SkyEvent, readingSign: number): EventFactor {
  const { body, instant } = event;
  const sign = getEventSign(event);
  return { kind: classifyEvent(event), body, sign, house: getHouse(sign, readingSign), instant };
}

/** Lower is rarer: a slow body's change of sign, then a station, then any other change of sign. */
function getEventRank(event: EventFactor): number {
  if (isStation(event)) return 1;
  return isSlowBody(event.body) ? 0 : 2;
}

/** The period's ingresses and stations, rarest first. */
export function listRankedEvents({ sign, span, options }: ReadingContext): EventFactor[] {
  return findSkyEvents(span.from, span.to, { ...options, bodies: EVENT_BODIES })
    .map((event) => createEventFactor(event, sign))
    .sort(
      (left, right) =>
        getEventRank(left) - getEventRank(right) ||
        EVENT_BODIES.indexOf(left.body) - EVENT_BODIES.indexOf(right.body),
    );
}
