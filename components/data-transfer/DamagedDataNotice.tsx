import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useDatabaseReset } from '@/lib/features/data-transfer/use-database-reset';
import { useServices } from '@/lib/platform/services/services-context';

/** Offers to start again once a read or write has found damage in a database that opens. */
export function DamagedDataNotice(): ReactElement | null {
  const { t } = useTranslation(['data', 'common']);
  const isDamaged = useStore(useServices().store.isDamagedStore);
  const [isConfirming, setIsConfirming] = useState(false);
  const reset = useDatabaseReset();
  if (!isDamaged) return null;
  return (
    <Notice tone="danger" message={t('damage.partialMessage')}>
      <Button
        variant="secondary"
        className="md:self-start"
        label={t('damage.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('damage.confirmTitle')}
          message={t('damage.confirmMessage')}
          confirmLabel={t('damage.confirm')}
          isBusy={reset.isPending}
          error={reset.isError ? t('common:errors.saveFailed') : undefined}
          onConfirm={() => reset.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}
