import type { LifeEvent } from '@/lib/contract/records';
import {
  type Body,
  castChartWindow,
  type ChartWindow,
  clampToBirth,
  getInnerBounds,
  listChangeInstants,
  listRunningPeriods,
  mapUncertain,
  resolveDashas,
  resolvePlacement,
  resolveRunningLords,
  resolveStepFunction,
  type Uncertain,
  VIMSHOTTARI,
} from '@/lib/domain/astrology';
import { createFixedOffsetClock, getLocalNoon } from '@/lib/domain/time/local-clock';
import { getDashaLordName } from '@/lib/features/chart/dasha-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Locale } from '@/lib/platform/i18n/locale';

import { castExploredChart } from './explored-chart';
import type { WindowTrack } from './explorer-elements';

export interface EventTrack extends WindowTrack {
  eventId: string;
}

/** The window around an exact birth time can hold two of the Moon's nakshatras. */
function splitByMoonNakshatra(chartWindow: ChartWindow): ChartWindow[] {
  const { certain, candidates } = resolvePlacement(chartWindow, 'moon').nakshatra;
  if (certain) return [chartWindow];
  return candidates.map((span) => {
    const [from, to] = getInnerBounds(span).map((timestamp) => new Date(timestamp));
    return castChartWindow({ ...chartWindow, from, to, instant: from }, chartWindow.options);
  });
}

/** The lords of the mahadasha and antardasha at `eventInstant`. */
function resolveEventLords(profileChart: ProfileChart, eventInstant: Date): Uncertain<Body[]> {
  const { chartWindow } = profileChart;
  const instant = clampToBirth(eventInstant, chartWindow);
  const steps = splitByMoonNakshatra(chartWindow).flatMap((part) => {
    const timeline = resolveDashas(part, VIMSHOTTARI);
    const changes = timeline
      ? listChangeInstants(resolveRunningLords(part, timeline, instant))
      : [];
    return [part.from, ...changes];
  });
  return resolveStepFunction(chartWindow, steps, (birth) => {
    const { dashas } = castExploredChart(profileChart, birth);
    const periods = dashas ? listRunningPeriods(dashas, instant) : [];
    return periods.slice(0, 2).map(({ lord }) => lord);
  });
}

/** Each event's mahadasha and antardasha across the birth window; none where Dasha is hidden. */
export function buildEventTracks(
  profileChart: ProfileChart,
  events: LifeEvent[],
  locale: Locale,
): EventTrack[] {
  const { profile, clock, dashas } = profileChart;
  if (!dashas) return [];
  const { t, formatCalendarDate } = locale;
  // The Dasha section dates its periods on the same clock.
  const birthClock = createFixedOffsetClock(clock.offset.seconds);
  return events.map(({ id, title, date }) => {
    const lords = resolveEventLords(profileChart, getLocalNoon(date, birthClock));
    const values = mapUncertain(lords, (path) => {
      // `date` precedes the birth if the birth date was edited after the event was added.
      if (date < profile.birthDate || path.length === 0) return t('explorer:events.noPeriod');
      const [mahadasha, antardasha] = path.map((lord) => getDashaLordName(dashas, lord, locale));
      return t('explorer:events.period', { mahadasha, antardasha });
    });
    const subject = t('explorer:events.subject', {
      title,
      date: formatCalendarDate(date, 'medium'),
    });
    return { eventId: id, subject, values };
  });
}
