import {
  getPlacement,
  listDashaPeriods,
  resolveDashas,
  VIMSHOTTARI,
  type ChartWindow,
} from '@/lib/domain/astrology';

import { locateSign, type HouseBasis } from './house-basis';
import type { PeriodFactor } from './personal-factor';

/** Every antardasha after the stated birth time, in time order. Empty where Dasha is hidden. */
export function listPeriodFactors(chartWindow: ChartWindow, basis: HouseBasis): PeriodFactor[] {
  const dashas = resolveDashas(chartWindow, VIMSHOTTARI);
  if (!dashas) return [];
  return listDashaPeriods(dashas)
    .flatMap((mahadasha) =>
      listDashaPeriods(dashas, mahadasha).map((antardasha): PeriodFactor => ({
        ...locateSign(getPlacement(chartWindow.chart, antardasha.lord).sign, basis),
        kind: 'period',
        body: antardasha.lord,
        from: antardasha.start.nominal,
        to: antardasha.end.nominal,
        // An antardasha occurs for every birth time, unless it ends before the latest one.
        isCertain: antardasha.end.earliest > chartWindow.to,
        mahadasha,
        antardasha,
      })),
    )
    .filter(({ from, to }) => from < to);
}
