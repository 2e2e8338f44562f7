import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import backgrounds from '@/content/en/horoscope/backgrounds.json';
import events from '@/content/en/horoscope/events.json';

import type { EventFactor, RetrogradeEventKind, TransitFactor } from './editorial-reading';
import { selectInRotation } from './rotation';

type MultiDayPeriod = 'week' | 'month';

const BACKGROUNDS: Record<string, Record<number, string[]>> = backgrounds;
const HOUSE_NAMES: Record<number, string> = events.houseNames;
const INGRESSES: Record<string, Record<number, string>> = events.ingresses;
const RETROGRADE_LOOPS: Record<
  string,
  Record<RetrogradeEventKind, string[]>
> = events.retrogradeLoops;

/** Replaces `{when}` with the event's UTC weekday or day of the month, and `{house}` with its house. */
export function interpolateEvent(
  passage: string,
  { instant, house }: EventFactor,
  period: MultiDayPeriod,
): string {
  return passage
    .replace('{when}', format(new UTCDateMini(instant), events.datePatterns[period]))
    .replace('{house}', HOUSE_NAMES[house]);
}

/** One sentence for the second paragraph of a weekly or monthly reading. */
export function selectContextPassage(
  factor: TransitFactor,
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
  return interpolateEvent(passage, factor, period);
}
