import { splitSearchWords } from '@/lib/contract/search-text';

import { buildTransliterationPattern } from './transliteration-pattern';

const WORD_START_PATTERN = '(?<![a-z\\u0900-\\u0963])';

/** The search words of `fields`, each after a space that marks its start. */
export function buildSearchText(fields: readonly (string | null | undefined)[]): string {
  return ` ${splitSearchWords(fields.join(' ')).join(' ')}`;
}

/**
 * Tests whether a normalised text has every word of `query` at `position`; `wordStart` needs a text
 * from `buildSearchText`. The other script, Latin or Devanagari, matches only at a word's start.
 */
export function createWordMatcher(
  query: string,
  position: 'wordStart' | 'anywhere' = 'wordStart',
): (searchText: string) => boolean {
  const wordTests = splitSearchWords(query).map((word) => {
    const literal = position === 'wordStart' ? ` ${word}` : word;
    const transliteration = buildTransliterationPattern(word);
    const pattern = transliteration ? new RegExp(WORD_START_PATTERN + transliteration) : undefined;
    return (searchText: string) => searchText.includes(literal) || pattern?.test(searchText);
  });
  return (searchText) => wordTests.every((hasWord) => hasWord(searchText));
}
