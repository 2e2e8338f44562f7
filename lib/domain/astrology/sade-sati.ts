import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';

import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { IngressEvent } from './sky-events';
import { getHouse } from './zodiac';

export const LIFETIME_YEARS = 100;

/** A cycle with its re-entries is shorter than this, and the gap between cycles is twice as long. */
const MAX_CYCLE_YEARS = 10;

export const SADE_SATI_PHASES = ['first', 'second', 'third'] as const;
export type SadeSatiPhase = (typeof SADE_SATI_PHASES)[number];

const PHASES_BY_HOUSE: Partial<Record<number, SadeSatiPhase>> = {
  12: 'first',
  1: 'second',
  2: 'third',
};

/** One uninterrupted stay of Saturn in a sign. */
export interface SadeSatiStay extends TimeSpan {
  phase: SadeSatiPhase;
  sign: number;
  /** Saturn has already been in this sign during the cycle. */
  isReentry: boolean;
}

/** From Saturn's first entry to its last exit. Retrograde exits leave gaps between `stays`. */
export interface SadeSatiCycle extends TimeSpan {
  stays: SadeSatiStay[];
}

export function getSadeSatiPhase(saturnSign: number, moonSign: number): SadeSatiPhase | undefined {
  return PHASES_BY_HOUSE[getHouse(saturnSign, moonSign)];
}

/** `birthDate` is `YYYY-MM-DD`. */
export function getLifetime(birthDate: string): TimeSpan {
  const from = parseISO(birthDate);
  return { from, to: addYears(from, LIFETIME_YEARS) };
}

/** The range of ingresses that makes whole cycles of those that overlap an end of `lifetime`. */
export function getSaturnSearchRange(lifetime: TimeSpan): TimeSpan {
  return {
    from: addYears(lifetime.from, -MAX_CYCLE_YEARS),
    to: addYears(lifetime.to, MAX_CYCLE_YEARS),
  };
}

/** The cycles that overlap `lifetime`. `ingresses` are Saturn's, over `getSaturnSearchRange`. */
export function listSadeSatiCycles(
  ingresses: readonly IngressEvent[],
  moonSign: number,
  lifetime: TimeSpan,
): SadeSatiCycle[] {
  const cycles: SadeSatiCycle[] = [];
  for (let index = 0; index < ingresses.length - 1; index++) {
    const { instant: from, to: sign } = ingresses[index];
    const phase = getSadeSatiPhase(sign, moonSign);
    if (!phase) continue;

    const to = ingresses[index + 1].instant;
    let cycle = cycles[cycles.length - 1];
    if (!cycle || from > addYears(cycle.from, MAX_CYCLE_YEARS)) {
      cycle = { from, to, stays: [] };
      cycles.push(cycle);
    }
    const isReentry = cycle.stays.some((stay) => stay.phase === phase);
    cycle.stays.push({ from, to, phase, sign, isReentry });
    cycle.to = to;
  }
  return cycles.filter(({ from, to }) => to > lifetime.from && from < lifetime.to);
}
