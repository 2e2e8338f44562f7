import type { UseQueryResult } from '@tanstack/react-query';

import { useLazyModule } from '@/lib/platform/query/use-lazy-module';
import { useLocale } from '@/lib/platform/settings/use-locale';

import type { ArticleLibrary } from './library';

/** Loads the code lazily too: Metro puts a module that two routes import in the first download. */
export function useArticleLibrary(): UseQueryResult<ArticleLibrary> {
  const { language, loadContent } = useLocale();
  return useLazyModule(`${language}/article-library`, async () => {
    const [{ createArticleLibrary }, articles, glossary] = await Promise.all([
      import('./library'),
      loadContent('articles'),
      loadContent('glossary'),
    ]);
    return createArticleLibrary({ articles, glossary });
  });
}
