import type { Place } from '@/lib/contract/places';
import { splitSearchWords } from '@/lib/contract/search-text';
import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import type { Database } from '@/lib/platform/storage/local-store';
import { filterVisible } from '@/lib/platform/storage/records';
import { profiles } from '@/lib/platform/storage/schema';

const MAX_PLACE_COUNT = 5;

function selectProfilePlaces(database: Database, userId: string | null): PromiseLike<Place[]> {
  const { placeLabel: label, latitude, longitude, timeZoneId, isPositionApproximate } = profiles;
  return database
    .selectDistinct({ label, latitude, longitude, timeZoneId, isPositionApproximate })
    .from(profiles)
    .where(filterVisible(profiles, userId))
    .orderBy(label);
}

/** The birthplaces of the stored profiles, those that match `query` first. */
export function useProfilePlaces(query: string): Place[] {
  const { data: places = [] } = useLocalQuery({
    key: ['profile-places'],
    tables: [profiles],
    read: selectProfilePlaces,
  });
  const prefixes = splitSearchWords(query);
  const matches = places.filter(({ label }) => {
    const words = splitSearchWords(label);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
  return [...new Set([...matches, ...places])].slice(0, MAX_PLACE_COUNT);
}
