import { millisecondsInDay } from 'date-fns/constants';

import { intersectSpans, type TimeSpan } from '@/lib/domain/time/time-span';

import { divideCircle } from './angles';
import { type CalculationOptions, DEFAULT_CALCULATION_OPTIONS } from './calculation-options';
import { assertInterval } from './input-ranges';
import { findCrossings } from './search/find-crossings';
import { createBodyTrack } from './search/point-tracks';
import { listStations, scanTrack, type Track, type TrackSample } from './search/track';
import { BODIES, type Body, getHouse, isLunarNode } from './zodiac';
import { locateInZodiac } from './zodiac-position';

/** `from` and `to` are signs. */
export interface IngressEvent {
  kind: 'ingress';
  instant: Date;
  body: Body;
  from: number;
  to: number;
}

export interface StationEvent {
  kind: 'station';
  instant: Date;
  body: Body;
  turns: 'retrograde' | 'direct';
  longitude: number;
  sign: number;
}

export type SkyEvent = IngressEvent | StationEvent;

export interface SkyEventOptions extends Partial<CalculationOptions> {
  bodies?: readonly Body[];
}

export interface SignStay {
  sign: number;
  entry: IngressEvent;
  exit: IngressEvent;
}

const SIGN_EDGES = divideCircle(12);

/** The true node is within 2° of the mean node, which moves 2.4° in this time. */
const TRUE_NODE_MARGIN_MS = 45 * millisecondsInDay;

/** Upper bounds on one uninterrupted stay in a sign, retrograde loops included. */
const MAX_STAY_DAYS: Record<Body, number> = {
  sun: 33,
  moon: 3,
  mars: 270,
  mercury: 90,
  jupiter: 430,
  venus: 150,
  saturn: 1200,
  rahu: 660,
  ketu: 660,
};

/** The sign that the body enters, or in which it turns. */
export function getEventSign(event: SkyEvent): number {
  return event.kind === 'ingress' ? event.to : event.sign;
}

/** True for a change of sign against the body's usual direction, which for a node is backward. */
export function isReentry({ body, from, to }: IngressEvent): boolean {
  return getHouse(to, from) === (isLunarNode(body) ? 2 : 12);
}

function listIngresses(body: Body, track: Track, samples: TrackSample[]): IngressEvent[] {
  return findCrossings((timestamp) => track.getMotion(timestamp).angle, samples, SIGN_EDGES).map(
    ({ instant, from, to }) => ({ kind: 'ingress', instant, body, from, to }),
  );
}

function scanIngresses(body: Body, span: TimeSpan, options: CalculationOptions): IngressEvent[] {
  const track = createBodyTrack(body, options);
  return listIngresses(body, track, scanTrack(track, span.from, span.to, SIGN_EDGES));
}

function addTrueNodeMargin({ from, to }: TimeSpan): TimeSpan {
  return {
    from: new Date(from.getTime() - TRUE_NODE_MARGIN_MS),
    to: new Date(to.getTime() + TRUE_NODE_MARGIN_MS),
  };
}

/** The true node is sampled daily, so it is scanned only around the mean node's ingresses. */
function scanTrueNodeIngresses(
  body: Body,
  span: TimeSpan,
  options: CalculationOptions,
): IngressEvent[] {
  const meanIngresses = scanIngresses(body, addTrueNodeMargin(span), { ...options, node: 'mean' });
  return meanIngresses.flatMap(({ instant }) => {
    const nearbySpan = intersectSpans(span, addTrueNodeMargin({ from: instant, to: instant }));
    return nearbySpan ? scanIngresses(body, nearbySpan, options) : [];
  });
}

/** The sign changes of one body in time order. Faster than `findSkyEvents`: it skips most stations. */
export function findIngresses(
  body: Body,
  from: Date,
  to: Date,
  options: CalculationOptions = DEFAULT_CALCULATION_OPTIONS,
): IngressEvent[] {
  assertInterval(from, to);
  return isLunarNode(body) && options.node === 'true'
    ? scanTrueNodeIngresses(body, { from, to }, options)
    : scanIngresses(body, { from, to }, options);
}

function findBodyEvents(body: Body, from: Date, to: Date, options: CalculationOptions): SkyEvent[] {
  // The true node's weekly reversals are not events that astrologers list.
  if (isLunarNode(body)) return findIngresses(body, from, to, options);
  const track = createBodyTrack(body, options);
  const samples = scanTrack(track, from, to);
  const stations = listStations(samples).map(({ timestamp, angle, rate }): StationEvent => ({
    kind: 'station',
    instant: new Date(timestamp),
    body,
    turns: rate < 0 ? 'retrograde' : 'direct',
    longitude: angle,
    sign: locateInZodiac(angle).sign,
  }));
  return [...listIngresses(body, track, samples), ...stations];
}

/** Sidereal sign ingresses and planetary stations between two instants, in time order. */
export function findSkyEvents(
  from: Date,
  to: Date,
  eventOptions: SkyEventOptions = {},
): SkyEvent[] {
  assertInterval(from, to);
  const { bodies = BODIES, ...options } = { ...DEFAULT_CALCULATION_OPTIONS, ...eventOptions };
  return bodies
    .flatMap((body) => findBodyEvents(body, from, to, options))
    .sort((left, right) => left.instant.getTime() - right.instant.getTime());
}

/** The sign that `body` occupies at `instant`, with its latest entry and its next exit. */
export function findSignStay(
  body: Body,
  instant: Date,
  options: CalculationOptions = DEFAULT_CALCULATION_OPTIONS,
): SignStay {
  const radius = MAX_STAY_DAYS[body] * millisecondsInDay;
  const from = new Date(instant.getTime() - radius);
  const to = new Date(instant.getTime() + radius);
  const ingresses = findIngresses(body, from, to, options);
  const exitIndex = ingresses.findIndex((ingress) => ingress.instant > instant);
  const entry = ingresses[exitIndex - 1];
  return { sign: entry.to, entry, exit: ingresses[exitIndex] };
}
