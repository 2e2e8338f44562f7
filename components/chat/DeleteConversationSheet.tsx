import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Conversation } from '@/lib/contract/records';
import { deleteConversation } from '@/lib/features/chat/conversation-repository';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';

interface Props {
  conversation: Conversation;
  onClose: () => void;
}

export function DeleteConversationSheet({ conversation, onClose }: Props): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const deletion = useLocalMutation(deleteConversation);
  return (
    <ConfirmSheet
      isDestructive
      title={t('history.deleteTitle')}
      message={t('history.deleteMessage', { title: conversation.title })}
      confirmLabel={t('common:actions.delete')}
      isBusy={deletion.isPending}
      error={deletion.isError ? t('common:errors.saveFailed') : undefined}
      onConfirm={() => deletion.mutate(conversation.id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
