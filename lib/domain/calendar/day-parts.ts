import { addMinutes } from 'date-fns/addMinutes';

import { getInstantAtFraction, getSpanParts, type TimeSpan } from '@/lib/domain/time/time-span';

import type { SunriseDay, PlaceCalendar } from './place-calendar';

const MUHURTA_COUNT = 15;
const ARUNODAYA_MINUTES = 96;
/** Degrees: the upper limb's apparent altitude when the centre is on the geometric horizon. */
const MOONRISE_END_ALTITUDE = 50 / 60;

/** A span without duration, for the parts of a day that are instants. */
export function createInstantSpan(instant: Date): TimeSpan {
  return { from: instant, to: instant };
}

export function getDaylight({ from, sunset }: SunriseDay): TimeSpan {
  return { from, to: sunset };
}

export function getNight({ sunset, to }: SunriseDay): TimeSpan {
  return { from: sunset, to };
}

/** The daylight's muhurtas from `first` to `last`, which count from 1 to 15. */
export function getDayMuhurtas(day: SunriseDay, first: number, last: number = first): TimeSpan {
  return getSpanParts(getDaylight(day), MUHURTA_COUNT, first, last);
}

/** The night's muhurtas from `first` to `last`, which count from 1 to 15. */
export function getNightMuhurtas(day: SunriseDay, first: number, last: number = first): TimeSpan {
  return getSpanParts(getNight(day), MUHURTA_COUNT, first, last);
}

/** Halfway from sunset to the next sunrise. */
export function getMidnight(day: SunriseDay): Date {
  return getInstantAtFraction(getNight(day), 1 / 2);
}

export type DayPart =
  | 'arunodaya'
  | 'sunrise'
  | 'purvahna'
  | 'madhyahna'
  | 'aparahna'
  | 'sunset'
  | 'pradosha'
  | 'nishita'
  | 'midnight'
  | 'moonrise';

/** Only moonrise can be missing: above 61° of latitude the Moon can stay up or down all day. */
export function hasDayPart(part: DayPart, day: SunriseDay, { horizon }: PlaceCalendar): boolean {
  return part !== 'moonrise' || horizon.findRise('moon', day) !== null;
}

/** Arunodaya is the dawn that ends at `day.from`. Every other part lies inside `day`. */
export function getDayPart(part: DayPart, day: SunriseDay, { horizon }: PlaceCalendar): TimeSpan {
  switch (part) {
    case 'arunodaya':
      return { from: addMinutes(day.from, -ARUNODAYA_MINUTES), to: day.from };
    case 'sunrise':
      return createInstantSpan(day.from);
    case 'purvahna':
      return getSpanParts(getDaylight(day), 2, 1);
    case 'madhyahna':
      return getDayMuhurtas(day, 7, 9);
    case 'aparahna':
      return getDayMuhurtas(day, 10, 12);
    case 'sunset':
      return createInstantSpan(day.sunset);
    case 'pradosha':
      return getNightMuhurtas(day, 1, 3);
    case 'nishita':
      return getNightMuhurtas(day, 8);
    case 'midnight':
      return createInstantSpan(getMidnight(day));
    case 'moonrise': {
      const from = horizon.findRise('moon', day) ?? day.sunset;
      const to = horizon.findRise('moon', { from, to: day.to }, MOONRISE_END_ALTITUDE);
      return { from, to: to ?? from };
    }
  }
}
