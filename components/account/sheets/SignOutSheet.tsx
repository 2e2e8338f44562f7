import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { describeRecordCounts } from '@/lib/account/account-text';
import { signOut } from '@/lib/account/session';
import { useServices } from '@/lib/services/services-context';
import type { RecordCounts } from '@/lib/sync/record-counts';

interface Props {
  pendingCounts: RecordCounts;
  onClose: () => void;
}

export function SignOutSheet({ pendingCounts, onClose }: Props): ReactElement {
  const { t } = useTranslation('account');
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
          message={t('signOut.pending', { records: describeRecordCounts(pendingCounts) })}
        />
      )}
    </ConfirmSheet>
  );
}
