import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { describeAccountError, describeRecordCounts } from '@/lib/account/account-text';
import { uploadGuestRecords } from '@/lib/account/session';
import { setUploadOffer } from '@/lib/account/session-store';
import type { User } from '@/lib/contract/auth';
import { useServices } from '@/lib/services/services-context';
import type { RecordCounts } from '@/lib/sync/record-counts';

export function UploadSheet({ user, counts }: { user: User; counts: RecordCounts }): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const upload = useMutation({ mutationFn: () => uploadGuestRecords(services, user.uid) });
  return (
    <ConfirmSheet
      title={t('upload.title')}
      message={t('upload.message', { records: describeRecordCounts(counts) })}
      confirmLabel={t('upload.confirm')}
      cancelLabel={t('upload.decline')}
      isBusy={upload.isPending}
      error={upload.isError ? describeAccountError(upload.error) : undefined}
      onConfirm={() => upload.mutate()}
      onCancel={() => setUploadOffer(false)}
    >
      <Text variant="muted">{t('upload.detail')}</Text>
    </ConfirmSheet>
  );
}
