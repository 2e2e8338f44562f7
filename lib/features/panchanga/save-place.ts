import type { StoredPlace } from '@/lib/features/pickers/place-input';
import { updateSettings } from '@/lib/platform/settings/settings-store';

/** Stores only the place's own fields, so that a profile passed here leaves no birth data behind. */
export function saveAlmanacPlace(place: StoredPlace): Promise<void> {
  const { placeLabel, latitude, longitude, timeZoneId } = place;
  return updateSettings({ panchangaPlace: { placeLabel, latitude, longitude, timeZoneId } });
}
