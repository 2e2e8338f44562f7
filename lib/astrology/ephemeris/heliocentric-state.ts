import {
  type AstroTime,
  Body,
  HelioState,
  RotateState,
  Rotation_EQJ_ECL,
  StateVector,
} from 'astronomy-engine';

import extraTerms from '../data/vsop87-extra-terms.json';

/** Rows of `[amplitude, phase, frequency, power]`. */
type Series = number[][];

export type OrbitingBody = keyof typeof extraTerms.bodies;

const ENGINE_BODIES: Record<OrbitingBody, Body> = {
  mercury: Body.Mercury,
  venus: Body.Venus,
  earth: Body.Earth,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
};

const EQUATOR_TO_ECLIPTIC = Rotation_EQJ_ECL();
const DAYS_PER_MILLENNIUM = 365_250;

function sumSeries(series: Series, millennia: number): number {
  let sum = 0;
  // Indexed access: without a JIT, iterators and destructuring cost more than the cosines.
  for (let index = 0; index < series.length; index++) {
    const term = series[index];
    const value = term[0] * Math.cos(term[1] + term[2] * millennia);
    sum += term[3] === 0 ? value : value * millennia ** term[3];
  }
  return sum;
}

export function getVectorLength(x: number, y: number, z: number): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/**
 * Position (AU) and velocity (AU/day) on the J2000 ecliptic, with the VSOP87 terms that
 * astronomy-engine omits. The corrections are below 0.001 rad, so they are applied to first order.
 */
export function computeHeliocentricState(body: OrbitingBody, time: AstroTime): StateVector {
  const equatorialState = HelioState(ENGINE_BODIES[body], time);
  const { x, y, z, vx, vy, vz } = RotateState(EQUATOR_TO_ECLIPTIC, equatorialState);
  const series = extraTerms.bodies[body];
  const millennia = time.tt / DAYS_PER_MILLENNIUM;
  const radius = getVectorLength(x, y, z);
  const longitudeShift = sumSeries(series.longitude, millennia);
  const latitudeShift = sumSeries(series.latitude, millennia);
  const scale = 1 + sumSeries(series.radius, millennia) / radius;
  return new StateVector(
    x * scale - y * longitudeShift,
    y * scale + x * longitudeShift,
    z * scale + radius * latitudeShift,
    vx - vy * longitudeShift,
    vy + vx * longitudeShift,
    vz,
    time,
  );
}
