import { millisecondsInDay, millisecondsInWeek, monthsInYear } from 'date-fns/constants';

import type { ReadingPeriod } from './period-span';

/** Numbers periods so that consecutive ones differ by one. Days and weeks count from 1970. */
export function getPeriodIndex(period: ReadingPeriod, start: Date): number {
  switch (period) {
    case 'day':
      return Math.floor(start.getTime() / millisecondsInDay);
    case 'week':
      return Math.floor(start.getTime() / millisecondsInWeek);
    case 'month':
      return start.getUTCFullYear() * monthsInYear + start.getUTCMonth();
  }
}

/** Cycles through `items` as `index` grows. `index` may be negative. */
export function selectInRotation<Item>(items: readonly Item[], index: number): Item {
  return items[((index % items.length) + items.length) % items.length];
}
