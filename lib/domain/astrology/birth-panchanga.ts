import { convertToInstant } from '@/lib/domain/time/local-time';

import { type ChartWindow, refineWindow, splitWindow } from './chart-window';
import { computeDayAlmanac, getVaraAt } from './day-almanac';
import { getPanchangaLimbs, type Limb, LIMBS, PANCHANGA_BOUNDARIES } from './panchanga-limbs';
import { mapUncertain, resolveValue, type Uncertain } from './uncertainty';

export interface BirthPanchanga {
  limbs: { limb: Limb | 'vara'; index: Uncertain<number> }[];
  hasSunrise: boolean;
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

  const varaWindow = splitWindow(chartWindow, [almanac.start, almanac.end]);
  const vara = resolveValue(varaWindow, (_chart, instant) => getVaraAt(instant, almanac));
  const indexes = resolveValue(refineWindow(chartWindow, PANCHANGA_BOUNDARIES), getPanchangaLimbs);
  return {
    limbs: [
      { limb: 'vara', index: vara },
      ...LIMBS.map((limb) => ({ limb, index: mapUncertain(indexes, (value) => value[limb]) })),
    ],
    hasSunrise: almanac.sunrise !== null,
  };
}
