import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { describeRecordCounts } from '@/lib/features/account/account-text';
import { signOut } from '@/lib/features/account/session';
import type { RecordCounts } from '@/lib/platform/storage/record-counts';
import { useServices } from '@/lib/platform/services/services-context';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  pendingCounts: RecordCounts;
  onClose: () => void;
}

export function SignOutSheet({ pendingCounts, onClose }: Props): ReactElement {
  const { t } = useTranslation('account');
  const locale = useLocale();
  const services = useServices();
  const request = useMutation({ mutationFn: () => signOut(services) });
  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      isBusy={request.isPending}
      onConfirm={() => request.mutate()}
      onCancel={onClose}
    >
      {pendingCounts.length > 0 && (
        <Notice
          tone="warning"
          message={t('signOut.pending', { records: describeRecordCounts(pendingCounts, locale) })}
        />
      )}
    </ConfirmSheet>
  );
}
