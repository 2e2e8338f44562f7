import { DEFAULT_LANGUAGE, LANGUAGE_CODES } from '@/content/languages';

import { readContentEntries } from './support/content-entries';

/** Lists and tables whose keys or length belong to the language. */
const OWN_KEYS_PATTERN = / > (aliases|inflections) > |^learn\/articles.* > facts > /;
const COPIED_VALUE_PATTERN = / > (article|related > \d+|hex|url|sanskrit)$/;

function readTexts(language) {
  const entries = readContentEntries(language).filter(
    ({ location }) => !OWN_KEYS_PATTERN.test(location),
  );
  return new Map(entries.map(({ location, text }) => [location, text]));
}

function listPlaceholders(text) {
  const matches = text.matchAll(/\{\{(\w+)|(\$t\([^)]+\))/g);
  return [...new Set([...matches].map(([, name, reference]) => name ?? reference))].sort();
}

const englishTexts = readTexts(DEFAULT_LANGUAGE);

describe.each(LANGUAGE_CODES.filter((code) => code !== DEFAULT_LANGUAGE))('%s', (language) => {
  const texts = readTexts(language);
  const pairs = [...texts]
    .filter(([location]) => englishTexts.has(location))
    .map(([location, text]) => ({ location, text, englishText: englishTexts.get(location) }));

  test('has every key of English', () => {
    expect([...englishTexts.keys()].filter((location) => !texts.has(location))).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect([...texts.keys()].filter((location) => !englishTexts.has(location))).toEqual([]);
  });

  test('has the placeholders of English', () => {
    const mismatches = pairs.filter(({ location, text, englishText }) => {
      // Optional placeholders: a Latin transliteration, and the count of a singular form.
      const suffix = location.endsWith('_one') ? '{{latin}}{{count}}' : '{{latin}}';
      return (
        listPlaceholders(text + suffix).join() !== listPlaceholders(englishText + suffix).join()
      );
    });

    expect(mismatches).toEqual([]);
  });

  test('names only known formats, and only in interface strings', () => {
    const hasUnknownFormat = ({ location, text }) =>
      location.startsWith('strings/')
        ? /\{\{\w+,(?! (number|oblique|feminine)\}\})/.test(text)
        : /\{\{\w+,/.test(text);

    expect(pairs.filter(hasUnknownFormat)).toEqual([]);
  });

  test('copies ids, colours and links unchanged', () => {
    const copies = pairs.filter(
      ({ location }) => !location.startsWith('strings/') && COPIED_VALUE_PATTERN.test(location),
    );

    expect(copies.filter(({ text, englishText }) => text !== englishText)).toEqual([]);
  });
});
