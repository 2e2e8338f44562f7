import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import type { User } from '@/lib/contract/auth';
import { describeAccountError, describeRecordCounts } from '@/lib/features/account/account-text';
import { uploadGuestRecords } from '@/lib/features/account/session';
import type { RecordCounts } from '@/lib/platform/storage/record-counts';
import { useServices } from '@/lib/platform/services/services-context';
import { setUploadOffer } from '@/lib/platform/session/session-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

export function UploadSheet({ user, counts }: { user: User; counts: RecordCounts }): ReactElement {
  const { t } = useTranslation('account');
  const locale = useLocale();
  const services = useServices();
  const upload = useMutation({ mutationFn: () => uploadGuestRecords(services, user.uid) });
  return (
    <ConfirmSheet
      title={t('upload.title')}
      message={t('upload.message', { records: describeRecordCounts(counts, locale) })}
      confirmLabel={t('upload.confirm')}
      cancelLabel={t('upload.decline')}
      isBusy={upload.isPending}
      // Declining while the first sync runs still prevents the upload.
      isCancelDisabled={false}
      error={upload.isError ? describeAccountError(upload.error, locale) : undefined}
      onConfirm={() => upload.mutate()}
      onCancel={() => setUploadOffer(false)}
    >
      <Text variant="muted">{t('upload.detail')}</Text>
    </ConfirmSheet>
  );
}
