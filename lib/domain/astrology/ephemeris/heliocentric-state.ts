import {
  type AstroTime,
  Body,
  HelioState,
  HelioVector,
  RotateState,
  RotateVector,
  Rotation_EQJ_ECL,
} from 'astronomy-engine';

import extraTerms from '../data/vsop87-extra-terms.json';
import { computeOrbitalVelocity, createHodograph, type Hodograph } from './orbital-velocity';
import { type Cartesian, getVectorLength } from './vectors';

/** Rows of `[amplitude, phase, frequency, power]`. */
type Series = number[][];

type OrbitingBody = keyof typeof extraTerms.bodies;

/** On the J2000 ecliptic, in AU and AU/day. */
export interface HeliocentricState {
  position: Cartesian;
  velocity: Cartesian;
}

const EQUATOR_TO_ECLIPTIC = Rotation_EQJ_ECL();
const DAYS_PER_MILLENNIUM = 365_250;
const ORBIT_EPOCH = new Date('2000-01-01T12:00Z');

const ENGINE_BODIES: Record<OrbitingBody, Body> = {
  mercury: Body.Mercury,
  venus: Body.Venus,
  earth: Body.Earth,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
};

/** Filled on first use, because start-up reads a stored chart and needs no orbit. */
const hodographs: Partial<Record<OrbitingBody, Hodograph>> = {};

function getHodograph(body: OrbitingBody): Hodograph {
  hodographs[body] ??= createHodograph(
    RotateState(EQUATOR_TO_ECLIPTIC, HelioState(ENGINE_BODIES[body], ORBIT_EPOCH)),
  );
  return hodographs[body];
}

function sumSeries(series: Series, millennia: number): number {
  const powers = [1, millennia, millennia * millennia, millennia * millennia * millennia];
  let sum = 0;
  // Indexed access: without a JIT, iterators and destructuring cost more than the cosines.
  for (let index = 0; index < series.length; index++) {
    const term = series[index];
    sum += term[0] * Math.cos(term[1] + term[2] * millennia) * powers[term[3]];
  }
  return sum;
}

/**
 * The position includes, to first order, the VSOP87 longitude and radius terms that
 * astronomy-engine omits. The velocity is that of a fixed Kepler orbit: it is accurate enough for
 * the light-time correction, and avoids differentiating the series, which doubles their cost.
 */
export function computeHeliocentricState(body: OrbitingBody, time: AstroTime): HeliocentricState {
  const { x, y, z } = RotateVector(EQUATOR_TO_ECLIPTIC, HelioVector(ENGINE_BODIES[body], time));
  const series = extraTerms.bodies[body];
  const millennia = time.tt / DAYS_PER_MILLENNIUM;
  const longitudeShift = sumSeries(series.longitude, millennia);
  const scale = 1 + sumSeries(series.radius, millennia) / getVectorLength({ x, y, z });
  const position = {
    x: x * scale - y * longitudeShift,
    y: y * scale + x * longitudeShift,
    z: z * scale,
  };
  return { position, velocity: computeOrbitalVelocity(getHodograph(body), position) };
}
