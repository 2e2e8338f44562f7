import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconAction } from '@/components/ui/IconAction';
import type { Conversation } from '@/lib/contract/records';
import { openConversation } from '@/lib/features/chat/chat-store';
import type { MessageRange } from '@/lib/features/chat/message-repository';
import { useSending } from '@/lib/features/chat/sending-store';
import { useInitialRange, useMessagePage } from '@/lib/features/chat/use-message-page';
import type { QuestionSender } from '@/lib/features/chat/use-question-sender';

import { PendingQuery } from './PendingQuery';
import { QuestionBubble } from './QuestionBubble';
import { ReplyCard } from './ReplyCard';
import { useFollowingScroll } from './use-following-scroll';

interface Props {
  conversation: Conversation;
  focusedMessageId: string | null;
  sender: QuestionSender;
}

/** Paged instead of virtualised: following a growing reply needs exact content heights. */
function MessageList({
  conversation,
  focusedMessageId,
  sender,
  initialRange,
}: Props & { initialRange: MessageRange }): ReactElement {
  const { t } = useTranslation('chat');
  const { page, extendRange } = useMessagePage(conversation.id, initialRange);
  const { scrollViewProps, isScrolledUp, followEnd, holdPosition } = useFollowingScroll(
    focusedMessageId === null,
  );

  const handleSend = useEffectEvent(followEnd);
  useEffect(
    () =>
      useSending.subscribe((state, previousState) => {
        if (state.activeReply && !previousState.activeReply) handleSend();
      }),
    [],
  );

  if (!page.data) return <PendingQuery query={page} />;
  const { messages, earlierCount, laterCount } = page.data;

  function loadPage(edge: 'start' | 'end'): void {
    holdPosition(edge);
    extendRange(edge);
  }

  return (
    <View className="flex-1">
      <ScrollView
        {...scrollViewProps}
        role="region"
        aria-label={t('message.list')}
        tabIndex={0}
        contentContainerClassName="gap-3 p-gutter"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        {earlierCount > 0 && (
          <Button variant="plain" label={t('message.earlier')} onPress={() => loadPage('start')} />
        )}
        {messages.map((message) =>
          message.role === 'user' ? (
            <QuestionBubble key={message.id} message={message} sender={sender} />
          ) : (
            <ReplyCard
              key={message.id}
              message={message}
              conversation={conversation}
              isFocused={message.id === focusedMessageId}
            />
          ),
        )}
        {laterCount > 0 && (
          <Button variant="plain" label={t('message.later')} onPress={() => loadPage('end')} />
        )}
      </ScrollView>
      {(isScrolledUp || laterCount > 0) && (
        <IconAction
          icon="arrow-down-outline"
          color="accent"
          className="absolute bottom-2 self-center rounded-full border border-line bg-card"
          label={t('message.latest')}
          onPress={() => (laterCount > 0 ? openConversation(conversation.id) : followEnd())}
        />
      )}
    </View>
  );
}

export function ConversationView(props: Props): ReactElement {
  const initialRange = useInitialRange(props.conversation.id, props.focusedMessageId);
  if (!initialRange.data) return <PendingQuery query={initialRange} />;
  return <MessageList {...props} initialRange={initialRange.data} />;
}
