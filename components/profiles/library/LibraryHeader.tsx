import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportCsvButton, ImportChartsButton } from '@/components/chart-files/ChartFileButtons';
import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ProfileLibrary } from '@/lib/features/profiles/use-profile-library';

import { ProfileFilters } from './ProfileFilters';

export function LibraryHeader({ library }: { library: ProfileLibrary }): ReactElement {
  const { t } = useTranslation('profiles');
  return (
    <View className="pb-1">
      <ScreenTitle title={t('list.title')} subtitle={t('list.subtitle')}>
        <Button
          icon="add-outline"
          label={t('list.add')}
          aria-label={t('list.addProfile')}
          onPress={() => openRoute('/profile/new')}
        />
      </ScreenTitle>
      <View className="-mx-2 flex-row flex-wrap">
        <ImportChartsButton />
        <ExportCsvButton />
      </View>
      {library.isFilterable && <ProfileFilters library={library} />}
    </View>
  );
}
