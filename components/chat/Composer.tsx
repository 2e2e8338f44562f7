import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputKeyPressEvent } from 'react-native';

import { Announcement } from '@/components/ui/Announcement';
import { FieldError } from '@/components/ui/FieldError';
import { IconAction } from '@/components/ui/IconAction';
import { setDraft, useChat } from '@/lib/features/chat/chat-store';
import { useSending } from '@/lib/features/chat/sending-store';
import type { QuestionSender } from '@/lib/features/chat/use-question-sender';
import { usePalette } from '@/lib/platform/theme/use-palette';

import { ChartAttachmentButton } from './ChartAttachmentButton';
import { isSendKey } from './is-send-key';
import { StopButton } from './StopButton';

interface Props {
  sender: QuestionSender;
  maxLength: number;
}

export function Composer({ sender, maxLength }: Props): ReactElement {
  const { t } = useTranslation('chat');
  const palette = usePalette();
  const draft = useChat((state) => state.draft);
  const isReplying = useSending((state) => state.activeReply !== null);
  const hasReplyEnded = useSending((state) => !state.activeReply && state.streamedText !== '');

  const text = draft.trim();
  // The input has no `maxLength`, which would silently cut pasted text.
  const isTooLong = text.length > maxLength;
  const isSendDisabled = !sender.canSend || text === '' || isTooLong;

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    if (!isSendDisabled) sender.submitQuestion({ text });
  }

  return (
    <View className="gap-1 px-gutter pb-2 pt-1">
      <Announcement message={hasReplyEnded ? t('message.finished') : undefined} />
      {isTooLong && (
        <FieldError message={t('composer.tooLong', { maxLength, length: text.length })} />
      )}
      <View className="rounded-sheet border border-line bg-card p-1 web:focus-within:border-accent">
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          placeholderTextColor={palette.muted}
          style={{ color: palette.foreground }}
          value={draft}
          onChangeText={setDraft}
          onKeyPress={handleKeyPress}
          className="max-h-[116px] min-h-target rounded-card px-2.5 pb-2 pt-3 font-regular text-[1rem] web:outline-none web:[field-sizing:content]"
        />
        <View className="flex-row items-center gap-1">
          <View className="flex-1 items-start">
            <ChartAttachmentButton />
          </View>
          {isReplying ? (
            <StopButton />
          ) : (
            <>
              <IconAction
                icon="eye-outline"
                color="accent"
                label={t('composer.review')}
                disabled={isSendDisabled}
                onPress={() => sender.submitQuestion({ text }, { isReviewForced: true })}
              />
              <IconAction
                icon="arrow-up-outline"
                color="onAction"
                className="rounded-card bg-action"
                label={t('composer.send')}
                disabled={isSendDisabled}
                onPress={() => sender.submitQuestion({ text })}
              />
            </>
          )}
        </View>
      </View>
    </View>
  );
}
