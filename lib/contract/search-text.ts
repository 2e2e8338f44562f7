// Latin letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes the combining diacritics U+0300 to U+036F. Indic vowel signs are outside that block. */
export function stripAccents(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/** The form in which every search indexes and queries: lower case without accents. */
export function normalizeSearchText(text: string): string {
  return (
    stripAccents(text)
      .toLowerCase()
      .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
      // Apostrophes, zero-width joiners and the optional Devanagari nukta do not split a word.
      .replace(/['‘’ʻʼ`\p{Cf}]|\u093c/gu, '')
      // "U.P." is one word.
      .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
  );
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

export function containsDevanagari(text: string): boolean {
  return /[\u0900-\u097f]/.test(text);
}
