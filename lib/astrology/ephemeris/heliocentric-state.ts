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

/** Per millennium. A slower term moves a station by under a minute, so its sine is skipped. */
const MIN_TERM_RATE = 0.01;

/** The sum of a series, and its rate per day. */
function sumSeries(series: Series, millennia: number): { value: number; rate: number } {
  const powers = [1, millennia, millennia * millennia, millennia * millennia * millennia];
  let value = 0;
  let rate = 0;
  // Indexed access: without a JIT, iterators and destructuring cost more than the cosines.
  for (let index = 0; index < series.length; index++) {
    const term = series[index];
    const amplitude = term[0] * powers[term[3]];
    const frequency = term[2];
    const angle = term[1] + frequency * millennia;
    const peakRate = amplitude * frequency;
    value += amplitude * Math.cos(angle);
    if (peakRate > MIN_TERM_RATE || peakRate < -MIN_TERM_RATE) rate -= peakRate * Math.sin(angle);
  }
  return { value, rate: rate / DAYS_PER_MILLENNIUM };
}

export function getVectorLength(x: number, y: number, z: number): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/**
 * Position (AU) and velocity (AU/day) on the J2000 ecliptic, with the VSOP87 terms that
 * astronomy-engine omits. The corrections are below 0.001 rad, so they are applied to first order.
 * Those in latitude are left out: only longitudes are used, and they barely depend on them.
 */
export function computeHeliocentricState(body: OrbitingBody, time: AstroTime): StateVector {
  const equatorialState = HelioState(ENGINE_BODIES[body], time);
  const { x, y, z, vx, vy, vz } = RotateState(EQUATOR_TO_ECLIPTIC, equatorialState);
  const series = extraTerms.bodies[body];
  const millennia = time.tt / DAYS_PER_MILLENNIUM;
  const radius = getVectorLength(x, y, z);
  const longitudeShift = sumSeries(series.longitude, millennia);
  const radiusShift = sumSeries(series.radius, millennia);
  const scale = 1 + radiusShift.value / radius;
  const scaleRate = radiusShift.rate / radius;
  return new StateVector(
    x * scale - y * longitudeShift.value,
    y * scale + x * longitudeShift.value,
    z * scale,
    vx * scale - vy * longitudeShift.value + x * scaleRate - y * longitudeShift.rate,
    vy * scale + vx * longitudeShift.value + y * scaleRate + x * longitudeShift.rate,
    vz,
    time,
  );
}
