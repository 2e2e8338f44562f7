import { convertToInstant } from '@/lib/domain/time/local-time';

import type { ChartWindow } from './chart-window';
import { computeDayAlmanac, getVaraAt } from './day-almanac';
import { type Limb, LIMB_BOUNDARIES, LIMBS } from './panchanga-limbs';
import { resolveSector } from './resolve-sector';
import { mapUncertain, resolveStepFunction, type Uncertain } from './uncertainty';

export interface BirthPanchanga {
  limbs: { limb: Limb | 'vara'; index: Uncertain<number> }[];
  hasSunrise: boolean;
}

/** The index of `limb` at birth, counted as in `getPanchangaLimbs`. */
export function resolveLimb(chartWindow: ChartWindow, limb: Limb): Uncertain<number> {
  return mapUncertain(resolveSector(chartWindow, LIMB_BOUNDARIES[limb]), ({ index }) => index);
}

/** `birthDate` is the `YYYY-MM-DD` date on a clock `offsetSeconds` east of UTC. */
export function resolveBirthPanchanga(
  chartWindow: ChartWindow,
  birthDate: string,
  offsetSeconds: number,
): BirthPanchanga {
  const { latitude, longitude } = chartWindow;
  const dayStart = convertToInstant(`${birthDate}T00:00`, offsetSeconds);
  const weekday = new Date(birthDate).getUTCDay();
  const almanac = computeDayAlmanac(
    { dayStart, weekday, latitude, longitude },
    chartWindow.options,
  );

  const vara = resolveStepFunction(chartWindow, [almanac.start, almanac.end], (instant) =>
    getVaraAt(instant, almanac),
  );
  return {
    limbs: [
      { limb: 'vara', index: vara },
      ...LIMBS.map((limb) => ({ limb, index: resolveLimb(chartWindow, limb) })),
    ],
    hasSunrise: almanac.sunrise !== null,
  };
}
