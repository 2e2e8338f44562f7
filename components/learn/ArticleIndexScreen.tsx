import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdPlacement } from '@/components/ads/AdPlacement';
import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { CATEGORY_IDS } from '@/lib/features/glossary/term-ids';
import { useArticleLibrary } from '@/lib/features/learn/use-article-library';

import { CategoryBrowser } from './CategoryBrowser';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function ArticleIndexScreen(): ReactElement {
  const { t } = useTranslation('learn');
  const libraryQuery = useArticleLibrary();
  const [searchText, setSearchText] = useState('');
  const params = useLocalSearchParams();
  const linkedCategory = CATEGORY_IDS.find((id) => id === params.category);
  // The state outlives the parameter, which the tab bar removes from the URL.
  const [category, setCategory] = useState(linkedCategory ?? 'basics');
  const [previousLinkedCategory, setPreviousLinkedCategory] = useState(linkedCategory);
  if (linkedCategory !== previousLinkedCategory) {
    setPreviousLinkedCategory(linkedCategory);
    if (linkedCategory) {
      setCategory(linkedCategory);
      setSearchText('');
    }
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    // Without the parameter, a later link to the same category is a change and ends the search.
    if (linkedCategory) router.setParams({ category: undefined });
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
      <SearchField label={t('search.label')} value={searchText} onChange={changeSearchText} />
      <QueryContent query={libraryQuery} skeletonHeight={420}>
        {(library) =>
          searchText.trim() === '' ? (
            <CategoryBrowser
              library={library}
              category={category}
              onChange={(id) => router.setParams({ category: id })}
            />
          ) : (
            <SearchResults
              library={library}
              searchText={searchText}
              onClear={() => setSearchText('')}
            />
          )
        }
      </QueryContent>
      <AdPlacement />
    </Screen>
  );
}
