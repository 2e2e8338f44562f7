import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { Almanac } from './day-almanac';
import type { Limb } from './panchanga-limbs';

export interface LimbPeriod extends TimeSpan {
  index: number;
}

/** The first period is clipped to the almanac's start. The last one keeps its real end. */
export function listLimbPeriods(almanac: Almanac, limb: Limb): LimbPeriod[] {
  const spans = almanac[`${limb}s`];
  return spans.map(({ index, end }, spanIndex) => ({
    index,
    from: spans[spanIndex - 1]?.end ?? almanac.start,
    to: end,
  }));
}
