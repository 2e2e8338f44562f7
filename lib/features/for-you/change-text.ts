import {
  listPersonalChanges,
  listPersonalFactors,
  type PersonalChange,
  type PersonalContext,
} from '@/lib/domain/readings/personal';
import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import { getEclipseName } from '@/lib/features/calendar/eclipse-text';
import { formatDashaDate } from '@/lib/features/chart/dasha-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import { describeTransitHouse } from '@/lib/features/transits/transit-houses';
import { getTransitInstant } from '@/lib/features/transits/transit-instant';
import { describeSkyEvent } from '@/lib/features/transits/upcoming-events';
import type { Locale } from '@/lib/platform/i18n/locale';

import { countDaysUntil, describeCountdown, getDashaDate, MAX_IMMINENT_DAYS } from './factor-dates';
import { getFactorName, getFactorTitle, qualifyText } from './factor-names';

/** For example "Saturn return begins", with the detail "Saturn enters Aries". */
export function describeChange(
  change: PersonalChange,
  locale: Locale,
): { title: string; detail: string } {
  const { t, names } = locale;
  const { factor } = change;
  const house = qualifyText(
    describeTransitHouse(factor.house, factor.origin, locale),
    factor,
    locale,
  );
  switch (change.kind) {
    case 'period': {
      const { previous, factor: next } = change;
      const level = previous.mahadasha.lord === next.mahadasha.lord ? 'antardasha' : 'mahadasha';
      const body = names.getBodyName(previous[level].lord);
      return {
        title: qualifyText(t(`forYou:changes.${level}.ends`, { body }), previous, locale),
        detail: t(`forYou:changes.${level}.follows`, { body: names.getBodyName(next[level].lord) }),
      };
    }
    case 'cycle': {
      const { stage, ingress } = change;
      const isSadeSatiStopping =
        factor.kind === 'sade-sati' && (stage === 'pauses' || stage === 'ends');
      const name = isSadeSatiStopping
        ? t('forYou:names.sadeSati.whole')
        : getFactorName(factor, locale);
      return {
        title: qualifyText(t(`forYou:changes.${stage}`, { name }), factor, locale),
        detail: describeSkyEvent(ingress, locale),
      };
    }
    case 'transit':
      return { title: describeSkyEvent(change.factor.entry, locale), detail: house };
    case 'eclipse':
      return { title: getEclipseName(change.factor.eclipse, locale), detail: house };
  }
}

/** Infinity when the birth time leaves the date open. */
function countDaysUntilChange(
  change: PersonalChange,
  profileChart: ProfileChart,
  today: string,
): number {
  const date =
    change.kind === 'period'
      ? getDashaDate(profileChart, change.factor.antardasha.start)
      : getDeviceDate(change.instant);
  return date ? countDaysUntil(date, today) : Infinity;
}

/** For example "3 Jun 2027 · in 5 months". */
export function formatChangeDate(
  change: PersonalChange,
  profileChart: ProfileChart,
  today: string,
  locale: Locale,
): string {
  const date =
    change.kind === 'period'
      ? formatDashaDate(profileChart, change.factor.antardasha.start, locale)
      : locale.formatDeviceTime(change.instant, 'medium');
  const countdown = describeCountdown(countDaysUntilChange(change, profileChart, today), locale);
  return countdown ? locale.t('forYou:dates.withCountdown', { date, countdown }) : date;
}

/** An imminent and certain change of period or cycle, or else the most important factor. */
export function describeLead(
  context: PersonalContext,
  profileChart: ProfileChart,
  today: string,
  locale: Locale,
): string {
  const noon = getTransitInstant(today);
  const countDays = (change: PersonalChange): number =>
    countDaysUntilChange(change, profileChart, today);
  const change = listPersonalChanges(context)
    .filter(({ kind, instant, factor }) => kind !== 'transit' && instant > noon && factor.isCertain)
    .find((candidate) => countDays(candidate) <= MAX_IMMINENT_DAYS);
  const countdown = change && describeCountdown(countDays(change), locale);
  if (countdown) {
    return locale.t('forYou:changes.soon', {
      change: describeChange(change, locale).title,
      countdown,
    });
  }
  const [factor] = listPersonalFactors(profileChart.chartWindow, noon, context);
  return getFactorTitle(factor, locale);
}
