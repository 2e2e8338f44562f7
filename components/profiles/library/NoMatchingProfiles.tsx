import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { ProfileLibrary } from '@/lib/features/profiles/use-profile-library';

export function NoMatchingProfiles({ library }: { library: ProfileLibrary }): ReactElement {
  const { t } = useTranslation('profiles');
  useAnnouncement(t('search.emptyTitle'));
  return (
    <View role="status">
      <EmptyState
        icon="search-outline"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
        action={{
          label: t('search.showAll'),
          onPress: () => library.changeFilter({ searchText: '', groupName: null }),
        }}
      />
    </View>
  );
}
