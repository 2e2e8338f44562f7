import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import backgrounds from '@/content/en/horoscope/backgrounds.json';
import events from '@/content/en/horoscope/events.json';

import type { EventFactor, PlacementFactor, RetrogradeEventKind } from './editorial-reading';
import { selectInRotation } from './rotation';
import { isSignChangeOf } from './sky-factors';

type MultiDayPeriod = 'week' | 'month';
type ContextFactor = PlacementFactor | EventFactor;

const BACKGROUNDS: Record<string, Record<number, string[]>> = backgrounds;
const INGRESSES: Record<string, Record<number, string>> = events.ingresses;
const RETROGRADE_LOOPS: Record<
  string,
  Record<RetrogradeEventKind, string[]>
> = events.retrogradeLoops;

/** Replaces `{when}` with the UTC weekday or day of the month of `instant`. */
export function insertEventDate(passage: string, instant: Date, period: MultiDayPeriod): string {
  return passage.replace('{when}', format(new UTCDateMini(instant), events.datePatterns[period]));
}

/** A change of sign supersedes the same body's placement, which holds for only part of the period. */
export function listContextFactors(
  background: PlacementFactor,
  event: EventFactor | undefined,
): ContextFactor[] {
  if (!event) return [background];
  if (isSignChangeOf(background.body, event)) return [event];
  return [background, event];
}

/** One sentence for the middle of a weekly or monthly reading. */
export function selectContextPassage(
  factor: ContextFactor,
  period: MultiDayPeriod,
  rotationIndex: number,
): string {
  if (factor.kind === 'placement') {
    return selectInRotation(BACKGROUNDS[factor.body][factor.house], rotationIndex);
  }
  const passage =
    factor.kind === 'ingress'
      ? INGRESSES[factor.body][factor.house]
      : selectInRotation(RETROGRADE_LOOPS[factor.body][factor.kind], rotationIndex);
  return insertEventDate(passage, factor.instant, period);
}
