import { Body, MassProduct, type StateVector } from 'astronomy-engine';

import { type Cartesian, computeCrossProduct, getVectorLength, subtractVectors } from './vectors';

/** On a Kepler orbit, velocity = `center` + `axis` × (unit vector towards the body). In AU/day. */
export interface Hodograph {
  center: Cartesian;
  axis: Cartesian;
}

/** The hodograph of the Kepler orbit through one heliocentric state. */
export function createHodograph(state: StateVector): Hodograph {
  const position = { x: state.x, y: state.y, z: state.z };
  const velocity = { x: state.vx, y: state.vy, z: state.vz };
  const momentum = computeCrossProduct(position, velocity, 1);
  const scale = MassProduct(Body.Sun) / getVectorLength(momentum) ** 2;
  const axis = { x: momentum.x * scale, y: momentum.y * scale, z: momentum.z * scale };
  const circular = computeCrossProduct(axis, position, 1 / getVectorLength(position));
  return { center: subtractVectors(velocity, circular), axis };
}

export function computeOrbitalVelocity(
  { center, axis }: Hodograph,
  position: Cartesian,
): Cartesian {
  const circular = computeCrossProduct(axis, position, 1 / getVectorLength(position));
  return { x: center.x + circular.x, y: center.y + circular.y, z: center.z + circular.z };
}
