import {
  type ChartWindow,
  type MangalOrigin,
  mapUncertain,
  type MatchRole,
  resolveMangal,
  type Uncertain,
} from '@/lib/domain/astrology';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { ProfileMatch } from './profile-match';

/** For example "Yes, Mars in the 7th". A plain string says that `origin` needs a birth time. */
export function describeMangal(
  chartWindow: ChartWindow,
  origin: MangalOrigin,
  { t, names }: Locale,
): Uncertain<string> | string {
  const mangal = resolveMangal(chartWindow, origin);
  if (!mangal) return t('matching:mangal.needsBirthTime');
  return mapUncertain(mangal, ({ house, isPresent }) =>
    t(`matching:mangal.${isPresent ? 'present' : 'absent'}`, { house: names.getOrdinal(house) }),
  );
}

/** "Yes", "No" or "Yes or no", over both origins. */
export function describeMangalOccurrence(
  { mangal, charts }: ProfileMatch,
  role: MatchRole,
  { t }: Locale,
): string {
  const { occurrence } = mangal[role];
  // Without a birth time, Mangal from the ascendant cannot be ruled out.
  const isUndecided = occurrence === 'never' && !charts[role].chartWindow.hasBirthTime;
  return t(`matching:mangal.occurrences.${isUndecided ? 'sometimes' : occurrence}`);
}
