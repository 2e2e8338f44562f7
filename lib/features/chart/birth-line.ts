import type { BirthProfile } from '@/lib/contract/records';
import { formatCalendarDate } from '@/lib/platform/i18n/format-date';
import { formatCoordinates } from '@/lib/platform/i18n/format-place';
import { i18n } from '@/lib/platform/i18n/i18n';

/** For example "15 Jun 1990, 06:30 ±60 min". */
export function formatBirthDateTime(profile: BirthProfile): string {
  return i18n.t(`chart:birthLine.${profile.timeCertainty}`, {
    date: formatCalendarDate(profile.birthDate, 'medium'),
    time: profile.birthTime,
    tolerance: profile.timeToleranceMin,
  });
}

/** For example "15 Jun 1990, 06:30 · Delhi". A place with no name shows its coordinates. */
export function formatBirthLine(profile: BirthProfile): string {
  return i18n.t('chart:birthLine.withPlace', {
    birth: formatBirthDateTime(profile),
    place: profile.placeLabel || formatCoordinates(profile.latitude, profile.longitude),
  });
}
