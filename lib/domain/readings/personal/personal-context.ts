import {
  resolvePointSign,
  type CalculationOptions,
  type ChartWindow,
  type Uncertain,
} from '@/lib/domain/astrology';

import { listCycleFactors } from './cycle-factors';
import { locateSign, selectHouseBasis, type HouseBasis } from './house-basis';
import { listPeriodFactors } from './period-factors';
import type { CycleFactor, PeriodFactor, TransitFactor } from './personal-factor';
import type { SlowStay } from './slow-stays';

/** A chart's long-running factors. `transits` and `cycles` cover only the stays that were searched. */
export interface PersonalContext {
  options: CalculationOptions;
  moonSign: Uncertain<number>;
  basis: HouseBasis;
  periods: PeriodFactor[];
  transits: TransitFactor[];
  cycles: CycleFactor[];
}

/** The `value` of `moonSign` selects which of two possible signs is read. */
export function createPersonalContext(
  chartWindow: ChartWindow,
  stays: readonly SlowStay[],
  moonSign: Uncertain<number> = resolvePointSign(chartWindow, 'moon'),
): PersonalContext {
  const basis = selectHouseBasis(chartWindow, moonSign);
  const transits = stays.map((stay): TransitFactor => ({
    ...stay,
    ...locateSign(stay.sign, basis),
    kind: 'transit',
  }));
  const transitsAfterBirth = transits.filter(({ to }) => to > chartWindow.from);
  return {
    options: chartWindow.options,
    moonSign,
    basis,
    periods: listPeriodFactors(chartWindow, basis),
    transits,
    cycles: listCycleFactors(transitsAfterBirth, chartWindow, moonSign),
  };
}
