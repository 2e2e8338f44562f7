import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { profiles } from '@/lib/platform/storage/schema';

import type { ProfileRow } from './profile-pages';
import { buildSearchIndex, searchProfiles } from './profile-search';
import { useBirthProfiles } from './use-birth-profiles';

interface ProfileFilter {
  /** Null until the search field is used, so that opening a list does not build the search index. */
  searchText: string | null;
  groupName: string | null;
}

export interface ProfileLibrary {
  query: UseInfiniteQueryResult<ProfileRow[]>;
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
  const rowIds = useMemo(
    () => (index && searchText ? searchProfiles(index, searchText) : undefined),
    [index, searchText],
  );
  return {
    query: useBirthProfiles({ sortOrder, groupName, rowIds }),
    filter,
    changeFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
  };
}
