import type { UseQueryResult } from '@tanstack/react-query';

import { useLazyModule } from '@/lib/platform/query/use-lazy-module';

export type ArticleLibrary = typeof import('./library');

/** The definitions alone, without the articles. */
export function useGlossary(): UseQueryResult<typeof import('./glossary')> {
  return useLazyModule('glossary', () => import('./glossary'));
}

export function useArticleLibrary(): UseQueryResult<ArticleLibrary> {
  return useLazyModule('article-library', () => import('./library'));
}
