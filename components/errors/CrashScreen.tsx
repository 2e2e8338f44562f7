import { reloadAppAsync } from 'expo';
import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenMessage } from './FullScreenMessage';

/** On the web, a route's script could not be fetched. React keeps that failure until a reload. */
const SCRIPT_LOAD_ERROR_NAME = 'AsyncRequireError';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  async function restartNavigation(): Promise<void> {
    router.replace('/');
    await retry();
  }

  if (error.name === SCRIPT_LOAD_ERROR_NAME) {
    return (
      <FullScreenMessage
        icon="cloud-offline-outline"
        title={t('errors.downloadTitle')}
        message={t('errors.downloadMessage')}
        action={{ label: t('errors.reload'), onPress: () => reloadAppAsync() }}
      />
    );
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
