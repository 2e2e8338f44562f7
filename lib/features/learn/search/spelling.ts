import { splitSearchWords } from '@/lib/contract/search-text';

/** Applied in order. Each maps the usual variants of one sound to a single form. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/(\d)(st|nd|rd|th)/g, '$1'], // 7th house, house 7
  [/ee/g, 'i'], // Meena, Mina
  [/oo/g, 'u'], // Moola, Mula
  [/x/g, 'ks'], // naxatra, nakshatra
  [/f/g, 'p'], // Falguni, Phalguni
  [/([bcdgjkpst])h+/g, '$1'], // Shani, Sani; Swathi, Swati
  [/[bw]/g, 'v'], // Bishakha, Vishakha; Ashwini, Ashvini
  [/([a-z])\1{1,2}/g, '$1'], // Krittika, Kritika; Raahu, Rahu
  [/[ङञणनम]\u094d(?=[क-ह])|\u0901/g, '\u0902'], // चन्द्र, चंद्र
  [/\u0940/g, '\u093f'], // स्वाती, स्वाति
  [/\u0942/g, '\u0941'], // राहू, राहु
];

/** Search words, with the vocalic r of Kṛttikā written as "ri". */
export function splitWords(text: string): string[] {
  return splitSearchWords(text.normalize('NFD').replace(/r[\u0323\u0325]/gi, 'ri'));
}

/** A key that the common spellings of one Sanskrit word share. `word` comes from splitWords. */
export function foldSpelling(word: string): string {
  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    word,
  );
}

/** A whole name as one folded word, without the final "a" that Hindi drops. */
export function buildNameKey(name: string): string {
  return foldSpelling(splitWords(name).join('')).replace(/(...)a$/, '$1');
}
