import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconAction } from '@/components/ui/IconAction';
import { ROW_CLASSES, RowContent } from '@/components/ui/RowContent';
import type { Conversation } from '@/lib/contract/records';
import { useProfileName } from '@/lib/features/chat/chat-profile';
import { useConversationSelection } from '@/lib/features/chat/conversation-selection';
import { useLocale } from '@/lib/platform/settings/use-locale';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

interface Props {
  conversation: Conversation;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function HistoryRow({ conversation, onOpen, onRename, onDelete }: Props): ReactElement {
  const { t } = useTranslation('chat');
  const { formatDeviceTime } = useLocale();
  const { id, profileId, title, updatedAt } = conversation;
  const isOpen = useConversationSelection().conversationId === id;
  const name = useProfileName(profileId);
  const time = formatDeviceTime(new Date(updatedAt), 'dateTime');
  const description = [isOpen && t('history.current'), name, time].filter(Boolean).join(' · ');
  return (
    <Card
      className={mergeClasses('flex-row items-center gap-0 p-0 pr-1', isOpen && 'border-accent')}
    >
      <Pressable
        role="button"
        onPress={onOpen}
        className={mergeClasses(ROW_CLASSES, 'flex-1 pr-1')}
      >
        <RowContent label={title} description={description} />
      </Pressable>
      <IconAction
        icon="pencil-outline"
        color="muted"
        label={t('history.rename', { title })}
        onPress={onRename}
      />
      <IconAction
        icon="trash-outline"
        color="muted"
        label={t('history.delete', { title })}
        onPress={onDelete}
      />
    </Card>
  );
}
