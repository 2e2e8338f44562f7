import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourceBadge } from '@/components/saved/SourceBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import type { Conversation, Message } from '@/lib/contract/records';
import { useSending } from '@/lib/features/chat/sending-store';

import { MarkdownText } from './MarkdownText';
import { ReplyActions } from './ReplyActions';

interface Props {
  message: Message;
  conversation: Conversation;
  isFocused: boolean;
}

export const ReplyCard = memo(function ReplyCard({
  message,
  conversation,
  isFocused,
}: Props): ReactElement {
  const { t } = useTranslation('chat');
  const isStreaming = message.status === 'streaming';
  const text = useSending((state) =>
    isStreaming && state.lastExchange?.replyId === message.id ? state.streamedText : message.text,
  );
  return (
    <Card aria-busy={isStreaming} className={isFocused ? 'gap-2 border-accent' : 'gap-2'}>
      <View className="flex-row flex-wrap gap-2">
        <SourceBadge source="ai" />
        {message.status === 'stopped' && <Badge label={t('message.stopped')} />}
        {message.truncated && <Badge label={t('message.truncated')} />}
      </View>
      <MarkdownText source={text} />
      {!isStreaming && <ReplyActions message={message} conversation={conversation} />}
    </Card>
  );
});
