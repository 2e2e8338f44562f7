import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { isSubjectId } from '@/lib/learn/ids';
import type { ArticleLibrary } from '@/lib/learn/use-learn-content';
import { useAstrologyNames } from '@/lib/settings/use-astrology-names';

import { ArticleGrid } from './ArticleGrid';
import { GlossaryEntryCard } from './GlossaryEntryCard';
import { NoMatches } from './NoMatches';

/** A single letter matches most of the content; the limits keep each keystroke's render small. */
const MAX_ARTICLE_COUNT = 30;
const MAX_TERM_COUNT = 6;

interface Props {
  library: ArticleLibrary;
  searchText: string;
  onClear: () => void;
}

export function SearchResults({ library, searchText, onClear }: Props): ReactElement {
  const { t } = useTranslation('learn');
  const names = useAstrologyNames();
  const searchArticles = useMemo(() => library.createArticleSearch(names), [library, names]);
  const searchConcepts = useMemo(() => {
    // A subject is already listed as an article.
    const concepts = library.listGlossaryEntries(names).filter(({ id }) => !isSubjectId(id));
    return library.createTermSearch(concepts);
  }, [library, names]);

  const articles = searchArticles(searchText).slice(0, MAX_ARTICLE_COUNT);
  const entries = searchConcepts(searchText).slice(0, MAX_TERM_COUNT);
  if (articles.length === 0 && entries.length === 0) return <NoMatches onClear={onClear} />;

  return (
    <>
      {articles.length > 0 && (
        <>
          <Text variant="heading">{t('search.articles')}</Text>
          <ArticleGrid articles={articles} />
        </>
      )}
      {entries.length > 0 && <Text variant="heading">{t('search.terms')}</Text>}
      {entries.map((entry) => (
        <GlossaryEntryCard key={entry.id} entry={entry} />
      ))}
    </>
  );
}
