import { containsDevanagari } from '@/lib/contract/search-text';

import { normalizePlaceName } from './normalize-name';
import { buildRegionKey, romanizeName } from './phonetic-key';

const MAX_NAME_WORD_COUNT = 4;
/** Bounds the cost of a query. A full postal address has about 12 words. */
const MAX_WORD_COUNT = 16;
/** One word, or two of which the second has at least three letters. */
const SHORT_NAME_PATTERN = /^\S+( \S{3,})?$/;
/** The captions of an Indian address, as in "Vill. Saifai, Distt. Etawah". */
const CAPTION_PATTERN =
  /^(village|vill|vpo|ग्राम|गांव|गाँव) | (distt?|district|tehsil|taluka?|pin( ?code)?|जिला|तहसील)(?!\S)/g;
const PIN_CODE_PATTERN = /\b(\d{3}) ?(\d{3})\b/;

/** One way to read a query: a place name, then words of its district, state, country or PIN code. */
export interface QuerySplit {
  name: string;
  /** As `places.region_words` spells them. They contain no LIKE wildcards. */
  regionWords: string[];
}

/** The normalised words of `rawQuery`. A PIN code comes last, as one word of ASCII digits. */
export function listQueryWords(rawQuery: string): string[] {
  const query = normalizePlaceName(rawQuery)
    .replace(CAPTION_PATTERN, '')
    .replace(/[०-९]+/g, romanizeName);
  const pinCode = PIN_CODE_PATTERN.exec(query)?.slice(1).join('') ?? '';
  const words = [...query.replace(PIN_CODE_PATTERN, '').split(' '), pinCode];
  return words.filter(Boolean).slice(0, MAX_WORD_COUNT);
}

/** Names of up to MAX_NAME_WORD_COUNT leading words, and the whole query as a name. */
export function listQuerySplits(words: string[]): QuerySplit[] {
  const regionWords = words.map((word) => (containsDevanagari(word) ? buildRegionKey(word) : word));
  return words
    .map((_, index) => ({
      name: words.slice(0, index + 1).join(' '),
      regionWords: regionWords.slice(index + 1),
    }))
    .filter((_, index) => index < MAX_NAME_WORD_COUNT || index === words.length - 1);
}

export function countWords(name: string): number {
  return name.split(' ').length;
}

/** Spelling searches are the slowest, so a query gets at most three. */
export function isSpellCheckable({ name, regionWords }: QuerySplit): boolean {
  if (regionWords.length > 0) return SHORT_NAME_PATTERN.test(name);
  return countWords(name) <= MAX_NAME_WORD_COUNT;
}

/** Every run of up to MAX_NAME_WORD_COUNT consecutive words. */
export function listPhrases(words: string[]): string[] {
  const phrases = words.flatMap((_, start) =>
    Array.from({ length: MAX_NAME_WORD_COUNT }, (_, extraCount) =>
      words.slice(start, start + extraCount + 1).join(' '),
    ),
  );
  return [...new Set(phrases)];
}
