import { getPlacement } from '../cast-chart';
import type { ChartWindow } from '../chart-window';
import { resolveValue } from '../uncertainty';
import { getWindowSky } from '../window-sky';
import { type Body, NAKSHATRA_IDS } from '../zodiac';
import { locateInZodiac } from '../zodiac-position';
import { getDashaYearDays } from './dasha-cycle';
import { type DashaShare, type DashaSystem, rotateShares } from './dasha-system';

/** Adjacent nakshatras, which the Moon crosses in one whole period of `lord`. */
export interface DashaArc {
  lord: Body;
  nakshatras: number[];
}

interface NakshatraRules<Id extends string> {
  id: Id;
  /** One round. */
  shares: readonly DashaShare<Body>[];
  roundCount: number;
  getArc: (nakshatra: number) => DashaArc;
}

/** A system that starts from the Moon's nakshatra, with proportional sub-periods. */
export interface NakshatraDashaSystem<Id extends string = string>
  extends Omit<DashaSystem<Body>, 'id'>, NakshatraRules<Id> {
  listMahadashaShares(nakshatra: number): DashaShare<Body>[];
  getElapsedFraction(moonLongitude: number): number;
}

export function createNakshatraSystem<Id extends string>(
  rules: NakshatraRules<Id>,
): NakshatraDashaSystem<Id> {
  const { shares, roundCount, getArc } = rules;
  function listMahadashaShares(nakshatra: number): DashaShare<Body>[] {
    const round = rotateShares(shares, getArc(nakshatra).lord);
    return Array.from({ length: roundCount }, () => round).flat();
  }
  return {
    ...rules,
    levelCount: 3,
    listMahadashaShares,
    resolveSequence: (chartWindow) =>
      resolveValue(chartWindow, (chart) =>
        listMahadashaShares(getPlacement(chart, 'moon').nakshatra),
      ),
    listSubPeriodShares: (lord) => rotateShares(shares, lord),
    getElapsedFraction(moonLongitude) {
      const { longitude, nakshatra } = locateInZodiac(moonLongitude);
      const { nakshatras } = getArc(nakshatra);
      const nakshatraFraction = (longitude * NAKSHATRA_IDS.length) / 360 - nakshatra;
      return (nakshatras.indexOf(nakshatra) + nakshatraFraction) / nakshatras.length;
    },
  };
}

export interface DateShift {
  /** How much earlier every date falls for each unit of time by which the birth is later. */
  rate: number;
  moonDegreesPerDay: number;
  arcDegrees: number;
}

export function computeDateShift(
  system: NakshatraDashaSystem,
  chartWindow: ChartWindow,
): DateShift {
  const { instant, chart, options } = chartWindow;
  const { nakshatra } = getPlacement(chart, 'moon');
  const moonDegreesPerDay = getWindowSky(chartWindow, instant.getTime()).getBodyMotion('moon').rate;
  const arcDegrees = (system.getArc(nakshatra).nakshatras.length * 360) / NAKSHATRA_IDS.length;
  const [{ years }] = system.listMahadashaShares(nakshatra);
  // Subtract 1, because the balance is counted from a birth that is itself later.
  const rate = (years * getDashaYearDays(options.dashaYear) * moonDegreesPerDay) / arcDegrees - 1;
  return { rate, moonDegreesPerDay, arcDegrees };
}
