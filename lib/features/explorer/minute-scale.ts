import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { BirthWindow } from '@/lib/domain/astrology';

import type { WindowTrack } from './explorer-elements';

/** The slider's values count from 0. Each is a whole number of minutes from the stated time. */
export interface MinuteScale {
  lastMinute: number;
  /** The stated birth time, or noon. */
  statedMinute: number;
  /** The first minute of each new value of any track, ascending. */
  changeMinutes: number[];
}

export type MinuteStep = 'previousChange' | 'earlier' | 'later' | 'nextChange';

function getStatedMinute({ instant, from }: BirthWindow): number {
  return differenceInMinutes(instant, from);
}

export function getMinuteInstant(chartWindow: BirthWindow, minute: number): Date {
  return addMinutes(chartWindow.instant, minute - getStatedMinute(chartWindow));
}

export function buildMinuteScale(chartWindow: BirthWindow, tracks: WindowTrack[]): MinuteScale {
  const origin = getMinuteInstant(chartWindow, 0);
  const getMinute = (instant: Date): number =>
    differenceInMinutes(instant, origin, { roundingMethod: 'ceil' });

  // A whole day's window ends at midnight, which belongs to the next date.
  const lastMinute =
    differenceInMinutes(chartWindow.to, origin) - (chartWindow.hasBirthTime ? 0 : 1);
  const changeMinutes = tracks
    .flatMap(({ values }) => values.candidates.slice(1))
    .map(({ from }) => Math.min(getMinute(from), lastMinute));
  return {
    lastMinute,
    statedMinute: getStatedMinute(chartWindow),
    changeMinutes: [...new Set(changeMinutes)].sort((left, right) => left - right),
  };
}

/** The last change at or before `minute`. */
export function findLatestChange(scale: MinuteScale, minute: number): number | undefined {
  return scale.changeMinutes.filter((change) => change <= minute).pop();
}

/** Returns `minute` itself when there is nowhere to move. */
export function applyMinuteStep(scale: MinuteScale, minute: number, step: MinuteStep): number {
  switch (step) {
    case 'earlier':
      return Math.max(minute - 1, 0);
    case 'later':
      return Math.min(minute + 1, scale.lastMinute);
    case 'nextChange':
      return scale.changeMinutes.find((change) => change > minute) ?? minute;
    case 'previousChange': {
      // The minute before the latest change is the nearest one that shows a different value.
      const latestChange = findLatestChange(scale, minute);
      return latestChange === undefined ? minute : latestChange - 1;
    }
  }
}
