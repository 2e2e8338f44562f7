import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdPlacement } from '@/components/ads/AdPlacement';
import { openRoute } from '@/components/navigation/open-route';
import { useSection } from '@/components/navigation/use-section';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { CATEGORY_IDS } from '@/lib/features/glossary/term-ids';
import { useArticleLibrary } from '@/lib/features/learn/use-article-library';
import { useLearnSearch } from '@/lib/features/learn/use-search-index';

import { CategoryBrowser } from './CategoryBrowser';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function ArticleIndexScreen(): ReactElement {
  const { t } = useTranslation('learn');
  const libraryQuery = useArticleLibrary();
  const [category, setCategory] = useSection('learnSection', CATEGORY_IDS, 'category');
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText.trim());
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const searchQuery = useLearnSearch(isSearchFocused || searchText !== '');
  // A link to a category ends the search.
  const hasLinkedCategory = useLocalSearchParams().category !== undefined;
  const [hadLinkedCategory, setHadLinkedCategory] = useState(hasLinkedCategory);
  if (hasLinkedCategory !== hadLinkedCategory) {
    setHadLinkedCategory(hasLinkedCategory);
    if (hasLinkedCategory) setSearchText('');
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    // Removing `category` lets a later link to the same category register as a change.
    if (hasLinkedCategory) router.setParams({ category: undefined });
  }

  return (
    <Screen width="page">
      <ScreenTitle title={t('title')} subtitle={t('subtitle')}>
        <Button
          variant="secondary"
          icon="book-outline"
          label={t('glossary.title')}
          onPress={() => openRoute('/glossary')}
        />
      </ScreenTitle>
      <SearchField
        label={t('search.label')}
        value={searchText}
        onChange={changeSearchText}
        onFocus={() => setIsSearchFocused(true)}
      />
      <QueryContent query={libraryQuery} skeletonHeight={420}>
        {(library) =>
          deferredText === '' ? (
            <CategoryBrowser library={library} category={category} onChange={setCategory} />
          ) : (
            <QueryContent query={searchQuery} skeletonHeight={420}>
              {(search) => (
                <SearchResults
                  {...search}
                  searchText={deferredText}
                  onClear={() => setSearchText('')}
                />
              )}
            </QueryContent>
          )
        }
      </QueryContent>
      <AdPlacement />
    </Screen>
  );
}
