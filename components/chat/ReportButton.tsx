import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Announcement } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ReplyReport } from '@/lib/contract/chat';
import type { Conversation, Message } from '@/lib/contract/records';
import { markReplyReported } from '@/lib/features/chat/message-repository';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import type { BackendError } from '@/lib/platform/services/backend';
import { useServices } from '@/lib/platform/services/services-context';

import { OutgoingSection } from './OutgoingSection';

type ReportFailure = 'unreachable' | 'rate_limited' | 'not_configured' | 'failed';

function classifyFailure({ kind, code }: BackendError): ReportFailure {
  if (kind === 'unreachable') return 'unreachable';
  if (kind === 'unconfigured' || code === 'mail_not_configured') return 'not_configured';
  return code === 'rate_limited' ? 'rate_limited' : 'failed';
}

interface Props {
  message: Message;
  conversation: Conversation;
}

export function ReportButton({ message, conversation }: Props): ReactElement {
  const { t } = useTranslation('chat');
  const { chat, tokenStorage } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: markReported } = useLocalMutation(markReplyReported);
  const report: ReplyReport = {
    text: message.text,
    provider: message.provider ?? conversation.provider,
    model: message.model ?? conversation.model,
  };
  const submission = useMutation<void, BackendError>({
    mutationFn: async () => chat.reportReply(await tokenStorage.getToken(), report),
    onSuccess: () => {
      markReported(message.id);
      setIsConfirming(false);
    },
  });
  const { isSuccess, error } = submission;
  const isReported = message.isReported || isSuccess;

  function openConfirmation(): void {
    submission.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Announcement message={isSuccess ? t('report.sent') : undefined} />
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
