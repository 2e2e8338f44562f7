import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveToggle } from '@/components/saved/SaveToggle';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { MAX_TEXT_LENGTH, type Conversation, type Message } from '@/lib/contract/records';
import { getIncompleteReason } from '@/lib/features/chat/incomplete-reason';
import { convertToPlainText } from '@/lib/features/chat/parse-markdown';
import { useServices } from '@/lib/platform/services/services-context';
import { showToast } from '@/lib/platform/toast/toast-store';

import { ReportButton } from './ReportButton';

const COPIED_LABEL_DURATION_MS = 2000;

function CopyButton({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('chat');
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('message.copied') : undefined);

  useEffect(() => {
    if (!isCopied) return;
    const timeout = setTimeout(() => setIsCopied(false), COPIED_LABEL_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isCopied]);

  async function copyText(): Promise<void> {
    try {
      await clipboard.copyText(text);
      setIsCopied(true);
    } catch {
      showToast({ message: t('message.copyFailed') });
    }
  }

  return (
    <Button
      variant="plain"
      icon={isCopied ? 'checkmark-outline' : 'copy-outline'}
      label={t(isCopied ? 'message.copied' : 'message.copy')}
      onPress={copyText}
    />
  );
}

interface Props {
  message: Message;
  conversation: Conversation;
}

export function ReplyActions({ message, conversation }: Props): ReactElement {
  const plainText = convertToPlainText(message.text);
  const savedItem = {
    sourceType: 'ai',
    refId: `/chat?conversation=${conversation.id}&message=${message.id}`,
    title: conversation.title,
    text: plainText.slice(0, MAX_TEXT_LENGTH),
    incompleteReason:
      plainText.length > MAX_TEXT_LENGTH ? 'truncated' : getIncompleteReason(message),
  } as const;
  return (
    <View className="-mx-2.5 -mb-3 -mt-1 flex-row flex-wrap items-center">
      <SaveToggle item={savedItem} />
      <CopyButton text={plainText} />
      <ReportButton message={message} conversation={conversation} />
    </View>
  );
}
