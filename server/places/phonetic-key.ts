import Sanscript from '@indic-transliteration/sanscript';

import { containsDevanagari, stripAccents } from '@/lib/contract/search-text';

type Rewrite = [pattern: RegExp, replacement: string];

/** Hindi spellings that Sanskrit transliteration would misread. */
const DEVANAGARI_REWRITES: Rewrite[] = [
  [/ँ/g, 'ं'],
  [/ॉ/g, 'ो'],
  [/ऑ/g, 'ओ'],
  [/ॅ/g, 'े'],
  [/ांव/g, 'ाओं'],
];

/** From IAST to the usual English spelling of Indian names. */
const IAST_REWRITES: Rewrite[] = [
  [/c/g, 'ch'],
  [/[śṣ]/g, 'sh'],
  [/ṛ/g, 'ri'],
  [/ṃ(?![pbm])/g, 'n'],
  [/(?<=\S{2})a(?!\S)/g, ''],
];

/** Merges the letters that English spellings of one Indian name use interchangeably. */
const KEY_REWRITES: Rewrite[] = [
  [/ore$/, 'ur'],
  [/[^a-z\d]/g, ''],
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/f/g, 'p'],
  [/z/g, 'j'],
  [/(?!^)h/g, ''],
  [/[ey]/g, 'i'],
  [/[ovw]/g, 'u'],
  [/(\D)\1+/g, '$1'],
  // ड़ is spelled both ways: Kheda and Khera.
  [/(?!^)d/g, 'r'],
  [/(?!^)a/g, ''],
  [/m(?=[pb])/g, 'n'],
  [/([iu])\1+/g, '$1'],
];

function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, [pattern, value]) => result.replace(pattern, value), text);
}

function transliterateName(name: string): string {
  const iast = Sanscript.t(applyRewrites(name, DEVANAGARI_REWRITES), 'devanagari', 'iast');
  return applyRewrites(iast, IAST_REWRITES);
}

/** रामपुर gives "ramapur". A name in another script is returned unchanged. */
export function romanizeName(name: string): string {
  return containsDevanagari(name) ? stripAccents(transliterateName(name)) : name;
}

/** रामपुर gives "rampur": Devanagari does not show which inherent vowels (schwas) are silent. */
export function romanizeWithoutSchwas(name: string): string {
  if (!containsDevanagari(name)) return name;
  return stripAccents(transliterateName(name).replace(/(?<=\S)a(?![iu])/g, ''));
}

/** The key that most spellings of a normalised name share: Saifai, Saiphai and सैफई give "sipi". */
export function buildPhoneticKey(name: string): string {
  return applyRewrites(romanizeName(name), KEY_REWRITES);
}

/** A word's phonetic key as stored in `places.region_words`, where upper case sets it apart. */
export function buildRegionKey(word: string): string {
  return buildPhoneticKey(word).toUpperCase();
}
