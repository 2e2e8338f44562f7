import { millisecondsInDay } from 'date-fns/constants';

import { getSectorIndex, normalizeDegrees } from '../angles';
import { findRoot, ROOT_TOLERANCE_MS } from './find-root';

/** An instant this far from a computed root is on a known side of it. */
export const ROOT_MARGIN_MS = 2 * ROOT_TOLERANCE_MS;

export interface AngularMotion {
  /** Degrees, in [0, 360). */
  angle: number;
  /** Degrees per day; negative when retrograde. */
  rate: number;
}

/** An angle as a function of Unix milliseconds. */
export interface Track {
  getMotion: (timestamp: number) => AngularMotion;
  /** The end of the scan step from `timestamp`. A step holds at most one station and under 180°. */
  getStepEnd: (timestamp: number) => number;
}

export interface TrackSample extends AngularMotion {
  timestamp: number;
}

function sampleTrack(track: Track, timestamp: number): TrackSample {
  const { angle, rate } = track.getMotion(timestamp);
  return { timestamp, angle, rate };
}

function hasStation(start: TrackSample, end: TrackSample): boolean {
  return start.rate < 0 ? end.rate >= 0 : end.rate < 0;
}

/**
 * Whether the angle can pass one of `edges` at the station between two samples. The station is
 * within half a step of one of them, and the angle only slows down from that sample to it.
 */
function canStationPassEdge(start: TrackSample, end: TrackSample, edges: number[]): boolean {
  const halfStepDays = (end.timestamp - start.timestamp) / 2 / millisecondsInDay;
  const canLeaveSector = ({ angle, rate }: TrackSample, days: number): boolean =>
    getSectorIndex(angle, edges) !== getSectorIndex(normalizeDegrees(angle + rate * days), edges);
  return canLeaveSector(start, halfStepDays) || canLeaveSector(end, -halfStepDays);
}

/** One sample on each side of the station, because the angle may be discontinuous there. */
function sampleStation(track: Track, start: TrackSample, end: TrackSample): TrackSample[] {
  const station = findRoot(
    (timestamp) => track.getMotion(timestamp).rate,
    { timestamp: start.timestamp, value: start.rate },
    { timestamp: end.timestamp, value: end.rate },
  );
  return [station - ROOT_MARGIN_MS, station + ROOT_MARGIN_MS]
    .filter((timestamp) => timestamp > start.timestamp && timestamp < end.timestamp)
    .map((timestamp) => sampleTrack(track, timestamp));
}

/**
 * Samples from `from` to `to` such that the angle is monotonic between neighbours.
 * With `edges`, stations that cannot hide a crossing of those edges are not located.
 */
export function scanTrack(track: Track, from: Date, to: Date, edges?: number[]): TrackSample[] {
  let start = sampleTrack(track, from.getTime());
  const samples = [start];
  while (start.timestamp < to.getTime()) {
    const end = sampleTrack(track, Math.min(track.getStepEnd(start.timestamp), to.getTime()));
    if (hasStation(start, end) && (!edges || canStationPassEdge(start, end, edges))) {
      samples.push(...sampleStation(track, start, end));
    }
    samples.push(end);
    start = end;
  }
  return samples;
}

/** The first sample after each station of a scan that was made without `edges`. */
export function listStations(samples: TrackSample[]): TrackSample[] {
  return samples.filter((sample, index) => index > 0 && hasStation(samples[index - 1], sample));
}
