import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';

import { loadNextPage } from '@/lib/platform/query/use-local-pages';
import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { profiles } from '@/lib/platform/storage/schema';

import type { ProfileRow } from './profile-pages';
import { buildSearchIndex, searchProfiles } from './profile-search';
import { useBirthProfiles } from './use-birth-profiles';

/** The rows that fit between the search field and a phone's keyboard. */
const FIRST_RENDER_ROW_COUNT = 4;

const MIN_FILTERABLE_ROW_COUNT = 5;

interface ProfileFilter {
  /** Null until the search field is used, so that opening a list does not build the search index. */
  searchText: string | null;
  groupName: string | null;
}

export interface ProfileLibrary {
  query: UseInfiniteQueryResult<ProfileRow[]>;
  /** The rows to render. After a change of filter, the first few precede the rest by one render. */
  profiles: ProfileRow[];
  loadMore: () => void;
  /** False for a library that is short enough to need no search or sorting. */
  isFilterable: boolean;
  filter: ProfileFilter;
  changeFilter: (changes: Partial<ProfileFilter>) => void;
}

/** The profiles in the remembered sort order, with a search and a group filter of their own. */
export function useProfileLibrary(): ProfileLibrary {
  const sortOrder = useSettings((settings) => settings.profileSortOrder);
  const [filter, setFilter] = useState<ProfileFilter>({ searchText: null, groupName: null });
  const { searchText, groupName } = filter;
  const needsIndex = searchText !== null;
  const { data: index } = useLocalQuery({
    key: ['profile-search-index', needsIndex],
    tables: [profiles],
    read: async (database, userId) => (needsIndex ? buildSearchIndex(database, userId) : null),
  });
  const rowIdsJson = index && searchText ? searchProfiles(index, searchText) : undefined;
  const query = useBirthProfiles({ sortOrder, groupName, rowIdsJson });
  const hasCurrentRows = !query.isPlaceholderData;
  // The deferred value lags by one render, so it is still false when a new filter's rows arrive.
  const hadCurrentRows = useDeferredValue(hasCurrentRows);
  const isFirstRender = hasCurrentRows && !hadCurrentRows;
  const rows = query.data ?? [];
  const isFiltered = searchText !== null || groupName !== null || !hasCurrentRows;
  return {
    query,
    profiles: isFirstRender ? rows.slice(0, FIRST_RENDER_ROW_COUNT) : rows,
    loadMore() {
      if (!isFirstRender) void loadNextPage(query);
    },
    isFilterable: isFiltered || rows.length >= MIN_FILTERABLE_ROW_COUNT,
    filter,
    changeFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
  };
}
