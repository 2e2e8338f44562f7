import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IncompleteBadge } from '@/components/saved/IncompleteBadge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Message } from '@/lib/contract/records';
import { useSending } from '@/lib/features/chat/sending-store';
import type { QuestionSender } from '@/lib/features/chat/use-question-sender';
import { usePalette } from '@/lib/platform/theme/use-palette';

interface Props {
  message: Message;
  sender: QuestionSender;
}

function RetryButton({ message, sender }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      className="self-end"
      icon="refresh-outline"
      label={t('actions.retry')}
      disabled={!sender.canSend}
      onPress={() => sender.submitQuestion(message)}
    />
  );
}

function FailureNotice({ message, sender }: Props): ReactElement {
  const { t } = useTranslation('chat');
  const reason = t(`failures.${message.failureReason ?? 'unknown'}`);
  const paragraphs: string[] = [t('message.failed', { reason })];
  // A provider's filter also refuses messages about self-harm, so the model cannot point to help.
  if (message.failureReason === 'refused') paragraphs.push(t('message.findingHelp'));
  return (
    <Notice tone="danger" message={paragraphs.join('\n\n')}>
      <RetryButton message={message} sender={sender} />
    </Notice>
  );
}

function WaitingIndicator(): ReactElement | null {
  const { t } = useTranslation('chat');
  const palette = usePalette();
  const isWaiting = useSending((state) => state.activeReply !== null && !state.streamedText.trim());
  if (!isWaiting) return null;
  return (
    <View role="status" className="flex-row items-center gap-2 py-2">
      <ActivityIndicator aria-hidden color={palette.accent} />
      <Text variant="muted" className="flex-1">
        {t('message.waiting')}
      </Text>
    </View>
  );
}

export function QuestionBubble({ message, sender }: Props): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View className="gap-2">
      <View className="items-end gap-1">
        <View className="max-w-[85%] rounded-sheet rounded-br-[4px] bg-heroStart px-4 pb-2 pt-2.5">
          <Text variant="prose" selectable className="text-onHero">
            {message.text}
          </Text>
        </View>
        {message.attachedContext ? (
          <Text variant="caption">{t('message.sentWithChart')}</Text>
        ) : null}
        {message.status === 'stopped' && (
          <View className="flex-row flex-wrap items-center justify-end gap-2">
            <IncompleteBadge reason="stopped" />
            <RetryButton message={message} sender={sender} />
          </View>
        )}
      </View>
      {message.status === 'sending' && <WaitingIndicator />}
      {message.status === 'failed' && <FailureNotice message={message} sender={sender} />}
    </View>
  );
}
