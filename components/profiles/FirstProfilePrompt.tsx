import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { EmptyState } from '@/components/ui/EmptyState';

import { HiddenRecordsNotice } from './HiddenRecordsNotice';

export function FirstProfilePrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <HiddenRecordsNotice />
      <EmptyState
        icon="person-add-outline"
        title={t('firstProfile.title')}
        message={t('firstProfile.message')}
        action={{ label: t('firstProfile.action'), onPress: () => openRoute('/profile/new') }}
      />
    </View>
  );
}
