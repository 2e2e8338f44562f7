import { differenceInYears } from 'date-fns/differenceInYears';

import type { HouseOrigin } from '@/lib/domain/astrology';
import { describeHiddenDasha } from '@/lib/features/chart/dasha-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Locale } from '@/lib/platform/i18n/locale';

/** The passages address a reader from the first age up to the second, when Vimshottari has ended. */
const MIN_READER_AGE = 13;
const MAX_READER_AGE = 120;

/** How to read the passages for a child or a historical birth. Null for any other age. */
export function describeAgeNote(
  { profile, chartWindow }: ProfileChart,
  now: Date,
  { t }: Locale,
): string | null {
  const age = differenceInYears(now, chartWindow.instant);
  if (age < MIN_READER_AGE) return t('forYou:notes.child', { name: profile.name });
  return age < MAX_READER_AGE ? null : t('forYou:notes.historical', { age });
}

/** The screen's one attribution, and what the birth time has changed or left out. */
export function listBasisNotes(
  profileChart: ProfileChart,
  origin: HouseOrigin,
  locale: Locale,
): string[] {
  const { t } = locale;
  const originCause = profileChart.chartWindow.hasBirthTime ? 'uncertainAscendant' : 'unknownTime';
  return [
    t('forYou:notes.attribution'),
    ...(origin === 'moon' ? [t(`forYou:notes.${originCause}`)] : []),
    ...(profileChart.dashas ? [] : [describeHiddenDasha(profileChart, locale)]),
  ];
}
