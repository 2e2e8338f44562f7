import type { BirthProfile } from '@/lib/contract/records';
import { formatBirthTime, listUnsureOffsets } from '@/lib/features/profiles/birth-time';
import { formatCoordinates } from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';

/** For example "15 Jun 1990, 06:30 ±60 min". */
export function formatBirthDateTime(
  profile: BirthProfile,
  { t, formatCalendarDate }: Locale,
): string {
  return t(`chart:birthLine.${profile.timeCertainty}`, {
    date: formatCalendarDate(profile.birthDate, 'medium'),
    time: formatBirthTime(profile),
    tolerance: profile.timeToleranceMin,
  });
}

/** For example "15 Jun 1990, 06:30 · Delhi". A place with no name shows its coordinates. */
export function formatBirthLine(profile: BirthProfile, locale: Locale): string {
  const variant = listUnsureOffsets(profile).length > 0 ? 'withUnsureOffset' : 'withPlace';
  return locale.t(`chart:birthLine.${variant}`, {
    birth: formatBirthDateTime(profile, locale),
    place: profile.placeLabel || formatCoordinates(profile.latitude, profile.longitude, locale),
  });
}
