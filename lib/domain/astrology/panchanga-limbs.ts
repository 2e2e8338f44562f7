import { divideCircle, getSectorIndex, normalizeDegrees } from './angles';
import type { Boundary } from './boundaries';
import { type Chart, getPlacement } from './cast-chart';

export const LIMBS = ['tithi', 'nakshatra', 'yoga', 'karana'] as const;
export type Limb = (typeof LIMBS)[number];

type LimbBoundary = Boundary<'sun' | 'moon'>;

const getElongation: LimbBoundary['getAngle'] = (getLongitude) =>
  normalizeDegrees(getLongitude('moon') - getLongitude('sun'));

export const LIMB_BOUNDARIES: Record<Limb, LimbBoundary> = {
  tithi: { points: ['sun', 'moon'], getAngle: getElongation, edges: divideCircle(30) },
  nakshatra: {
    points: ['moon'],
    getAngle: (getLongitude) => getLongitude('moon'),
    edges: divideCircle(27),
  },
  yoga: {
    points: ['sun', 'moon'],
    getAngle: (getLongitude) => normalizeDegrees(getLongitude('moon') + getLongitude('sun')),
    edges: divideCircle(27),
  },
  karana: { points: ['sun', 'moon'], getAngle: getElongation, edges: divideCircle(60) },
};

/** Indexes from 0: tithi to 29, nakshatra and yoga to 26, karana (half-tithi) to 59. */
export function getPanchangaLimbs(chart: Chart): Record<Limb, number> {
  const getIndex = ({ getAngle, edges }: LimbBoundary): number => {
    const angle = getAngle((body) => getPlacement(chart, body).longitude);
    return getSectorIndex(angle, edges);
  };
  return {
    tithi: getIndex(LIMB_BOUNDARIES.tithi),
    nakshatra: getIndex(LIMB_BOUNDARIES.nakshatra),
    yoga: getIndex(LIMB_BOUNDARIES.yoga),
    karana: getIndex(LIMB_BOUNDARIES.karana),
  };
}
