import { normalizeNumericText } from '@/lib/domain/input/normalize-input';

/** The Devanagari that each Latin spelling can stand for. A doubled letter counts as one. */
// prettier-ignore
const DEVANAGARI_PATTERNS: Record<string, string> = {
  aa: '[आा]', ai: '[ऐै]|[आा]?[इईय]', au: '[औौ]|[आा]?[उऊव]', ee: '[इईिी]', oo: '[उऊुू]', ou: '[औौ]',
  gy: 'ज्ञ|ग्य', ngh: 'ं[हघ]', ri: '[ऋृ]|[रड][िी]', x: 'क्[षस]',
  b: '[बभव]', c: '[कचछस]', d: '[डढदध]', f: 'फ', g: '[गघ]', i: '[इईिी]', j: '[जझ]', k: '[कख]', l: '[लळ]',
  m: '[मं]', n: '[नणञङंँ]', o: '[ओऑोॉौ]', p: '[पफ]', q: 'क', r: '[रडढ]', s: '[सशष]', t: '[टठतथ]',
  u: '[उऊुू]', v: 'व', w: 'व', y: '[यईी]', z: 'ज',
};
/** Often not written in Devanagari: the inherent vowel of Varma or Verma, and the h of kh or sh. */
const OPTIONAL_DEVANAGARI_PATTERNS: Record<string, string> = { a: '[अआा]', e: '[एेैि]', h: 'ह' };
const LATIN_SPELLING_PATTERN = /a[aiu]|ee|o[ou]|gy|ngh|ri|([a-z])\1?/g;

/** The Latin spellings of each letter, without the h and the inherent vowel that can follow it. */
// prettier-ignore
const LATIN_PATTERNS: Partial<Record<string, string>> = {
  'क्ष': 'ks|x', 'ज्ञ': 'gy|jn', 'ंह': '[nm]g?h', 'क': '[kcq]', 'ख': 'kh', 'ग': 'g', 'घ': 'gh', 'ङ': 'n', 'च': 'c',
  'छ': 'c?h', 'ज': '[jz]', 'झ': 'jh', 'ञ': 'n', 'ट': 't', 'ठ': 't', 'ड': '[dr]', 'ढ': '[dr]h', 'ण': 'n', 'त': 't',
  'थ': 'th', 'द': 'd', 'ध': 'dh', 'न': 'n', 'प': 'p', 'फ': 'ph|f', 'ब': 'b', 'भ': 'bh', 'म': 'm', 'य': '[yi]',
  'र': 'r', 'ल': 'l', 'ळ': 'l', 'व': '[vw]', 'श': 's', 'ष': 's', 'स': 's', 'ह': 'h', 'ं': '[nm]',
  'अ': 'a', 'आ': 'a', 'ा': 'a', 'इ': 'i', 'ि': '[ie]', 'ई': '[iey]', 'ी': '[iey]', 'उ': 'u', 'ु': '[uo]', 'ऊ': '[uo]',
  'ू': '[uo]', 'ऋ': 'r[iu]', 'ृ': 'r[iu]', 'ए': 'e', 'े': 'e', 'ऐ': 'ai', 'ै': 'ai|e', 'ओ': 'o', 'ो': 'o',
  'औ': '[ao]u', 'ौ': 'au|ou?', 'ऑ': 'o', 'ॉ': 'o',
};
const DEVANAGARI_LETTER_PATTERN = /क्ष|ज्ञ|ंह|./g;
const DOUBLED_CONSONANT_PATTERN = /(.)\u094d\1/g;

/** Longer than any name. It bounds the backtracking of a pattern's optional parts. */
const MAX_WORD_LENGTH = 20;

function buildDevanagariPattern(word: string): string {
  return word.replace(LATIN_SPELLING_PATTERN, (match, letter: string | undefined, index) => {
    const spelling = letter ?? match;
    return spelling in OPTIONAL_DEVANAGARI_PATTERNS
      ? `(?:${OPTIONAL_DEVANAGARI_PATTERNS[spelling]}\u094d?)${index === 0 ? '' : '?'}`
      : `(?:(?:${DEVANAGARI_PATTERNS[spelling]})\u094d?){1,2}`;
  });
}

function buildLatinPattern(word: string): string {
  const letters = word.replace(DOUBLED_CONSONANT_PATTERN, '$1').match(DEVANAGARI_LETTER_PATTERN);
  return (letters ?? [])
    .flatMap((letter) => LATIN_PATTERNS[letter] ?? [])
    .map((pattern) => `(?:${pattern}){1,2}`)
    .join('h?[ae]?');
}

/**
 * A regular expression for the usual spellings of `word` in the other script: "sita" matches सीता,
 * and सीता matches "sita" and "seetha". Empty if there are none. `word` comes from `splitSearchWords`.
 */
export function buildTransliterationPattern(word: string): string {
  if (word.length > MAX_WORD_LENGTH) return '';
  if (/^[a-z]+$/.test(word)) return buildDevanagariPattern(word);
  if (/^[०-९]+$/.test(word)) return normalizeNumericText(word);
  return /^[\u0900-\u0963]+$/.test(word) ? buildLatinPattern(word) : '';
}
