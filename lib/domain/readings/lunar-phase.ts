import { subtractDegrees } from '@/lib/domain/astrology/angles';

export type LunarPhase = 'new' | 'waxing' | 'full' | 'waning';

/** Elongation grows by 10.7° to 14.4° a day, so "new" and "full" each last one or two days. */
const SYZYGY_ORB_DEGREES = 10;

export function classifyLunarPhase(moonLongitude: number, sunLongitude: number): LunarPhase {
  const elongation = subtractDegrees(moonLongitude, sunLongitude);
  if (Math.abs(elongation) <= SYZYGY_ORB_DEGREES) return 'new';
  if (Math.abs(elongation) >= 180 - SYZYGY_ORB_DEGREES) return 'full';
  return elongation > 0 ? 'waxing' : 'waning';
}
