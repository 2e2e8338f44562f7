import type { Content } from '@/content/languages';
import { BODIES, type Body, SIGN_IDS, type SignId } from '@/lib/domain/astrology';
import { MONTH_NAMES } from '@/lib/domain/input/month-names';
import type { DashaVocabulary } from '@/lib/domain/printout/parse-dasha';
import { getGlossaryEntry } from '@/lib/features/learn/glossary';
import { buildNameKey } from '@/lib/features/learn/search/spelling';
import type { Locale } from '@/lib/platform/i18n/locale';

export interface PrintoutVocabulary extends DashaVocabulary {
  findSign: (word: string) => number | null;
}

/** Abbreviations that are not an unambiguous start of a name, of `MIN_PREFIX_LENGTH` or more. */
// prettier-ignore
const ABBREVIATIONS: Record<SignId | Body, string[]> = {
  aries: ['ar'], taurus: ['ta'], gemini: ['ge'], cancer: ['cn', 'cnc'], leo: ['le'], virgo: ['vi', 'vir'],
  libra: ['li'], scorpio: ['sc'], sagittarius: ['sg', 'sgr'], capricorn: ['cp'], aquarius: ['aq', 'aqr'],
  pisces: ['pi', 'psc'], sun: ['su', 'सू'], moon: ['mo', 'mon', 'चं'], mars: ['ma', 'मं'], mercury: ['me', 'बु'],
  jupiter: ['ju', 'गु', 'बृ'], venus: ['ve', 'शु'], saturn: ['sa', 'श'], rahu: ['ra', 'रा'], ketu: ['ke', 'के'],
};
const SIGN_SYMBOLS = [...'♈♉♊♋♌♍♎♏♐♑♒♓'];
const MIN_PREFIX_LENGTH = 3;

/** Finds the list that has `word` as a name, or else the only one with a name that starts with it. */
function createIndexFinder(nameLists: string[][]): (word: string) => number | null {
  const keyLists = nameLists.map((names) => names.map(buildNameKey));
  return (word) => {
    const key = buildNameKey(word);
    const exactIndex = keyLists.findIndex((keys) => keys.includes(key));
    if (exactIndex !== -1) return exactIndex;
    const matches = keyLists.filter((keys) => keys.some((name) => name.startsWith(key)));
    return word.length >= MIN_PREFIX_LENGTH && matches.length === 1
      ? keyLists.indexOf(matches[0])
      : null;
  };
}

/** Knows each sign and planet by its English, Sanskrit, Devanagari and regional names. */
export function createVocabulary(
  glossary: Content['glossary'],
  locale: Locale,
): PrintoutVocabulary {
  function listNames(id: SignId | Body): string[] {
    const { name, otherNames, aliases } = getGlossaryEntry(id, glossary, locale);
    return [id, name, ...otherNames, ...aliases, ...ABBREVIATIONS[id]];
  }
  const findSignIndex = createIndexFinder(SIGN_IDS.map(listNames));
  const findBodyIndex = createIndexFinder(BODIES.map(listNames));
  return {
    findSign: (word) =>
      SIGN_SYMBOLS.includes(word) ? SIGN_SYMBOLS.indexOf(word) : findSignIndex(word),
    findLord(word) {
      const index = findBodyIndex(word);
      return index === null ? null : BODIES[index];
    },
    findMonth: createIndexFinder(MONTH_NAMES),
  };
}
