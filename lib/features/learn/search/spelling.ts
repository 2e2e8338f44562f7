/** Applied in order. Each maps the usual variants of one sound to a single form. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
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

/** Lower-case Latin and Devanagari words, without accents, nuktas or punctuation. */
export function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/r[\u0323\u0325]/g, 'ri') // The vocalic r of Kṛttikā.
    .replace(/[\u0300-\u036f]|\u093c|\u200c|\u200d|['’]/g, '')
    .split(/[^a-z0-9\u0900-\u0963]+/)
    .filter((word) => word !== '');
}

/** A key that the common spellings of one Sanskrit word share. `word` comes from splitWords. */
export function foldSpelling(word: string): string {
  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    word,
  );
}
