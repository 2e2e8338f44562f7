import { millisecondsInDay } from 'date-fns/constants';

import type { TimeSpan } from '@/lib/domain/time/time-span';

import { divideCircle } from './angles';
import { type CalculationOptions, DEFAULT_CALCULATION_OPTIONS } from './calculation-options';
import { createSkyCache, type GetSky } from './ephemeris/sidereal-sky';
import { assertGeoPosition, assertInRange, assertInterval, type GeoPosition } from './input-ranges';
import { findCrossings } from './search/find-crossings';
import { createWindowTrack } from './search/point-tracks';
import { listStations, scanTrack } from './search/track';
import { BODIES } from './zodiac';
import { CHART_POINTS, type ChartPoint } from './zodiac-position';

export type CrossingsInput = GeoPosition & TimeSpan;

/** `from` and `to` are a sign, a nakshatra or a pada, according to `kind`. */
export interface BoundaryCrossing {
  instant: Date;
  body: ChartPoint;
  kind: 'sign' | 'nakshatra' | 'pada';
  from: number;
  to: number;
}

interface ZodiacPartition {
  kind: BoundaryCrossing['kind'];
  edges: number[];
  getValue: (sector: number) => number;
}

const MAX_WINDOW_DAYS = 366;

const SIGN_PARTITION: ZodiacPartition = {
  kind: 'sign',
  edges: divideCircle(12),
  getValue: (sector) => sector,
};

const BODY_PARTITIONS: ZodiacPartition[] = [
  SIGN_PARTITION,
  { kind: 'nakshatra', edges: divideCircle(27), getValue: (sector) => sector },
  { kind: 'pada', edges: divideCircle(108), getValue: (sector) => (sector % 4) + 1 },
];

/** The crossings of one point, grouped by kind. The ascendant has only changes of sign. */
export function findPointCrossings(
  point: ChartPoint,
  input: CrossingsInput,
  options: CalculationOptions,
  getSky?: GetSky,
): BoundaryCrossing[] {
  const track = createWindowTrack(point, input, options, getSky);
  const samples = scanTrack(track, input.from, input.to);
  const getAngle = (timestamp: number): number => track.getMotion(timestamp).angle;
  const partitions = point === 'ascendant' ? [SIGN_PARTITION] : BODY_PARTITIONS;
  return partitions.flatMap(({ kind, edges, getValue }) =>
    findCrossings(getAngle, samples, edges).map(({ instant, from, to }) => ({
      instant,
      body: point,
      kind,
      from: getValue(from),
      to: getValue(to),
    })),
  );
}

/** The instants at which any body changes direction, grouped by body. */
export function findStationInstants(
  input: CrossingsInput,
  options: CalculationOptions,
  getSky: GetSky,
): Date[] {
  return BODIES.flatMap((body) => {
    const samples = scanTrack(
      createWindowTrack(body, input, options, getSky),
      input.from,
      input.to,
    );
    return listStations(samples).map((station) => new Date(station.timestamp));
  });
}

/** Every change of the ascendant's sign and of a body's sign, nakshatra or pada, in time order. */
export function findBoundaryCrossings(
  input: CrossingsInput,
  options: CalculationOptions = DEFAULT_CALCULATION_OPTIONS,
  getSky: GetSky = createSkyCache(options),
): BoundaryCrossing[] {
  assertInterval(input.from, input.to);
  assertGeoPosition(input);
  const dayCount = (input.to.getTime() - input.from.getTime()) / millisecondsInDay;
  assertInRange('The window length in days', dayCount, 0, MAX_WINDOW_DAYS);
  return CHART_POINTS.flatMap((point) => findPointCrossings(point, input, options, getSky)).sort(
    (left, right) => left.instant.getTime() - right.instant.getTime(),
  );
}
