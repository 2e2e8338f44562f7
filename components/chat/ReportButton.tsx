import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Announcement } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ReplyReport } from '@/lib/contract/chat';
import type { BackendError } from '@/lib/platform/services/backend';
import { useServices } from '@/lib/platform/services/services-context';

import { OutgoingSection } from './OutgoingSection';

type ReportFailure = 'unreachable' | 'rate_limited' | 'not_configured' | 'failed';

function classifyFailure({ kind, code }: BackendError): ReportFailure {
  if (kind === 'unreachable') return 'unreachable';
  if (kind === 'unconfigured' || code === 'mail_not_configured') return 'not_configured';
  return code === 'rate_limited' ? 'rate_limited' : 'failed';
}

export function ReportButton({ report }: { report: ReplyReport }): ReactElement {
  const { t } = useTranslation('chat');
  const { chat } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const submission = useMutation<void, BackendError>({
    mutationFn: () => chat.reportReply(report),
    onSuccess: () => setIsConfirming(false),
  });
  const { isSuccess: isReported, error } = submission;

  function openConfirmation(): void {
    submission.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Announcement message={isReported ? t('report.sent') : undefined} />
      <Button
        variant="plain"
        className="ml-auto"
        icon={isReported ? 'flag' : 'flag-outline'}
        label={t(isReported ? 'report.sent' : 'report.action')}
        disabled={isReported}
        onPress={openConfirmation}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('report.title')}
          message={t('report.message')}
          confirmLabel={t('report.confirm')}
          isBusy={submission.isPending}
          onConfirm={() => submission.mutate()}
          onCancel={() => setIsConfirming(false)}
        >
          {/* Above the reply, which can be longer than the sheet. */}
          {error && <Notice tone="danger" message={t(`report.errors.${classifyFailure(error)}`)} />}
          <OutgoingSection title={`${report.provider} · ${report.model}`}>
            <Text>{report.text}</Text>
          </OutgoingSection>
        </ConfirmSheet>
      )}
    </>
  );
}
