import { divideCircle, normalizeDegrees } from '../angles';
import { type Boundary, createLongitudeBoundary } from '../boundaries';
import type { ChartWindow } from '../chart-window';
import { type LongitudeRange, resolveAngleRange } from '../longitude-range';
import { findBoundaryInstants } from '../resolve-sector';
import { resolveStepFunction, type Uncertain } from '../uncertainty';
import { createPointAngle } from '../window-angle';
import { getWindowLongitude } from '../window-sky';
import { listPairs, PLANETS } from '../zodiac';

// prettier-ignore
export const KARAKAS = ['atma', 'amatya', 'bhratri', 'matri', 'pitri', 'putra', 'gnati', 'dara'] as const;
export type Karaka = (typeof KARAKAS)[number];

export const KARAKA_SCHEMES = ['seven', 'eight'] as const;
export type KarakaScheme = (typeof KARAKA_SCHEMES)[number];

const KARAKA_BODIES = [...PLANETS, 'rahu'] as const;
export type KarakaBody = (typeof KARAKA_BODIES)[number];

/** `longitude` measured in the body's direction of travel, which for Rahu is backwards. */
function getProgress(body: KarakaBody, longitude: number): number {
  return normalizeDegrees(body === 'rahu' ? -longitude : longitude);
}

/** The seven planets and Rahu, from the one furthest through its sign to the one least far. */
export function rankByDegree(getLongitude: (body: KarakaBody) => number): KarakaBody[] {
  const getDegree = (body: KarakaBody): number => getProgress(body, getLongitude(body)) % 30;
  return [...KARAKA_BODIES].sort((left, right) => getDegree(right) - getDegree(left));
}

/** The scheme of seven leaves out Pitri, and gives Rahu no role. */
export function assignKarakas(
  ranking: readonly KarakaBody[],
  scheme: KarakaScheme,
): { karaka: Karaka; body: KarakaBody }[] {
  const bodies = ranking.filter((body) => scheme === 'eight' || body !== 'rahu');
  const karakas = KARAKAS.filter((karaka) => scheme === 'eight' || karaka !== 'pitri');
  return karakas.map((karaka, index) => ({ karaka, body: bodies[index] }));
}

/** The ranking changes when a body changes sign, and when two are equally far through theirs. */
function listRankingBoundaries(): Boundary[] {
  const ties = listPairs(KARAKA_BODIES).map(([first, second]): Boundary => ({
    points: [first, second],
    getAngle: (getLongitude) =>
      normalizeDegrees(
        getProgress(first, getLongitude(first)) - getProgress(second, getLongitude(second)),
      ),
    edges: divideCircle(12),
  }));
  return [...KARAKA_BODIES.map((body) => createLongitudeBoundary(body, [])), ...ties];
}

export function resolveDegreeRanking(chartWindow: ChartWindow): Uncertain<KarakaBody[]> {
  const steps = findBoundaryInstants(chartWindow, listRankingBoundaries());
  return resolveStepFunction(chartWindow, steps, (instant) =>
    rankByDegree((body) => getWindowLongitude(chartWindow, body, instant.getTime())),
  );
}

/** The `degree` of each bound is the one by which `rankByDegree` ranks `body`. */
export function resolveProgressRange(chartWindow: ChartWindow, body: KarakaBody): LongitudeRange {
  const { getAngle, spans } = createPointAngle(chartWindow, body);
  return resolveAngleRange({
    getAngle: (timestamp) => getProgress(body, getAngle(timestamp)),
    spans,
  });
}
