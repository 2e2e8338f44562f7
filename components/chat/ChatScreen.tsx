import type { ReactElement } from 'react';
import { View } from 'react-native';

import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { useBottomInset } from '@/components/ui/use-bottom-inset';
import { DEFAULT_MAX_LENGTHS } from '@/lib/contract/chat';
import { useConversationSelection } from '@/lib/features/chat/conversation-selection';
import { useChatAvailability } from '@/lib/features/chat/use-chat-availability';
import { useChatLink } from '@/lib/features/chat/use-chat-link';
import { useOpenConversation } from '@/lib/features/chat/use-conversations';
import { useQuestionSender } from '@/lib/features/chat/use-question-sender';

import { ChatHeader } from './ChatHeader';
import { ChatWelcome } from './ChatWelcome';
import { Composer } from './Composer';
import { ConversationView } from './ConversationView';
import { PendingQuery } from './PendingQuery';
import { ReviewSheet } from './ReviewSheet';

export function ChatScreen(): ReactElement {
  useChatLink();
  const availability = useChatAvailability();
  const sender = useQuestionSender(availability);
  const conversation = useOpenConversation();
  const { conversationId, focusedMessageId } = useConversationSelection();
  const marginBottom = useBottomInset();
  const maxLengths = availability.connection?.maxLengths ?? DEFAULT_MAX_LENGTHS;
  const { exchangeInReview } = sender;

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1, marginBottom }}>
      <View className="w-full max-w-column flex-1 self-center">
        <ChatHeader availability={availability} conversation={conversation.data ?? null} />
        {conversation.data === undefined && <PendingQuery query={conversation} />}
        {conversation.data === null && (
          <ChatWelcome
            sender={sender}
            isUnavailable={availability.unavailability !== null}
            isLinkBroken={conversationId !== null && focusedMessageId !== null}
          />
        )}
        {conversation.data && (
          <ConversationView
            key={`${conversation.data.id} ${focusedMessageId}`}
            conversation={conversation.data}
            focusedMessageId={focusedMessageId}
            sender={sender}
          />
        )}
        <Composer sender={sender} maxLength={maxLengths.text} />
      </View>
      {exchangeInReview && (
        <ReviewSheet
          exchange={exchangeInReview}
          onSend={() => sender.confirmExchange(exchangeInReview)}
          onCancel={sender.cancelReview}
        />
      )}
    </KeyboardAvoidingView>
  );
}
