import type { MonthReckoning } from '@/lib/domain/calendar/customs';
import { convertToInstant } from '@/lib/domain/time/local-time';
import type { Locale } from '@/lib/platform/i18n/locale';

import { describeLunarDate } from '../lunar-date-text';
import type { FamilyDate, TithiCandidate } from './family-date';
import type { FamilyDay } from './family-days';

export function getFamilyTitle({ occasion, name }: FamilyDate, { t }: Locale): string {
  return t(`familyDates:titles.${occasion}`, { name });
}

/** The title, marked when the day is one of several possible ones. */
export function getFamilyDayTitle({ familyDate }: FamilyDay, locale: Locale): string {
  const title = getFamilyTitle(familyDate, locale);
  return familyDate.candidates.length > 1
    ? locale.t('familyDates:titles.possible', { title })
    : title;
}

/** For example "Kartika Amavasya or Kartika Shukla Pratipada (Purnimanta)". */
export function describeCandidateTithis(
  candidates: TithiCandidate[],
  reckoning: MonthReckoning,
  locale: Locale,
): string {
  const names = candidates.map((candidate) => describeLunarDate(candidate, reckoning, locale));
  return locale.t('familyDates:tithis', {
    tithis: locale.formatList(names, 'or'),
    reckoning: locale.t(`calendar:reckonings.${reckoning}.name`),
  });
}

/** The event times for which this day is the right one. Undefined when its tithi is certain. */
export function describeCondition(
  { familyDate, candidateIndex }: FamilyDay,
  { t, formatTimeAtOffset }: Locale,
): string | undefined {
  const { firstMinute, lastMinute } = familyDate.candidates[candidateIndex];
  const [from, to] = [firstMinute, lastMinute].map(
    (local) => local && formatTimeAtOffset(convertToInstant(local, 0), 0, 'dateTime'),
  );
  if (from && to) return t('familyDates:conditions.between', { from, to });
  if (from) return t('familyDates:conditions.from', { from });
  return to && t('familyDates:conditions.until', { to });
}
