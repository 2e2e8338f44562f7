import { clampToBirth, isCertainlyRunning, type ChartWindow } from '@/lib/domain/astrology';
import { assertInstant } from '@/lib/domain/astrology/input-ranges';
import { containsInstant, type TimeSpan } from '@/lib/domain/time/time-span';

import { findMoonFactor, findNearbyEclipses } from './moon-factors';
import { createPersonalContext, type PersonalContext } from './personal-context';
import { getFactorId, type PeriodFactor, type PersonalFactor } from './personal-factor';
import { findSlowStays } from './slow-stays';

const MAX_LEADING_FACTOR_COUNT = 4;

function computeContextAt(chartWindow: ChartWindow, instant: Date): PersonalContext {
  assertInstant('instant', instant);
  const stays = findSlowStays({ from: instant, to: instant }, chartWindow.options);
  return createPersonalContext(chartWindow, stays);
}

function selectRunning<Factor extends TimeSpan>(factors: Factor[], instant: Date): Factor[] {
  return factors.filter((factor) => containsInstant(factor, instant));
}

function selectRunningPeriods({ periods }: PersonalContext, instant: Date): PeriodFactor[] {
  return selectRunning(periods, instant).map((period) => ({
    ...period,
    isCertain: isCertainlyRunning(period.antardasha, instant),
  }));
}

/**
 * What is running for a chart at `instant`, most important first; docs/horoscopes.md has the order.
 * A `context` that covers `instant` saves the search. Throws a RangeError for an invalid `instant`.
 */
export function listPersonalFactors(
  chartWindow: ChartWindow,
  instant: Date,
  context: PersonalContext = computeContextAt(chartWindow, instant),
): PersonalFactor[] {
  const cycles = selectRunning(context.cycles, instant);

  // Lower is more important. A transit comes last if a cycle, no less certain, has the same body.
  function getTier({ kind, body, isCertain }: PersonalFactor): number {
    const hasCycle = cycles.some((cycle) => cycle.body === body && (cycle.isCertain || !isCertain));
    if (kind === 'transit' && hasCycle) return 2;
    return isCertain ? 0 : 1;
  }

  const factors = [
    ...selectRunningPeriods(context, clampToBirth(instant, chartWindow)),
    ...cycles,
    ...findNearbyEclipses(context, instant),
    ...selectRunning(context.transits, instant),
  ];
  return factors.sort((left, right) => getTier(left) - getTier(right));
}

/** The first three or four of the ranked `factors`, without a transit that repeats a cycle's stay. */
export function selectLeadingFactors(factors: PersonalFactor[]): PersonalFactor[] {
  const isRepeatedStay = ({ kind, body }: PersonalFactor, index: number): boolean =>
    kind === 'transit' &&
    factors.slice(0, index).some((earlier) => 'entry' in earlier && earlier.body === body);
  return factors
    .filter((factor, index) => !isRepeatedStay(factor, index))
    .slice(0, MAX_LEADING_FACTOR_COUNT);
}

/** The factor whose `getFactorId` is `id`. A period is found whether or not it runs at `instant`. */
export function findFactorById(
  context: PersonalContext,
  id: string,
  instant: Date,
): PersonalFactor | undefined {
  return [
    ...context.periods,
    ...selectRunning([...context.cycles, ...context.transits], instant),
    ...findNearbyEclipses(context, instant),
    findMoonFactor(context, instant),
  ].find((factor) => getFactorId(factor) === id);
}
