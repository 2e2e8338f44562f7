import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { LearnSearch } from '@/lib/features/learn/use-search-index';

import { ArticleGrid } from './ArticleGrid';
import { GlossaryEntryCard } from './GlossaryEntryCard';
import { NoMatches } from './NoMatches';

/** A single letter matches most of the content; the limits keep each keystroke's render small. */
const MAX_ARTICLE_COUNT = 30;
const MAX_TERM_COUNT = 6;

interface Props extends LearnSearch {
  searchText: string;
  onClear: () => void;
}

export function SearchResults({
  searchArticles,
  searchConcepts,
  searchText,
  onClear,
}: Props): ReactElement {
  const { t } = useTranslation('learn');

  const matchingArticles = searchArticles(searchText);
  const matchingEntries = searchConcepts(searchText);
  const matchCount = matchingArticles.length + matchingEntries.length;
  if (matchCount === 0) return <NoMatches onClear={onClear} />;

  const articles = matchingArticles.slice(0, MAX_ARTICLE_COUNT);
  const entries = matchingEntries.slice(0, MAX_TERM_COUNT);
  const shownCount = articles.length + entries.length;
  return (
    <>
      <Text variant="muted" role="status">
        {shownCount === matchCount
          ? t('search.resultCount', { count: matchCount })
          : t('search.partialResultCount', { shownCount, matchCount })}
      </Text>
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
