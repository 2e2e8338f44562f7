import { readContentEntries } from './support/content-entries';

/** Search words, date patterns, Sanskrit, and the names and licences of others. */
const VERBATIM_PATTERN =
  / > (aliases|sanskrit|keywords|stopWords|datePatterns)\b|mantra > devanagari|(credits|countries)\.json/;
const READING_PATTERN = /^(interpretations|horoscope|for-you|guidance)\//;

const entries = readContentEntries('hi').filter(({ location }) => !VERBATIM_PATTERN.test(location));

test('no phrase is left in English', () => {
  const isEnglish = ({ text }) =>
    !/\p{Script=Devanagari}/u.test(text) && /[a-z]{2} [a-z]{2}/i.test(text);

  expect(entries.filter(isEnglish)).toEqual([]);
});

test('no label of an article’s facts is left in English', () => {
  expect(
    entries.filter(({ location }) => /^learn.* > facts > [a-z ]{4,}$/i.test(location)),
  ).toEqual([]);
});

test.each([
  ['Devanagari digits', /[०-९]/],
  ['a nukta under क, ख or ग, or a precomposed one', /[कखग]\u093c|[\u0958-\u095f]/],
  ['a half nasal where the anusvara belongs', /ङ्[क-घ]|ञ्[च-झ]|ण्[ट-ढ]|न्[त-ध]|म्[प-भ]/],
  ['a space before a danda, or a pipe for one', / ।|\|/],
  ['both genders of a verb', /[ाे]\/\S*ी/],
  [
    'a verb that gives आप a gender',
    /(?<!अपने[ -])(?<!\S)आप (?!पर |में |से |तक |ही |जैस|या )([^\s,;:।?]+ ){0,3}([^\s,;:।?]+(ते|ती) हैं|रह[ेी] हैं|[^\s,;:।?]+(ें|एँ)ग[ेी])/,
  ],
])('no text has %s', (_name, pattern) => {
  expect(entries.filter(({ text }) => pattern.test(text))).toEqual([]);
});

test('a reading uses the future tense only in a question', () => {
  const futureStatement = /(ेग[ाी]|ेंग[ेी]|एग[ाी]|एँग[ेी]|होग[ाी]|होंग[ेी])(?![\p{L}\p{M}])[^?।]*।/u;
  const readings = entries.filter(({ location }) => READING_PATTERN.test(location));

  expect(readings.filter(({ text }) => futureStatement.test(text))).toEqual([]);
});

test('no singular form writes its count as 1, because zero is singular too', () => {
  const singulars = entries.filter(({ location }) => location.endsWith('_one'));

  expect(singulars.filter(({ text }) => /\b1\b/.test(text))).toEqual([]);
});
