import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isSubjectId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import type { ArticlePreview } from './articles';
import type { GlossaryEntry } from './glossary';
import type { ArticleLibrary } from './library';
import type { Search } from './search/search-index';
import { useArticleLibrary } from './use-article-library';

export interface LearnSearch {
  searchArticles: Search<ArticlePreview>;
  searchConcepts: Search<GlossaryEntry>;
}

/** Builds an index once the library has loaded and `isEnabled` is true, and then keeps it. */
function useSearchIndex<Index>(
  name: string,
  isEnabled: boolean,
  buildIndex: (library: ArticleLibrary, locale: Locale) => Promise<Index>,
): UseQueryResult<Index> {
  const locale = useLocale();
  const nameStyle = useSettings((settings) => settings.nameStyle);
  const library = useArticleLibrary().data;
  return useQuery({
    queryKey: ['search-index', name, locale.language, nameStyle],
    queryFn: library && isEnabled ? () => buildIndex(library, locale) : skipToken,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

export function useLearnSearch(isEnabled: boolean): UseQueryResult<LearnSearch> {
  return useSearchIndex('learn', isEnabled, async (library, locale) => {
    const searchArticles = await library.createArticleSearch(locale);
    // A subject is already listed as an article.
    const concepts = library.listGlossaryEntries(locale).filter(({ id }) => !isSubjectId(id));
    return { searchArticles, searchConcepts: await library.createTermSearch(concepts, locale) };
  });
}

export function useGlossarySearch(isEnabled: boolean): UseQueryResult<Search<GlossaryEntry>> {
  return useSearchIndex('glossary', isEnabled, (library, locale) =>
    library.createTermSearch(library.listGlossaryEntries(locale), locale),
  );
}
