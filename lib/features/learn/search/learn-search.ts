import { ARTICLE_IDS } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

import {
  getArticlePreview,
  getEditorialFacts,
  type ArticlePreview,
  type LearnContent,
} from '../articles';
import { listGlossaryEntries, type GlossaryEntry } from '../glossary';
import { getReadingPosition } from '../reading-order';
import { createSearchIndex } from './search-index';

function listAllNames({ name, otherNames, aliases }: GlossaryEntry): string[] {
  return [name, ...otherNames, ...aliases];
}

/** An article is found by its title, and by the names of every term that links to it. */
export function createArticleSearch(
  content: LearnContent,
  locale: Locale,
): (text: string) => ArticlePreview[] {
  const entries = listGlossaryEntries(content.glossary, locale);
  return createSearchIndex(
    ARTICLE_IDS.map((id) => {
      const preview = getArticlePreview(id, content, locale);
      const linkedEntries = entries.filter((entry) => entry.articleId === id);
      const factValues = getEditorialFacts(id, content).map((fact) => fact.value);
      return {
        item: preview,
        names: [preview.title, ...linkedEntries.flatMap(listAllNames)],
        keywords: [locale.t(`learn:categories.${getReadingPosition(id).category}.keywords`)],
        description: [preview.summary, ...factValues].join(' '),
      };
    }),
  );
}

export function createTermSearch(entries: GlossaryEntry[]): (text: string) => GlossaryEntry[] {
  return createSearchIndex(
    entries.map((entry) => ({
      item: entry,
      names: listAllNames(entry),
      keywords: [],
      description: entry.definition,
    })),
  );
}
