import { millisecondsInDay } from 'date-fns/constants';

import {
  getSadeSatiPhase,
  resolvePointSign,
  type ChartWindow,
  type Uncertain,
} from '@/lib/domain/astrology';

import type { CycleFactor, TransitFactor } from './personal-factor';
import type { SlowBody } from './slow-stays';

const SIDEREAL_PERIOD_DAYS: Record<SlowBody, number> = {
  saturn: 10_759,
  rahu: 6793,
  jupiter: 4333,
};

function findReturn(transit: TransitFactor, chartWindow: ChartWindow): CycleFactor | null {
  const birthSign = resolvePointSign(chartWindow, transit.body);
  const ageDays = (transit.from.getTime() - chartWindow.instant.getTime()) / millisecondsInDay;
  // `ordinal` is 0 for the stays of the transit that was under way at birth.
  const ordinal = Math.round(ageDays / SIDEREAL_PERIOD_DAYS[transit.body]);
  if (transit.sign !== birthSign.value || ordinal < 1) return null;
  return { ...transit, kind: 'return', ordinal, isCertain: birthSign.certain };
}

function findReversal(transit: TransitFactor, chartWindow: ChartWindow): CycleFactor | null {
  if (transit.body !== 'rahu') return null;
  const ketuSign = resolvePointSign(chartWindow, 'ketu');
  if (transit.sign !== ketuSign.value) return null;
  return { ...transit, kind: 'reversal', isCertain: ketuSign.certain };
}

function findSadeSati(transit: TransitFactor, moonSign: Uncertain<number>): CycleFactor | null {
  const phase = transit.body === 'saturn' && getSadeSatiPhase(transit.sign, moonSign.value);
  return phase ? { ...transit, kind: 'sade-sati', phase, isCertain: moonSign.certain } : null;
}

/** The returns, nodal reversals and phases of Sade Sati among `transits`. */
export function listCycleFactors(
  transits: readonly TransitFactor[],
  chartWindow: ChartWindow,
  moonSign: Uncertain<number>,
): CycleFactor[] {
  return transits
    .flatMap((transit) => [
      findReturn(transit, chartWindow),
      findReversal(transit, chartWindow),
      findSadeSati(transit, moonSign),
    ])
    .filter((factor) => factor !== null);
}
