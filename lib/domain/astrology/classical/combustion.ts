import { getArcDistance } from '../angles';
import type { Body } from '../zodiac';

/** Degrees of longitude from the Sun. The Sun and the nodes have no orb. */
export const COMBUSTION_ORBS: Partial<Record<Body, { direct: number; retrograde: number }>> = {
  moon: { direct: 12, retrograde: 12 },
  mars: { direct: 17, retrograde: 17 },
  mercury: { direct: 14, retrograde: 12 },
  jupiter: { direct: 11, retrograde: 11 },
  venus: { direct: 10, retrograde: 8 },
  saturn: { direct: 15, retrograde: 15 },
};

export function isWithinCombustionOrb(
  { body, longitude, retrograde }: { body: Body; longitude: number; retrograde: boolean },
  sunLongitude: number,
): boolean {
  const orbs = COMBUSTION_ORBS[body];
  if (!orbs) return false;
  const separation = getArcDistance(longitude, sunLongitude);
  return separation < (retrograde ? orbs.retrograde : orbs.direct);
}
