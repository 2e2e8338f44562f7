import { foldSpelling, splitWords } from './spelling';

interface SearchDocument<Item> {
  item: Item;
  /** Matched in any spelling, and ranked first. */
  names: string[];
  /** Matched in any spelling. */
  keywords: string[];
  /** English prose: matched as written, and ranked last. */
  description: string;
}

interface Phrase {
  words: string[];
  foldedWords: string[];
  /** The whole phrase, folded, without spaces or the final "a" that Hindi drops. */
  key: string;
}

interface IndexedDocument {
  names: Phrase[];
  namesAndKeywords: Phrase;
  descriptionWords: string[];
}

function parsePhrase(text: string): Phrase {
  const words = splitWords(text);
  const key = foldSpelling(words.join('')).replace(/(...)a$/, '$1');
  return { words, foldedWords: words.map(foldSpelling), key };
}

function hasPrefix(words: string[], prefix: string): boolean {
  return words.some((word) => word.startsWith(prefix));
}

/** Unfolded words count too, because a half-typed "mo" is no prefix of the folded "Moon". */
function hasEveryWord(phrase: Phrase, query: Phrase): boolean {
  return query.words.every(
    (word, index) =>
      hasPrefix(phrase.words, word) || hasPrefix(phrase.foldedWords, query.foldedWords[index]),
  );
}

/** Best match first. A document's rank is the index of the first rule that it meets. */
const MATCH_RULES: ((document: IndexedDocument, query: Phrase) => boolean)[] = [
  ({ names }, query) => names.some((name) => name.key === query.key),
  ({ names }, query) => names[0].words.join(' ').startsWith(query.words.join(' ')),
  ({ names }, query) =>
    names.some((name) => name.key.startsWith(query.key) || hasEveryWord(name, query)),
  ({ namesAndKeywords }, query) => hasEveryWord(namesAndKeywords, query),
  ({ descriptionWords }, query) => query.words.every((word) => hasPrefix(descriptionWords, word)),
];

/** Returns a search function. The first of a document's `names` is its title. */
export function createSearchIndex<Item>(
  documents: SearchDocument<Item>[],
): (text: string) => Item[] {
  const index = documents.map(({ item, names, keywords, description }) => ({
    item,
    names: names.map(parsePhrase),
    namesAndKeywords: parsePhrase([...names, ...keywords].join(' ')),
    descriptionWords: splitWords(description),
  }));

  return (text) => {
    const query = parsePhrase(text);
    if (query.words.length === 0) return [];
    return index
      .map((document) => ({
        item: document.item,
        rank: MATCH_RULES.findIndex((isMatch) => isMatch(document, query)),
      }))
      .filter(({ rank }) => rank >= 0)
      .sort((first, second) => first.rank - second.rank)
      .map(({ item }) => item);
  };
}
