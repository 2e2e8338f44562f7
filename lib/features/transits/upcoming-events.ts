import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { getEventSign, isReentry } from '@/lib/domain/astrology';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { getEclipseName } from '@/lib/features/calendar/eclipse-text';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { UpcomingEvent } from './use-month-events';

/** The twelve months from the start of `date` (`YYYY-MM-DD`), on the device's clock. */
export function getUpcomingRange(date: string): TimeSpan {
  const from = parseISO(date);
  return { from, to: addYears(from, 1) };
}

/** The device's calendar month that contains `instant`. */
export function getCalendarMonth(instant: Date): TimeSpan {
  const from = startOfMonth(instant);
  return { from, to: startOfMonth(addMonths(from, 1)) };
}

export function describeSkyEvent(event: UpcomingEvent, locale: Locale): string {
  const { t, names } = locale;
  if (event.kind === 'eclipse') {
    const eclipse = getEclipseName(event.eclipse, locale);
    return t('calendar:eclipses.inSign', { eclipse, sign: names.getSignName(event.sign) });
  }
  const values = {
    body: names.getBodyName(event.body),
    sign: names.getSignName(getEventSign(event)),
  };
  if (event.kind === 'station') return t(`transits:events.${event.turns}`, values);
  return t(isReentry(event) ? 'transits:events.return' : 'transits:events.ingress', values);
}
