import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { QueryContent } from '@/components/ui/QueryContent';
import { deleteLocalData } from '@/lib/features/data-transfer/delete-local-data';
import { countUnsyncedRecords } from '@/lib/features/data-transfer/record-counts';
import { useDataExport } from '@/lib/features/data-transfer/use-data-transfer';
import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import { useServices } from '@/lib/platform/services/services-context';
import { RECORD_TABLES } from '@/lib/platform/storage/records';

import { ExportStatus } from './ExportStatus';
import { UnsyncedRecordsNotice } from './UnsyncedRecordsNotice';

export function DeleteLocalDataSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('data');
  const services = useServices();
  const queryClient = useQueryClient();
  const dataExport = useDataExport();
  const unsyncedCounts = useLocalQuery({
    key: ['unsynced-counts'],
    tables: Object.values(RECORD_TABLES),
    read: countUnsyncedRecords,
  });
  const deletion = useMutation({
    mutationFn: () => deleteLocalData(services, queryClient),
    onSuccess() {
      onClose();
      // Replacing the route unmounts every tab, and with them the data in their component state.
      router.replace('/onboarding');
    },
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      isBusy={deletion.isPending}
      isConfirmDisabled={unsyncedCounts.isPending || dataExport.isPending}
      error={deletion.isError ? t('deletion.failed') : undefined}
      onConfirm={() => deletion.mutate()}
      isCancelDisabled={deletion.isPending || dataExport.isPending}
      onCancel={onClose}
    >
      <QueryContent query={unsyncedCounts} skeletonHeight={64}>
        {(counts) => <UnsyncedRecordsNotice counts={counts} />}
      </QueryContent>
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('deletion.exportFirst')}
        isBusy={dataExport.isPending}
        disabled={deletion.isPending}
        onPress={() => dataExport.mutate()}
      />
      <ExportStatus dataExport={dataExport} />
    </ConfirmSheet>
  );
}
