import type { StoredPlace } from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';
import type { Locale } from '@/lib/platform/i18n/locale';

/** Kolkata, which names India's zone, sees the sunrise an hour before the west of the country. */
const NEW_DELHI = { latitude: 28.6139, longitude: 77.209, timeZoneId: 'Asia/Kolkata' };

/** The city that stands for a time zone. Null for a zone without one, such as `UTC`. */
export function suggestPlace(
  zoneName: string | null,
  zones: Zones,
  { t }: Locale,
): StoredPlace | null {
  const timeZoneId = zoneName && zones.findZoneId(zoneName);
  if (!timeZoneId) return null;
  if (timeZoneId === NEW_DELHI.timeZoneId) return { ...NEW_DELHI, placeLabel: t('newDelhi') };
  const position = zones.getZoneCityPosition(timeZoneId);
  const placeLabel = timeZoneId.slice(timeZoneId.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return position ? { ...position, placeLabel, timeZoneId } : null;
}
