import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import { interpolate } from '@/content/interpolation';

import type { EventFactor, ReadingPassage, TransitFactor } from './editorial-reading';
import type { HoroscopeContent } from './horoscope-content';
import type { ReadingContext } from './reading-request';
import { selectInRotation } from './rotation';

/** Fills `{{when}}` with the event's local weekday or day of the month, and `{{house}}`. */
export function interpolateEvent(
  template: string,
  { instant, house }: EventFactor,
  { period, clock }: ReadingContext,
  { events, dateLocale }: HoroscopeContent,
): string {
  const localTime = new UTCDateMini(`${clock.convertToLocal(instant)}Z`);
  return interpolate(template, {
    when: format(localTime, events.datePatterns[period], { locale: dateLocale }),
    house: events.houseNames[house],
  });
}

function selectTemplate(
  { kind, body, house }: TransitFactor,
  { period, periodIndex }: ReadingContext,
  { backgrounds, events }: HoroscopeContent,
): string {
  // A body's house is mentioned at most every second week, so its sentences rotate at that rate.
  const rotationIndex = period === 'week' ? Math.floor(periodIndex / 2) : periodIndex;
  switch (kind) {
    case 'placement':
      return selectInRotation(backgrounds[body][house], rotationIndex);
    case 'ingress':
      return events.ingresses[body][house];
    case 'departure':
      return events.departures[body][house];
    case 'reentry':
      return events.reentries[body];
    case 'retrograde':
    case 'direct':
      return selectInRotation(events.stations[body][kind], rotationIndex);
  }
}

/** One sentence about `factor`, for a weekly or monthly reading. */
export function selectTransitPassage(
  factor: TransitFactor,
  context: ReadingContext,
  content: HoroscopeContent,
): ReadingPassage {
  const template = selectTemplate(factor, context, content);
  if (factor.kind === 'placement') return { text: template, factor };
  return { text: interpolateEvent(template, factor, context, content), factor };
}
