import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailFrame } from '@/components/navigation/DetailFrame';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenList } from '@/components/ui/ScreenList';
import type { GlossaryEntry } from '@/lib/features/learn/glossary';
import { useArticleLibrary } from '@/lib/features/learn/use-article-library';
import { useGlossarySearch } from '@/lib/features/learn/use-search-index';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { GlossaryEntryCard } from './GlossaryEntryCard';
import { NoMatches } from './NoMatches';
import { SearchField } from './SearchField';

/** `entries` is undefined until the library has loaded. */
function GlossaryList({ entries }: { entries: GlossaryEntry[] | undefined }): ReactElement {
  const { t } = useTranslation('learn');
  const libraryQuery = useArticleLibrary();
  const [searchText, setSearchText] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const searchQuery = useGlossarySearch(isSearchFocused || searchText !== '');

  return (
    <ScreenList
      data={searchText.trim() === '' ? entries : searchQuery.data?.(searchText)}
      renderItem={({ item }) => (
        <View className="pb-2">
          <GlossaryEntryCard entry={item} />
        </View>
      )}
      ListHeaderComponent={
        <View className="pb-3">
          <SearchField
            label={t('glossary.searchLabel')}
            value={searchText}
            onChange={setSearchText}
            onFocus={() => setIsSearchFocused(true)}
          />
        </View>
      }
      ListEmptyComponent={
        <QueryContent<unknown> query={entries ? searchQuery : libraryQuery} skeletonHeight={420}>
          {() => <NoMatches onClear={() => setSearchText('')} />}
        </QueryContent>
      }
    />
  );
}

export function GlossaryScreen(): ReactElement {
  const locale = useLocale();
  const library = useArticleLibrary().data;

  return (
    <DetailFrame title={locale.t('learn:glossary.title')}>
      <GlossaryList entries={library?.listGlossaryEntries(locale)} />
    </DetailFrame>
  );
}
