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

/** Like `formatPlaceTime`. A date that both ends share is written once. */
export function formatPlaceSpan(
  { from, to }: TimeSpan,
  date: string | null,
  context: CalendarContext,
): string {
  const { calendar, locale } = context;
  const end = formatPlaceTime(to, date, context);
  if (from >= to) return end;
  const endDate = calendar.getCivilDate(to);
  // Without its start date, "06:46 – 06:47 on 26 Nov" would read as one minute.
  const isLong = getSpanDuration({ from, to }) > millisecondsInDay / 2;
  const overnightStartDate = isLong ? null : date;
  const impliedStartDate = calendar.getCivilDate(from) === endDate ? endDate : overnightStartDate;
  return formatTextRange(formatPlaceTime(from, impliedStartDate, context), end, locale);
}

/** Names a place without a label by its zone, because its coordinates can be those of a home. */
export function describeSharedPlace({ place, locale }: CalendarContext): string {
  return locale.t('calendar:place.calculatedFor', { place: place.placeLabel || place.timeZoneId });
}
