import { splitSearchWords } from '@/lib/contract/search-text';

/** The search words of `name`, separated by one space, with "St" written out. */
export function normalizePlaceName(name: string): string {
  // Most of the gazetteer's million names take this path.
  if (/^[A-Za-z]*$/.test(name)) return name.toLowerCase();
  return splitSearchWords(name)
    .join(' ')
    .replace(/\bst (?=\S)/g, 'saint ');
}
