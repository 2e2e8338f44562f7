import { normalizeSearchText } from '@/lib/contract/search-text';
import { createWordMatcher } from '@/lib/domain/script/word-matcher';

import type { EntryFilter, ListedEntry } from './journal-entry';

export interface IndexedEntry {
  entry: ListedEntry;
  searchText: string;
}

function listSearchedFields(entry: ListedEntry): string[] {
  const { title, text } = entry;
  if (entry.kind === 'answer') return [title, text, entry.question];
  const year = entry.date.slice(0, 4);
  return [title, text, year, entry.profileName ?? ''];
}

export function indexEntry(entry: ListedEntry): IndexedEntry {
  return { entry, searchText: normalizeSearchText(listSearchedFields(entry).join(' ')) };
}

/** Emoji and other symbols, which `createWordMatcher` ignores. */
function listSymbols(query: string): string[] {
  return normalizeSearchText(query).match(/\p{So}/gu) ?? [];
}

/** The entries with every word and emoji of `query`, also inside a longer word, in `index` order. */
export function searchEntries(
  index: IndexedEntry[],
  query: string,
  filter: EntryFilter,
): ListedEntry[] {
  const matchesQuery = createWordMatcher(query, 'anywhere');
  const symbols = listSymbols(query);
  return index
    .filter(({ entry }) => filter === 'all' || entry.kind === filter)
    .filter(({ searchText }) => matchesQuery(searchText))
    .filter(({ searchText }) => symbols.every((symbol) => searchText.includes(symbol)))
    .map(({ entry }) => entry);
}
