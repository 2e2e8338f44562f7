import type { ArticleId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

import {
  getArticle,
  getArticlePreview,
  type Article,
  type ArticlePreview,
  type LearnContent,
} from './articles';
import { listGlossaryEntries, type GlossaryEntry } from './glossary';
import { createArticleSearch, createTermSearch } from './search/learn-search';
import type { Search } from './search/search-index';

export interface ArticleLibrary {
  getArticle: (id: ArticleId, locale: Locale) => Article;
  getArticlePreview: (id: ArticleId, locale: Locale) => ArticlePreview;
  listGlossaryEntries: (locale: Locale) => GlossaryEntry[];
  createArticleSearch: (locale: Locale) => Promise<Search<ArticlePreview>>;
  createTermSearch: typeof createTermSearch;
}

export function createArticleLibrary(content: LearnContent): ArticleLibrary {
  return {
    getArticle: (id, locale) => getArticle(id, content, locale),
    getArticlePreview: (id, locale) => getArticlePreview(id, content, locale),
    listGlossaryEntries: (locale) => listGlossaryEntries(content.glossary, locale),
    createArticleSearch: (locale) => createArticleSearch(content, locale),
    createTermSearch,
  };
}
