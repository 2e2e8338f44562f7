import type { Content } from '@/content/languages';
import { BODIES, type Body, NAKSHATRA_IDS, SIGN_IDS, type SignId } from '@/lib/domain/astrology';
import { MONTH_NAMES } from '@/lib/domain/input/month-names';
import type { DashaVocabulary } from '@/lib/domain/printout/parse-dasha';
import type { LongitudeVocabulary } from '@/lib/domain/printout/parse-longitude';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { getGlossaryEntry } from '@/lib/features/learn/glossary';
import { buildNameKey } from '@/lib/features/learn/search/spelling';
import type { Locale } from '@/lib/platform/i18n/locale';

export type PrintoutVocabulary = DashaVocabulary & LongitudeVocabulary;

/** Abbreviations that are not an unambiguous start of a name, of `MIN_PREFIX_LENGTH` or more. */
// prettier-ignore
const ABBREVIATIONS: Record<SignId | Body, string[]> = {
  aries: ['ar'], taurus: ['ta'], gemini: ['ge'], cancer: ['cn', 'cnc'], leo: ['le'], virgo: ['vi', 'vir'],
  libra: ['li'], scorpio: ['sc'], sagittarius: ['sg', 'sgr'], capricorn: ['cp'], aquarius: ['aq', 'aqr'],
  pisces: ['pi', 'psc'], sun: ['su', 'सू'], moon: ['mo', 'mon', 'चं'], mars: ['ma', 'मं'], mercury: ['me', 'बु'],
  jupiter: ['ju', 'गु', 'बृ'], venus: ['ve', 'शु'], saturn: ['sa', 'श'], rahu: ['ra', 'रा'], ketu: ['ke', 'के'],
};
const SIGN_SYMBOLS = [...'♈♉♊♋♌♍♎♏♐♑♒♓'];
const PADA_WORDS = ['pada', 'charan', 'पद', 'पाद', 'चरण'];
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

/** Knows each sign, planet and nakshatra by its English, Sanskrit, Devanagari and regional names. */
export function createVocabulary(
  glossary: Content['glossary'],
  locale: Locale,
): PrintoutVocabulary {
  function listNames(id: TermId): string[] {
    const { name, otherNames, aliases } = getGlossaryEntry(id, glossary, locale);
    return [id, name, ...otherNames, ...aliases];
  }
  function listSpellings(id: SignId | Body): string[] {
    return [...listNames(id), ...ABBREVIATIONS[id]];
  }
  const nakshatraWords = NAKSHATRA_IDS.flatMap(listNames).flatMap((name) => [
    name,
    ...name.split(' '),
  ]);
  const nakshatraKeys = new Set(nakshatraWords.map(buildNameKey));
  const findPadaLabel = createIndexFinder([[...nakshatraWords, ...PADA_WORDS]]);
  const findSignIndex = createIndexFinder(SIGN_IDS.map(listSpellings));
  const findBodyIndex = createIndexFinder(BODIES.map(listSpellings));
  return {
    findSign(word) {
      if (SIGN_SYMBOLS.includes(word)) return SIGN_SYMBOLS.indexOf(word);
      // "Magha" and "Makha" fold to prefixes of Capricorn's names. "Mak" still abbreviates Makara.
      const isNakshatra = word.length > MIN_PREFIX_LENGTH && nakshatraKeys.has(buildNameKey(word));
      return isNakshatra ? null : findSignIndex(word);
    },
    isPadaLabel: (word) => findPadaLabel(word) !== null,
    findLord(word) {
      const index = findBodyIndex(word);
      return index === null ? null : BODIES[index];
    },
    findMonth: createIndexFinder(MONTH_NAMES),
  };
}
