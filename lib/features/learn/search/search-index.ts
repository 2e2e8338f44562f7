import MiniSearch, { type Query, type SearchOptions } from 'minisearch';

import { buildSearchText, createWordMatcher } from '@/lib/domain/script/word-matcher';
import { mapInSlices } from '@/lib/platform/query/map-in-slices';

import { buildNameKey, foldSpelling, splitWords } from './spelling';

export type Search<Item> = (text: string) => Item[];

interface SearchDocument<Item> {
  item: Item;
  /** The first name is the title. Names and keywords match in any spelling. */
  names: string[];
  keywords: string[];
  /** Prose, which matches only as written. */
  summary: string;
  text?: string;
}

const FIELD_BOOSTS = { names: 8, keywords: 4, summary: 2, text: 1 };
const WORD_FIELDS = Object.keys(FIELD_BOOSTS);
/** The edit distance allowed for a misspelling, as a share of the word's length. */
const FUZZY_RATIO = 0.2;

function listSpellings(word: string): string[] {
  return [...new Set([word, foldSpelling(word)])];
}

function buildFields<Item>(document: SearchDocument<Item>): Record<string, string> {
  const { names, keywords, summary, text = '' } = document;
  const joinKeys = (phrases: string[]): string => phrases.map(buildNameKey).join(' ');
  const joinSpellings = (phrases: string[]): string =>
    phrases.flatMap(splitWords).flatMap(listSpellings).join(' ');
  return {
    nameKeys: joinKeys(names),
    keywordKeys: joinKeys(keywords),
    title: splitWords(names[0]).join(''),
    names: joinSpellings(names),
    keywords: joinSpellings(keywords),
    summary: splitWords(summary).join(' '),
    text: [...new Set(splitWords(text))].join(' '),
  };
}

function matchWords(words: string[], options: SearchOptions): Query {
  const queries = words.map((word): Query => ({ combineWith: 'OR', queries: listSpellings(word) }));
  return { combineWith: 'AND', queries, ...options };
}

/** The key of each word and each adjacent pair, so that "Mars in 7th house" finds both names. */
function listEmbeddedKeys(words: string[]): string[] {
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return [...pairs, ...words].map(buildNameKey);
}

/** In rank order: every result of one query precedes those of the next. */
function listRankedQueries(text: string, words: string[]): Query[] {
  const key = buildNameKey(words.join(' '));
  return [
    { fields: ['title'], queries: [splitWords(text).join('')] },
    { fields: ['nameKeys'], queries: [buildNameKey(text), key] },
    { fields: ['title'], queries: [words.join('')], prefix: true },
    { fields: ['keywordKeys'], queries: [key] },
    matchWords(words, { fields: ['names'], prefix: true }),
    { fields: ['nameKeys', 'keywordKeys'], queries: [key], prefix: true },
    matchWords(words, { fields: ['names', 'keywords'], prefix: true }),
    { fields: ['nameKeys'], queries: listEmbeddedKeys(words) },
    matchWords(words, { fields: WORD_FIELDS, prefix: true }),
  ];
}

/** For when the ranked queries find nothing: a misspelling, then any one of the words. */
function listFallbackQueries(words: string[]): Query[] {
  const key = buildNameKey(words.join(' '));
  return [
    { fields: ['nameKeys', 'keywordKeys'], queries: [key], fuzzy: FUZZY_RATIO },
    matchWords(words, { fields: WORD_FIELDS, fuzzy: FUZZY_RATIO }),
    matchWords(words, { fields: ['names', 'keywords'], combineWith: 'OR' }),
  ];
}

/** Returns a search function, which ignores `stopWords` unless the text has no other word. */
export async function createSearchIndex<Item>(
  documents: SearchDocument<Item>[],
  stopWords: string[],
): Promise<Search<Item>> {
  const index = new MiniSearch({
    fields: ['nameKeys', 'keywordKeys', 'title', ...WORD_FIELDS],
    tokenize: (text) => text.split(' '),
    searchOptions: { boost: FIELD_BOOSTS },
  });
  await mapInSlices(documents, (document, id) => index.add({ id, ...buildFields(document) }));
  const phraseLists = (['names', 'keywords'] as const).flatMap((field) =>
    documents.map((document) => ({ item: document.item, phrases: document[field] })),
  );
  const nameTexts = await mapInSlices(phraseLists, ({ item, phrases }) => ({
    item,
    text: buildSearchText(phrases),
  }));

  function findItems(queries: Query[]): Item[] {
    const results = queries.flatMap((query) => index.search(query));
    return [...new Set(results.map(({ id }) => documents[id].item))];
  }

  /** Finds names and keywords that are written only in the other script, names first. */
  function findTransliteratedItems(words: string[]): Item[] {
    if (words.length === 0) return [];
    const matchesQuery = createWordMatcher(words.join(' '));
    const matches = nameTexts.filter(({ text }) => matchesQuery(text));
    return [...new Set(matches.map(({ item }) => item))];
  }

  return (text) => {
    const allWords = splitWords(text);
    const significantWords = allWords.filter((word) => !stopWords.includes(word));
    const words = significantWords.length > 0 ? significantWords : allWords;
    const items = findItems(listRankedQueries(text, words));
    if (items.length > 0) return items;
    const transliteratedItems = findTransliteratedItems(words);
    if (transliteratedItems.length > 0) return transliteratedItems;
    return findItems(listFallbackQueries(words));
  };
}
