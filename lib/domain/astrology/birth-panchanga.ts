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
  window: ChartWindow,
  birthDate: string,
  offsetSeconds: number,
): BirthPanchanga {
  const { latitude, longitude } = window;
  const dayStart = convertToInstant(`${birthDate}T00:00`, offsetSeconds);
  const weekday = new Date(birthDate).getUTCDay();
  const almanac = computeDayAlmanac({ dayStart, weekday, latitude, longitude }, window.options);

  const varaWindow = splitWindow(window, [almanac.start, almanac.end]);
  const vara = resolveValue(varaWindow, (_chart, instant) => getVaraAt(instant, almanac));
  const indexes = resolveValue(refineWindow(window, PANCHANGA_BOUNDARIES), getPanchangaLimbs);
  return {
    limbs: [
      { limb: 'vara', index: vara },
      ...LIMBS.map((limb) => ({ limb, index: mapUncertain(indexes, (value) => value[limb]) })),
    ],
    hasSunrise: almanac.sunrise !== null,
  };
}
