import { DEFAULT_LANGUAGE } from '@/content/languages';
import { ARTICLE_IDS } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';
import { mapInSlices } from '@/lib/platform/query/map-in-slices';
import { selectLocale } from '@/lib/platform/settings/select-locale';

import {
  getArticlePreview,
  getEditorialFacts,
  type ArticlePreview,
  type LearnContent,
} from '../articles';
import { buildCalculatedFacts } from '../facts/calculated-facts';
import { listGlossaryEntries, type GlossaryEntry } from '../glossary';
import { getReadingPosition } from '../reading-order';
import { createSearchIndex, type Search } from './search-index';
import { splitWords } from './spelling';
import { listValuesByTerm } from './term-values';

function listAllNames({ name, otherNames, aliases }: GlossaryEntry): string[] {
  return [name, ...otherNames, ...aliases];
}

/** Lists a term's values in the language of `locale` and in English. */
function createValueLister(locale: Locale): (entry: GlossaryEntry) => string[] {
  const tables = [locale, selectLocale({ language: DEFAULT_LANGUAGE, nameStyle: 'english' })].map(
    listValuesByTerm,
  );
  return ({ id }) => [...new Set(tables.flatMap((valuesByTerm) => valuesByTerm[id] ?? []))];
}

function listStopWords({ t }: Locale): string[] {
  return splitWords(t('learn:search.stopWords'));
}

/** An article is found by its text, and by the names and values of every term that links to it. */
export async function createArticleSearch(
  content: LearnContent,
  locale: Locale,
): Promise<Search<ArticlePreview>> {
  const entries = listGlossaryEntries(content.glossary, locale);
  const listValues = createValueLister(locale);
  const documents = await mapInSlices(ARTICLE_IDS, (id) => {
    const preview = getArticlePreview(id, content, locale);
    const { introduction, sections } = content.articles[id];
    const sectionTexts = sections.flatMap(({ heading, text }) => [heading, text]);
    const calculatedValues = buildCalculatedFacts(id, locale).map((fact) => fact.value);
    const linkedEntries = entries.filter((entry) => entry.articleId === id);
    const factValues = getEditorialFacts(id, content).map((fact) => fact.value);
    return {
      item: preview,
      names: [preview.title, ...linkedEntries.flatMap(listAllNames)],
      keywords: [
        locale.t(`learn:categories.${getReadingPosition(id).category}.keywords`),
        ...linkedEntries.flatMap(listValues),
      ],
      summary: [preview.summary, ...factValues].join(' '),
      text: [introduction, ...sectionTexts, ...calculatedValues].join(' '),
    };
  });
  return createSearchIndex(documents, listStopWords(locale));
}

export function createTermSearch(
  entries: GlossaryEntry[],
  locale: Locale,
): Promise<Search<GlossaryEntry>> {
  const listValues = createValueLister(locale);
  const documents = entries.map((entry) => ({
    item: entry,
    names: listAllNames(entry),
    keywords: listValues(entry),
    summary: entry.definition,
  }));
  return createSearchIndex(documents, listStopWords(locale));
}
