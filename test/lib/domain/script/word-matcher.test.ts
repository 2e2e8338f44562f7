import fc from 'fast-check';

import englishNames from '@/content/en/strings/names.json';
import hindiNames from '@/content/hi/strings/names.json';
import { buildSearchText, createWordMatcher } from '@/lib/domain/script/word-matcher';

const isMatch = (query, text, position) =>
  createWordMatcher(query, position)(buildSearchText([text]));

// prettier-ignore
const SPELLINGS = Object.entries({
  'Ram Sharma': 'राम शर्मा', Seetha: 'सीता', Pooja: 'पूजा', Laxmi: 'लक्ष्मी', Lakshmi: 'लक्ष्मी',
  Krishna: 'कृष्ण', 'Sanjay Singh': 'संजय सिंह', Vaibhav: 'वैभव', Gyan: 'ज्ञान', Zoya: 'ज़ोया',
  Verma: 'वर्मा', Siddharth: 'सिद्धार्थ', Chaudhary: 'चौधरी', Priya: 'प्रिया', Mehta: 'मेहता',
  Delhi: 'दिल्ली', Mumbai: 'मुंबई', Jaipur: 'जयपुर', Chennai: 'चेन्नई', Aarti: 'आरती', Farhan: 'फ़रहान',
});

test.each(SPELLINGS)('%s and %s find each other', (latin, devanagari) => {
  expect([isMatch(latin, devanagari), isMatch(devanagari, latin)]).toEqual([true, true]);
});

test('the Latin name of each sign finds only that sign in Devanagari', () => {
  const signs = Object.values(hindiNames.english.signs);

  const matches = Object.values(englishNames.sanskrit.signs).map((query) =>
    signs.filter((sign) => isMatch(query, sign)),
  );

  expect(matches).toEqual(signs.map((sign) => [sign]));
});

test.each([
  ['sita', 'स्मिता'],
  ['सीता', 'Smita'],
  ['a', 'राम'],
  ['\u094d', 'Ram'],
  ['ram verma', 'राम शर्मा'],
])('%s does not find %s', (query, text) => {
  expect(isMatch(query, text)).toBe(false);
});

test('Devanagari digits find a year', () => {
  expect(isMatch('१९९०', 'Asha 1990')).toBe(true);
});

test('the middle of a word matches only at the position "anywhere"', () => {
  expect([isMatch('dira', 'Indira'), isMatch('dira', 'Indira', 'anywhere')]).toEqual([false, true]);
});

test('any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => isMatch(text, text)),
    { seed: 20 },
  );
});
