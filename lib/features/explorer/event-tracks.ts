import type { LifeEvent } from '@/lib/contract/records';
import { mapUncertain, resolveRunningLords } from '@/lib/domain/astrology';
import { createFixedOffsetClock, getLocalNoon } from '@/lib/domain/time/local-clock';
import { getDashaLordName } from '@/lib/features/chart/dasha-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { WindowTrack } from './explorer-elements';

export interface EventTrack extends WindowTrack {
  eventId: string;
}

/** Each event's mahadasha and antardasha across the birth window; none where Dasha is hidden. */
export function buildEventTracks(
  { profile, chartWindow, clock, dashas }: ProfileChart,
  events: LifeEvent[],
  locale: Locale,
): EventTrack[] {
  if (!dashas) return [];
  const { t, formatCalendarDate } = locale;
  // The Dasha section dates its periods on the same clock.
  const birthClock = createFixedOffsetClock(clock.offset.seconds);
  return events.map(({ id, title, date }) => {
    const lords = resolveRunningLords(chartWindow, dashas, getLocalNoon(date, birthClock));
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
