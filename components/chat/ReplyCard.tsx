import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IncompleteBadge } from '@/components/saved/IncompleteBadge';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Card } from '@/components/ui/Card';
import type { Conversation, Message } from '@/lib/contract/records';
import { getIncompleteReason } from '@/lib/features/chat/incomplete-reason';
import { useReplyText } from '@/lib/features/chat/use-reply-text';

import { MarkdownText } from './MarkdownText';
import { ReplyActions } from './ReplyActions';

interface Props {
  message: Message;
  conversation: Conversation;
  isFocused: boolean;
}

export function ReplyCard({ message, conversation, isFocused }: Props): ReactElement {
  const isStreaming = message.status === 'streaming';
  const text = useReplyText(message);
  return (
    <Card aria-busy={isStreaming} className={isFocused ? 'gap-2 border-accent' : 'gap-2'}>
      <View className="flex-row flex-wrap gap-2">
        <SourceBadge source="ai" />
        <IncompleteBadge reason={getIncompleteReason(message)} />
      </View>
      <MarkdownText source={text} />
      {!isStreaming && <ReplyActions message={message} conversation={conversation} />}
    </Card>
  );
}
