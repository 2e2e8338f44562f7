import {
  dayAlmanac,
  getPanchangaLimbs,
  getVaraAt,
  mapUncertain,
  PANCHANGA_BOUNDARIES,
  refineWindow,
  resolveValue,
  splitWindow,
  type Limb,
  type Uncertain,
} from '@/lib/astrology';
import type { ProfileChart } from '@/lib/chart/types';
import { convertToInstant } from '@/lib/zones/local-time';

import { LIMBS } from './limb-names';

export interface BirthPanchanga {
  limbs: { limb: Limb | 'vara'; index: Uncertain<number> }[];
  hasSunrise: boolean;
}

export function resolveBirthPanchanga({ profile, window, clock }: ProfileChart): BirthPanchanga {
  const { birthDate, latitude, longitude } = profile;
  const dayStart = convertToInstant(`${birthDate}T00:00`, clock.offset.seconds);
  const weekday = new Date(birthDate).getUTCDay();
  const almanac = dayAlmanac({ dayStart, weekday, latitude, longitude }, window.options);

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
