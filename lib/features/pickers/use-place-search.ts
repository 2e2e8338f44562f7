import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import type { Place } from '@/lib/contract/places';
import { useServices } from '@/lib/platform/services/services-context';

const DEBOUNCE_MILLISECONDS = 250;

/**
 * Searches once typing pauses. Each query has its own key, so a late reply cannot replace a newer
 * one. A query is a birthplace: it is neither persisted nor cached after use.
 */
export function usePlaceSearch(query: string): UseQueryResult<Place[]> {
  const { backend } = useServices();
  const region = useLocales()[0].regionCode ?? undefined;
  const [debouncedQuery, setDebouncedQuery] = useState('');

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MILLISECONDS);
    return () => clearTimeout(timeout);
  }, [query]);

  return useQuery({
    queryKey: ['place-search', debouncedQuery, region],
    queryFn: ({ signal }) => backend.searchPlaces(debouncedQuery, { region, signal }),
    enabled: debouncedQuery !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
