import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openRoute } from '@/components/navigation/open-route';
import { EmptyState } from '@/components/ui/EmptyState';

export function FirstProfilePrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="person-add-outline"
      title={t('firstProfile.title')}
      message={t('firstProfile.message')}
      action={{ label: t('firstProfile.action'), onPress: () => openRoute('/profile/new') }}
    />
  );
}
