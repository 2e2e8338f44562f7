import {
  type Body,
  type DashaRange,
  isExactWindow,
  mapUncertain,
  resolveDashas,
  resolveRunningLords,
  type Uncertain,
} from '@/lib/domain/astrology';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

import { DASHA_LEVELS } from './dasha-rows';
import type { ProfileChart } from './types';

export interface RunningPeriod {
  level: (typeof DASHA_LEVELS)[number];
  lordName: Uncertain<string>;
  /** The period that runs for the stated birth time. */
  period: DashaRange;
  /** From 0 to 1, for the stated birth time. */
  fraction: number;
  /** For example "42% elapsed", or "38 – 47% elapsed" for an approximate birth time. */
  progress: string;
}

/** Adds pratyantardashas for an exact birth time; a tolerance can exceed their length. */
export function listDeepestDashas({ chartWindow, dashas }: ProfileChart): DashaRange[] {
  return (
    (isExactWindow(chartWindow) ? resolveDashas(chartWindow, DASHA_LEVELS.length) : dashas) ?? []
  );
}

/** Noon stands for today, and precedes a birth later that day. No period runs before birth. */
export function clampToBirth(now: Date, { chartWindow }: ProfileChart): Date {
  return now < chartWindow.to ? chartWindow.to : now;
}

function getElapsedFraction(
  { start, end }: DashaRange,
  bound: keyof DashaRange['start'],
  now: Date,
): number {
  if (now >= end[bound]) return 1;
  if (now <= start[bound]) return 0;
  return (now.getTime() - start[bound].getTime()) / (end[bound].getTime() - start[bound].getTime());
}

function describeProgress(period: DashaRange, now: Date, locale: Locale): string {
  const formatPercent = (bound: 'earliest' | 'latest'): string =>
    String(Math.floor(getElapsedFraction(period, bound, now) * 100));
  const percent = formatTextRange(formatPercent('latest'), formatPercent('earliest'), locale);
  return locale.t('chart:dasha.elapsed', { percent });
}

function listNominalPeriods(dashas: readonly DashaRange[], now: Date): DashaRange[] {
  const running = dashas.find(({ end }) => now < end.nominal);
  return running ? [running, ...listNominalPeriods(running.periods, now)] : [];
}

/** One entry for each level of `dashas`, mahadasha first; none once the cycle has ended. */
export function buildRunningPeriods(
  dashas: readonly DashaRange[],
  { chartWindow }: ProfileChart,
  locale: Locale,
  now: Date,
): RunningPeriod[] {
  const periods = listNominalPeriods(dashas, now);
  if (periods.length === 0) return [];
  const lords = resolveRunningLords(chartWindow, dashas, now, periods.length);
  const getLordName = (lord: Body | undefined): string =>
    lord ? locale.names.getBodyName(lord) : locale.t('chart:facts.none');
  return periods.map((period, depth) => ({
    level: DASHA_LEVELS[depth],
    lordName: mapUncertain(lords, (path) => getLordName(path[depth])),
    period,
    fraction: getElapsedFraction(period, 'nominal', now),
    progress: describeProgress(period, now, locale),
  }));
}
