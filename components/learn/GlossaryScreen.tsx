import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailFrame } from '@/components/navigation/DetailFrame';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenList } from '@/components/ui/ScreenList';
import { useArticleLibrary } from '@/lib/features/learn/use-article-library';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { GlossaryEntryCard } from './GlossaryEntryCard';
import { NoMatches } from './NoMatches';
import { SearchField } from './SearchField';

export function GlossaryScreen(): ReactElement {
  const { t } = useTranslation('learn');
  const locale = useLocale();
  const libraryQuery = useArticleLibrary();
  const [searchText, setSearchText] = useState('');

  const library = libraryQuery.data;
  // The compiler would rebuild the list and its index whenever `searchText` changes.
  const entries = useMemo(() => library?.listGlossaryEntries(locale) ?? [], [library, locale]);
  const searchTerms = useMemo(
    () => library?.createTermSearch(entries, locale),
    [library, entries, locale],
  );

  return (
    <DetailFrame title={t('glossary.title')}>
      <ScreenList
        data={searchText.trim() === '' ? entries : searchTerms?.(searchText)}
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
            />
          </View>
        }
        ListEmptyComponent={
          <QueryContent query={libraryQuery} skeletonHeight={420}>
            {() => <NoMatches onClear={() => setSearchText('')} />}
          </QueryContent>
        }
      />
    </DetailFrame>
  );
}
