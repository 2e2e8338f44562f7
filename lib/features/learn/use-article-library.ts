import type { UseQueryResult } from '@tanstack/react-query';

import type { Locale } from '@/lib/platform/i18n/locale';
import { useLazyModule } from '@/lib/platform/query/use-lazy-module';
import { useLocale } from '@/lib/platform/settings/use-locale';

import type { ArticleLibrary } from './library';

/** Loads the code lazily too: Metro puts a module that two routes import in the first download. */
async function loadArticleLibrary({ loadContent }: Locale): Promise<ArticleLibrary> {
  const [{ createArticleLibrary }, articles, glossary] = await Promise.all([
    import('./library'),
    loadContent('articles'),
    loadContent('glossary'),
  ]);
  return createArticleLibrary({ articles, glossary });
}

export function useArticleLibrary(): UseQueryResult<ArticleLibrary> {
  const locale = useLocale();
  return useLazyModule(`${locale.language}/article-library`, () => loadArticleLibrary(locale));
}
