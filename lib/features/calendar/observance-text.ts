import { isEqual } from 'date-fns/isEqual';

import type { Content } from '@/content/languages';
import { SIGN_IDS } from '@/lib/domain/astrology/zodiac';
import type { Observance } from '@/lib/domain/calendar/observances/find-observances';
import type { ObservanceBasis, Occurrence } from '@/lib/domain/calendar/observances/types';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { CalendarContext } from './calendar-context';
import { describeLunarDate, getPaksha, getTithiNameInPaksha } from './lunar-date-text';
import { formatPlaceSpan, formatPlaceTime } from './place-time';

type ObservanceEntries = Content['calendar']['observances'];

/** Both Ekadashis share one entry, as do the fifteen Shraddhas. */
export function getObservanceEntry(
  { id, group }: Observance,
  { observances }: Content['calendar'],
): ObservanceEntries[keyof ObservanceEntries] {
  const isShared = group === 'ekadashi' || group === 'shraddha';
  return observances[isShared ? group : (id as keyof ObservanceEntries)];
}

export function getObservanceName(observance: Observance, context: CalendarContext): string {
  const { content, locale, reckoning } = context;
  const { t } = locale;
  const { group, basis } = observance;
  if (basis.kind === 'ingress' && group === 'sankranti') {
    const sign = t(`names:sanskrit.signs.${SIGN_IDS[basis.sign]}`);
    return t('calendar:names.sankranti', { sign });
  }
  if (basis.kind === 'tithi') {
    const { month, tithi } = basis;
    if (group === 'purnima' || group === 'amavasya') {
      return describeLunarDate(basis, reckoning, locale);
    }
    if (group === 'shraddha') {
      return t('calendar:names.shraddha', { tithi: getTithiNameInPaksha(tithi, locale) });
    }
    if (group === 'ekadashi') {
      const { adhika, regular } = content.ekadashis;
      const names = month.isAdhika ? adhika : regular[month.index];
      return t('calendar:names.ekadashi', { name: names[getPaksha(tithi)] });
    }
  }
  return getObservanceEntry(observance, content).name;
}

/** The name of the tithi, the sign or the nakshatra. */
export function getBasisName(basis: ObservanceBasis, locale: Locale): string {
  switch (basis.kind) {
    case 'tithi':
      return getTithiNameInPaksha(basis.tithi, locale);
    case 'ingress':
      return locale.names.getSignName(basis.sign);
    case 'nakshatra':
      return locale.names.getNakshatraName(basis.nakshatra);
  }
}

/** For example "Moonrise 20:15". Without an hour of its own, the span of its tithi. */
export function describeObservanceHour(
  { basis, decision, hour }: Occurrence,
  context: CalendarContext,
): string {
  const { content, locale } = context;
  const { t } = locale;
  const { date } = decision.day;
  const name = getBasisName(basis, locale);
  if (!hour) {
    const to = formatPlaceTime(basis.span.to, date, context);
    if (basis.kind === 'ingress') return t('calendar:hours.ingress', { name, time: to });
    if (basis.span.from <= decision.day.from) return t('calendar:hours.spanEnd', { name, to });
    // `from` keeps its date, because "from 11:58 to 14:32 on 9 Oct" reads as one afternoon.
    const from = formatPlaceTime(basis.span.from, null, context);
    return t('calendar:hours.span', { name, from, to });
  }
  const { kind } = hour;
  const time = formatPlaceSpan(hour, date, context);
  if (kind === 'parana' || kind === 'afterBhadra' || kind === 'bonfire' || kind === 'daylight') {
    return t(`calendar:hours.${kind}`, { time });
  }
  const part = content.explanations.parts[kind].name;
  // "Why this day?" gives the times of the whole part, so a shorter span names its cause.
  const isClipped = isEqual(hour.from, basis.span.from) || isEqual(hour.to, basis.span.to);
  return t(isClipped ? 'calendar:hours.partInTithi' : 'calendar:hours.part', { part, name, time });
}

/** Undefined unless the day was a close call. */
export function describeOtherDay(
  { decision: { otherDay } }: Occurrence,
  { t, formatCalendarDate }: Locale,
): string | undefined {
  return (
    otherDay &&
    t('calendar:why.otherDayShort', { date: formatCalendarDate(otherDay.date, 'dayMonth') })
  );
}
