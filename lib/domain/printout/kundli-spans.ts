import isEqual from 'fast-deep-equal';

import {
  type ChartWindow,
  combineUncertain,
  createLongitudeBoundary,
  getDivisionalSign,
  listDivisionEdges,
  mapUncertain,
  NAVAMSA,
  resolvePlacement,
  resolveSector,
  type Uncertain,
  type ZodiacPosition,
} from '@/lib/domain/astrology';
import type { TimeSpan } from '@/lib/domain/time/time-span';

/** What a handwritten chart shows that depends on the time of birth. */
export interface KundliFacts {
  ascendantSign: number;
  navamsaSign: number;
  moonPada: Pick<ZodiacPosition, 'nakshatra' | 'pada'>;
}

/** `dayWindow` is the window of an unknown birth time. */
export function resolveKundliFacts(dayWindow: ChartWindow): Uncertain<KundliFacts> {
  const boundary = createLongitudeBoundary('ascendant', listDivisionEdges(NAVAMSA));
  return combineUncertain(
    [resolveSector(dayWindow, boundary), resolvePlacement(dayWindow, 'moon').nakshatraPada],
    ({ middle }, moonPada) => ({
      ascendantSign: getDivisionalSign(middle, 1),
      navamsaSign: getDivisionalSign(middle, NAVAMSA),
      moonPada,
    }),
  );
}

/** The spans in which every defined clue holds. The sign that rises at midnight has two. */
export function findKundliSpans(
  dayFacts: Uncertain<KundliFacts>,
  clues: Partial<KundliFacts>,
): TimeSpan[] {
  const keys = Object.keys(clues) as (keyof KundliFacts)[];
  const { candidates } = mapUncertain(dayFacts, (facts) =>
    keys.every((key) => clues[key] === undefined || isEqual(clues[key], facts[key])),
  );
  return candidates.filter(({ value }) => value).map(({ from, to }) => ({ from, to }));
}
