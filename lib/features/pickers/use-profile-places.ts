import type { Place } from '@/lib/contract/places';
import { buildSearchText, createWordMatcher } from '@/lib/domain/script/word-matcher';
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
  const matchesQuery = createWordMatcher(query);
  const matches = places.filter(({ label }) => matchesQuery(buildSearchText([label])));
  return [...new Set([...matches, ...places])].slice(0, MAX_PLACE_COUNT);
}
