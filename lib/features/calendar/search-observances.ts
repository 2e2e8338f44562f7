import type { Observance } from '@/lib/domain/calendar/observances/find-observances';
import { buildSearchText, createWordMatcher } from '@/lib/domain/script/word-matcher';
import { foldSpelling, splitWords } from '@/lib/features/learn/search/spelling';

import type { CalendarContext } from './calendar-context';
import { getObservanceEntry, getObservanceName } from './observance-text';
import { omitMonthlyDuplicates } from './select-observances';

function listFoldedWords(text: string): string[] {
  return splitWords(text).map(foldSpelling);
}

/** Those for which each word of `query` starts a word of the name or of another name. */
export function searchObservances(
  observances: Observance[],
  query: string,
  context: CalendarContext,
): Observance[] {
  const prefixes = listFoldedWords(query);
  const matchesQuery = createWordMatcher(query);
  const matches = observances.filter((observance) => {
    const { aliases } = getObservanceEntry(observance, context.content);
    const names = [getObservanceName(observance, context), ...aliases];
    if (matchesQuery(buildSearchText(names))) return true;
    const words = listFoldedWords(names.join(' '));
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
  return omitMonthlyDuplicates(matches);
}
