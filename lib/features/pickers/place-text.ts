import type { Place } from '@/lib/contract/places';
import { formatCoordinates } from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';

export function describePlacePosition(place: Place, locale: Locale): string {
  const { t } = locale;
  if (place.nearestTown) return t('pickers:search.position.nearTown', place.nearestTown);
  const precision = place.isPositionApproximate ? 'approximate' : 'exact';
  return t(`pickers:search.position.${precision}`, {
    coordinates: formatCoordinates(place.latitude, place.longitude, locale),
    zone: place.timeZoneId,
  });
}

/** Guesses do not count as found. */
export function describeSearchOutcome(places: Place[], { t }: Locale): string {
  const count = places.filter(({ isGuess }) => !isGuess).length;
  if (count > 0) return t('pickers:search.resultCount', { count });
  return t(places.length > 0 ? 'pickers:search.onlyGuesses' : 'pickers:search.noMatch');
}
