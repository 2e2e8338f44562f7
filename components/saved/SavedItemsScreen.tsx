import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { savedItemSchema } from '@/lib/contract/records';
import type { SourceFilter } from '@/lib/features/saved/saved-repository';
import { useDeleteSavedItem } from '@/lib/features/saved/use-delete-saved-item';
import { useSavedItems } from '@/lib/features/saved/use-saved-items';
import { loadNextPage } from '@/lib/platform/query/use-local-pages';

import { SavedItemCard } from './SavedItemCard';

const SOURCE_ROUTES = {
  all: '/horoscope',
  editorial: '/horoscope',
  guidance: '/guidance',
  ai: '/chat',
} as const;

export function SavedItemsScreen(): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const [source, setSource] = useState<SourceFilter>('all');
  const items = useSavedItems(source);
  const deleteItem = useDeleteSavedItem();
  const sourceOptions = savedItemSchema.entries.sourceType.options.map((value) => ({
    value,
    label: t(`common:sourceLabels.${value}`),
  }));

  return (
    <ScreenList
      data={items.data}
      renderItem={({ item }) => <SavedItemCard item={item} onDelete={deleteItem} />}
      initialNumToRender={4}
      windowSize={7}
      onEndReached={() => loadNextPage(items)}
      ListHeaderComponent={
        <View className="gap-2">
          <ScreenTitle title={t('title')} subtitle={t('subtitle')} />
          <ChipGroup<SourceFilter>
            role="tab"
            label={t('filter')}
            options={[{ value: 'all', label: t('all') }, ...sourceOptions]}
            value={source}
            onChange={setSource}
          />
        </View>
      }
      ListEmptyComponent={
        <View className="mt-3">
          <QueryContent query={items}>
            {() => (
              <EmptyState
                icon="bookmark-outline"
                title={t('emptyTitle')}
                message={t(`empty.${source}.message`)}
                action={{
                  label: t(`empty.${source}.action`),
                  onPress: () => openRoute(SOURCE_ROUTES[source]),
                }}
              />
            )}
          </QueryContent>
        </View>
      }
    />
  );
}
