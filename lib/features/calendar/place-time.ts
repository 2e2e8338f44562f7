import { millisecondsInDay } from 'date-fns/constants';

import { getSpanDuration, type TimeSpan } from '@/lib/domain/time/time-span';
import { formatTimeOnDate } from '@/lib/features/panchanga/place-almanac';
import { formatTextRange } from '@/lib/platform/i18n/format-range';

import type { CalendarContext } from './calendar-context';

/** The place's clock time, followed by its date unless that is `date`. */
export function formatPlaceTime(
  instant: Date,
  date: string | null,
  { calendar, locale }: CalendarContext,
): string {
  return formatTimeOnDate(instant, calendar.getOffsetSeconds(instant), date, locale);
}

/**
 * Like `formatPlaceTime`. A date that both ends share comes first, because under 1 March
 * "06:34 – 06:52 on 2 Mar" would read as a whole day.
 */
export function formatPlaceSpan(
  { from, to }: TimeSpan,
  date: string | null,
  context: CalendarContext,
): string {
  const { calendar, locale } = context;
  const end = formatPlaceTime(to, date, context);
  if (from >= to) return end;
  const endDate = calendar.getCivilDate(to);
  const isOvernight = calendar.getCivilDate(from) !== endDate;
  if (!isOvernight && endDate !== date) {
    return locale.t('calendar:hours.spanOnDate', {
      date: locale.formatCalendarDate(endDate, 'dayMonth'),
      time: formatPlaceSpan({ from, to }, endDate, context),
    });
  }
  // Without its start date, "06:46 – 06:47 on 26 Nov" would read as one minute.
  const isLong = getSpanDuration({ from, to }) > millisecondsInDay / 2;
  const impliedStartDate = isOvernight && isLong ? null : date;
  return formatTextRange(formatPlaceTime(from, impliedStartDate, context), end, locale);
}

/** Names a place without a label by its zone, because its coordinates can be those of a home. */
export function describeSharedPlace({ place, locale }: CalendarContext): string {
  return locale.t('calendar:place.calculatedFor', { place: place.placeLabel || place.timeZoneId });
}
