import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { getEventSign, isReentry, type SkyEvent } from '@/lib/domain/astrology';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import type { Locale } from '@/lib/platform/i18n/locale';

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

export function describeSkyEvent(event: SkyEvent, { t, names }: Locale): string {
  const values = {
    body: names.getBodyName(event.body),
    sign: names.getSignName(getEventSign(event)),
  };
  if (event.kind === 'station') return t(`transits:events.${event.turns}`, values);
  return t(isReentry(event) ? 'transits:events.return' : 'transits:events.ingress', values);
}
