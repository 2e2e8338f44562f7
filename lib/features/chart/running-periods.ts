import {
  type DashaLord,
  type DashaRange,
  type DashaTimeline,
  isSignLord,
  listRunningPeriods,
  mapUncertain,
  resolveRunningLords,
  type Uncertain,
  VIMSHOTTARI,
} from '@/lib/domain/astrology';
import { getDashaId, type TermId } from '@/lib/features/glossary/term-ids';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

import { DASHA_LEVELS, getDashaLordName } from './dasha-text';
import type { ProfileChart } from './types';

export interface RunningPeriod {
  level: (typeof DASHA_LEVELS)[number];
  lordName: Uncertain<string>;
  lordTerm: TermId;
  /** The period that runs for the stated birth time. */
  period: DashaRange;
  /** From 0 to 1, for the stated birth time. */
  fraction: number;
  /** For example "42% elapsed", or "38 – 47% elapsed" for an approximate birth time. */
  progress: string;
}

/** The glossary's entries for the planets' dashas state Vimshottari's years. */
function getLordTerm({ system }: DashaTimeline, lord: DashaLord): TermId {
  return system === VIMSHOTTARI && !isSignLord(lord) ? getDashaId(lord) : lord;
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

/** One entry for each level of `timeline`, mahadasha first; none once the cycle has ended. */
export function buildRunningPeriods(
  timeline: DashaTimeline,
  { chartWindow }: ProfileChart,
  locale: Locale,
  now: Date,
): RunningPeriod[] {
  const lords = resolveRunningLords(chartWindow, timeline, now);
  const getLordName = (lord: DashaLord | undefined): string =>
    lord ? getDashaLordName(timeline, lord, locale) : locale.t('chart:facts.none');
  return listRunningPeriods(timeline, now).map((period) => ({
    level: DASHA_LEVELS[period.level],
    lordName: mapUncertain(lords, (path) => getLordName(path[period.level])),
    lordTerm: getLordTerm(timeline, period.lord),
    period,
    fraction: getElapsedFraction(period, 'nominal', now),
    progress: describeProgress(period, now, locale),
  }));
}
