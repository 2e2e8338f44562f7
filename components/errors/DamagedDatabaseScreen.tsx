import { reloadAppAsync } from 'expo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useDatabaseReset } from '@/lib/features/data-transfer/use-database-reset';

import { FullScreenMessage } from './FullScreenMessage';

/** Confirms on the screen itself, because a sheet needs the router, which has not mounted. */
export function DamagedDatabaseScreen(): ReactElement {
  const { t } = useTranslation(['data', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const reset = useDatabaseReset();
  useAnnouncement(isConfirming ? t('damage.confirmMessage') : undefined);

  if (!isConfirming) {
    return (
      <FullScreenMessage
        icon="albums-outline"
        title={t('damage.title')}
        message={t('damage.message')}
      >
        <Button label={t('damage.action')} onPress={() => setIsConfirming(true)} />
        <Button
          variant="secondary"
          label={t('common:errors.reload')}
          onPress={() => reloadAppAsync()}
        />
      </FullScreenMessage>
    );
  }
  // Cancel comes first, so that a double tap on the previous step's first button does not confirm.
  return (
    <FullScreenMessage
      icon="warning-outline"
      title={t('damage.confirmTitle')}
      message={t('damage.confirmMessage')}
    >
      <Button
        variant="secondary"
        label={t('common:actions.cancel')}
        disabled={reset.isPending}
        onPress={() => setIsConfirming(false)}
      />
      <Button
        variant="danger"
        label={t('damage.confirm')}
        isBusy={reset.isPending}
        onPress={() => reset.mutate()}
      />
      {reset.isError && <Notice tone="danger" message={t('common:errors.saveFailed')} />}
    </FullScreenMessage>
  );
}
