import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/components/ui/use-announcement';

export function NoMatches({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation('learn');
  useAnnouncement(t('search.emptyTitle'));
  return (
    <View role="status">
      <EmptyState
        icon="search-outline"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
        action={{ label: t('search.emptyAction'), onPress: onClear }}
      />
    </View>
  );
}
