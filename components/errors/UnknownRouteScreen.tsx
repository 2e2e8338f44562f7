import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenMessage } from './FullScreenMessage';

export function UnknownRouteScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FullScreenMessage
      icon="compass-outline"
      title={t('errors.notFoundTitle')}
      message={t('errors.notFoundMessage')}
      action={{ label: t('errors.goToStart'), onPress: () => router.replace('/') }}
    />
  );
}
