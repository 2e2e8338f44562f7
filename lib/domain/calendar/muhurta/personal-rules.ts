import { NAKSHATRA_IDS, SIGN_IDS } from '@/lib/domain/astrology/zodiac';

import { getChandrabala, getTarabala } from '../moon-strength';
import type { FactorRule } from './rules';

const STRENGTHS = [
  {
    id: 'tarabala',
    factor: 'nakshatra',
    valueCount: NAKSHATRA_IDS.length,
    getStrength: getTarabala,
  },
  {
    id: 'chandrabala',
    factor: 'moonSign',
    valueCount: SIGN_IDS.length,
    getStrength: getChandrabala,
  },
] as const;

/**
 * `birthMoon` has every value that the birth time allows. A time is avoided only if it is
 * unfavourable for all of them.
 */
export function createPersonalRules(
  name: string,
  birthMoon: Record<'nakshatra' | 'moonSign', number[]>,
): FactorRule[] {
  return STRENGTHS.map(({ id, factor, valueCount, getStrength }) => {
    const values: number[] = [];
    const uncertainValues: number[] = [];
    for (let value = 0; value < valueCount; value += 1) {
      const isUnfavorable = (birthValue: number): boolean =>
        getStrength(birthValue, value).favorability === 'unfavorable';
      if (birthMoon[factor].every(isUnfavorable)) values.push(value);
      else if (birthMoon[factor].some(isUnfavorable)) uncertainValues.push(value);
    }
    return {
      id,
      factor,
      effect: 'avoid',
      values,
      source: 'convention',
      person: { name, uncertainValues },
    };
  });
}
