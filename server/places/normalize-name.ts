import { splitSearchWords } from '@/lib/contract/search-text';

/** The search words of `name`, separated by one space, with "St" written out. */
export function normalizePlaceName(name: string): string {
  return splitSearchWords(name)
    .join(' ')
    .replace(/\bst (?=\S)/g, 'saint ');
}
