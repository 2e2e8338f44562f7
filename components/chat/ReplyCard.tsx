import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { IncompleteBadge } from '@/components/saved/IncompleteBadge';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Card } from '@/components/ui/Card';
import type { Conversation, Message } from '@/lib/contract/records';
import { getIncompleteReason } from '@/lib/features/chat/incomplete-reason';
import { useSending } from '@/lib/features/chat/sending-store';

import { MarkdownText } from './MarkdownText';
import { ReplyActions } from './ReplyActions';

interface Props {
  message: Message;
  conversation: Conversation;
  isFocused: boolean;
}

export function ReplyCard({ message, conversation, isFocused }: Props): ReactElement {
  const isStreaming = message.status === 'streaming';
  const text = useSending((state) =>
    isStreaming && state.lastExchange?.replyId === message.id ? state.streamedText : message.text,
  );
  // Each render parses the whole reply, so chunks that arrive faster than that share one render.
  const deferredText = useDeferredValue(text);
  return (
    <Card aria-busy={isStreaming} className={isFocused ? 'gap-2 border-accent' : 'gap-2'}>
      <View className="flex-row flex-wrap gap-2">
        <SourceBadge source="ai" />
        <IncompleteBadge reason={getIncompleteReason(message)} />
      </View>
      <MarkdownText source={deferredText} />
      {!isStreaming && <ReplyActions message={message} conversation={conversation} />}
    </Card>
  );
}
