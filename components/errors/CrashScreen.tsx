import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenMessage } from './FullScreenMessage';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  async function restartNavigation(): Promise<void> {
    router.replace('/');
    await retry();
  }

  return (
    <FullScreenMessage
      icon="warning-outline"
      title={t('errors.crashTitle')}
      message={t('errors.crashMessage')}
      action={{ label: t('errors.goToStart'), onPress: restartNavigation }}
    />
  );
}
