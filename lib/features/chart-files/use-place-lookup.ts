import { useLocales } from 'expo-localization';
import { useState } from 'react';

import { MAX_PLACE_QUERY_LENGTH, type Place } from '@/lib/contract/places';
import {
  useProgressMutation,
  type ProgressMutation,
} from '@/lib/features/data-transfer/use-progress-mutation';
import { useServices } from '@/lib/platform/services/services-context';

interface PlaceLookup {
  /** The unconfirmed place of each name that was looked up. Null if nothing matches it exactly. */
  suggestions: ReadonlyMap<string, Place | null>;
  setSuggestion: (name: string, place: Place | null) => void;
  search: ProgressMutation<void, string[]>;
}

/** Sends only the names of places to the server, and only when `search` is started. */
export function usePlaceLookup(): PlaceLookup {
  const { backend } = useServices();
  const region = useLocales()[0].regionCode ?? undefined;
  const [suggestions, setSuggestions] = useState<PlaceLookup['suggestions']>(new Map());

  function setSuggestion(name: string, place: Place | null): void {
    setSuggestions((current) => new Map(current).set(name, place));
  }

  const search = useProgressMutation(async (onProgress, names: string[]) => {
    for (const [index, name] of names.entries()) {
      const places = await backend.searchPlaces(name.slice(0, MAX_PLACE_QUERY_LENGTH), { region });
      setSuggestion(name, places.find(({ isGuess }) => !isGuess) ?? null);
      onProgress((index + 1) / names.length);
    }
  });
  return { suggestions, setSuggestion, search };
}
