import {
  type AstroTime,
  type EclipseKind,
  NextGlobalSolarEclipse,
  NextLunarEclipse,
  SearchGlobalSolarEclipse,
  SearchLunarEclipse,
} from 'astronomy-engine';
import { millisecondsInDay } from 'date-fns/constants';

import { createAstroTime } from '@/lib/domain/astrology/ephemeris/time-scale';
import { assertInterval } from '@/lib/domain/astrology/input-ranges';

export interface Eclipse {
  kind: 'solar' | 'lunar';
  /** At `peak`. A hybrid solar eclipse is therefore `total`. */
  type: `${EclipseKind}`;
  /** The greatest phase anywhere on Earth. */
  peak: Date;
}

const ECLIPSE_SEARCHES = {
  solar: { findFirst: SearchGlobalSolarEclipse, findNext: NextGlobalSolarEclipse },
  lunar: { findFirst: SearchLunarEclipse, findNext: NextLunarEclipse },
};

function findEclipsesOfKind(kind: Eclipse['kind'], start: AstroTime, to: Date): Eclipse[] {
  const { findFirst, findNext } = ECLIPSE_SEARCHES[kind];
  const eclipses: Eclipse[] = [];
  for (let found = findFirst(start); found.peak.date < to; found = findNext(found.peak)) {
    eclipses.push({ kind, type: found.kind, peak: found.peak.date });
  }
  return eclipses;
}

/**
 * Every eclipse that peaks in [`fromInstant`, `toInstant`), in time order, wherever it is visible.
 * Throws a RangeError for a reversed interval, or one outside the years 1700 to 2300.
 */
export function findEclipses(fromInstant: Date, toInstant: Date): Eclipse[] {
  assertInterval(fromInstant, toInstant);
  // The library searches from the next new or full Moon, which can precede its eclipse's peak.
  const start = createAstroTime(fromInstant.getTime() - millisecondsInDay);
  return (['solar', 'lunar'] as const)
    .flatMap((kind) => findEclipsesOfKind(kind, start, toInstant))
    .filter(({ peak }) => peak >= fromInstant)
    .sort((left, right) => left.peak.getTime() - right.peak.getTime());
}
