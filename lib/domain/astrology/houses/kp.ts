import { divideCircle, getSectorIndex, normalizeDegrees } from '../angles';
import type { AyanamsaId } from '../calculation-options';
import type { ChartWindow } from '../chart-window';
import { rotateShares } from '../dasha/dasha-system';
import { createSiderealFrame } from '../ephemeris/sidereal-frame';
import { type LongitudeRange, resolveAngleRange } from '../longitude-range';
import { resolveAngleSector } from '../resolve-sector';
import { mapUncertain, type Uncertain } from '../uncertainty';
import { createPointAngle, type WindowAngle } from '../window-angle';
import { BODIES, type Body, getNakshatraRuler, SIGN_RULERS, VIMSHOTTARI_SEQUENCE } from '../zodiac';
import { computePlacidusCusp } from './cusps';
import { createCuspAngles, resolveCuspHouse } from './window-cusps';

export const KP_AYANAMSA: AyanamsaId = 'krishnamurti';
export const KP_LEVELS = ['sign', 'star', 'sub'] as const;
export type KpLevel = (typeof KP_LEVELS)[number];

/** A sign, nakshatra or sub. `start` and `end` are sidereal degrees; `end` may be 360. */
export interface RuledArc {
  lord: Body;
  start: number;
  end: number;
}

export type KpPoint = Record<KpLevel, Uncertain<RuledArc>> & { position: LongitudeRange };

export interface ResolvedKp {
  /** Degrees, at the nominal instant. */
  ayanamsa: number;
  /** From cusp 1. */
  cusps: KpPoint[];
  bodies: (KpPoint & { body: Body; house: Uncertain<number> })[];
}

/** A nakshatra's 13°20′ stand for Vimshottari's 120 years. */
const YEARS_PER_DEGREE = 9;

const NAKSHATRA_EDGES = divideCircle(27);
const NAKSHATRA_LORDS = NAKSHATRA_EDGES.map((_, nakshatra) => getNakshatraRuler(nakshatra));
const SUBS = NAKSHATRA_LORDS.flatMap((lord) => rotateShares(VIMSHOTTARI_SEQUENCE, lord));

function listSubEdges(): number[] {
  const startYears = [0];
  SUBS.slice(0, -1).forEach(({ years }, index) => startYears.push(startYears[index] + years));
  return startYears.map((years) => years / YEARS_PER_DEGREE);
}

const PARTITIONS: Record<KpLevel, { edges: number[]; lords: readonly Body[] }> = {
  sign: { edges: divideCircle(12), lords: SIGN_RULERS },
  star: { edges: NAKSHATRA_EDGES, lords: NAKSHATRA_LORDS },
  sub: { edges: listSubEdges(), lords: SUBS.map(({ lord }) => lord) },
};

/** `longitude` is sidereal, in [0, 360). */
export function findKpArc(level: KpLevel, longitude: number): RuledArc {
  const { edges, lords } = PARTITIONS[level];
  const index = getSectorIndex(longitude, edges);
  return { lord: lords[index], start: edges[index], end: edges[index + 1] ?? 360 };
}

function resolveKpPoint(chartWindow: ChartWindow, angle: WindowAngle): KpPoint {
  const [sign, star, sub] = KP_LEVELS.map((level) =>
    mapUncertain(resolveAngleSector(chartWindow, angle, PARTITIONS[level].edges), ({ middle }) =>
      findKpArc(level, middle),
    ),
  );
  return { sign, star, sub, position: resolveAngleRange(angle) };
}

/**
 * Placidus cusps and the bodies in `KP_AYANAMSA`, whatever the window's own. Needs a birth time, and
 * a birthplace that `hasQuadrantHouses`.
 */
export function resolveKp(chartWindow: ChartWindow): ResolvedKp {
  const frame = createSiderealFrame(chartWindow.instant.getTime(), KP_AYANAMSA);
  const shift = chartWindow.chart.ayanamsa - frame.trueAyanamsa;
  const cusps = createCuspAngles(chartWindow, (house, position) =>
    computePlacidusCusp(house, frame, position),
  );
  const bodies = BODIES.map((body) => {
    const { getAngle, spans } = createPointAngle(chartWindow, body);
    const angle: WindowAngle = {
      getAngle: (timestamp) => normalizeDegrees(getAngle(timestamp) + shift),
      spans,
    };
    const house = resolveCuspHouse(chartWindow, angle, cusps);
    return { ...resolveKpPoint(chartWindow, angle), body, house };
  });
  return {
    ayanamsa: frame.trueAyanamsa,
    cusps: cusps.map((cusp) => resolveKpPoint(chartWindow, cusp)),
    bodies,
  };
}
