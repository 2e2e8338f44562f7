import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Conversation } from '@/lib/contract/records';
import { deleteConversation } from '@/lib/features/chat/conversation-repository';
import { useLocalMutation } from '@/lib/platform/query/use-local-mutation';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { describeStorageError } from '@/lib/platform/storage/database-damage';

interface Props {
  conversation: Conversation;
  onClose: () => void;
}

export function DeleteConversationSheet({ conversation, onClose }: Props): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const locale = useLocale();
  const deletion = useLocalMutation(deleteConversation);
  return (
    <ConfirmSheet
      isDestructive
      title={t('history.deleteTitle')}
      message={t('history.deleteMessage', { title: conversation.title })}
      confirmLabel={t('common:actions.delete')}
      isBusy={deletion.isPending}
      error={
        deletion.isError
          ? describeStorageError(deletion.error, t('common:errors.saveFailed'), locale)
          : undefined
      }
      onConfirm={() => deletion.mutate(conversation.id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
