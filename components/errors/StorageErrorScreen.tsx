import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDatabaseDamage } from '@/lib/platform/storage/database-damage';

import { DamagedDatabaseScreen } from './DamagedDatabaseScreen';
import { FullScreenMessage } from './FullScreenMessage';

/** Browsers raise this error when another tab holds the database's file handle. */
const FILE_LOCKED_ERROR_NAME = 'NoModificationAllowedError';

export function StorageErrorScreen({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  if (isDatabaseDamage(error)) return <DamagedDatabaseScreen />;
  const cause = error.message.includes(FILE_LOCKED_ERROR_NAME) ? 'secondTab' : 'storage';
  return (
    <FullScreenMessage
      icon="albums-outline"
      title={t(`errors.${cause}Title`)}
      message={t(`errors.${cause}Message`)}
      action={{ label: t('errors.reload'), onPress: () => reloadAppAsync() }}
    />
  );
}
