import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { ChatConnection } from '@/lib/contract/chat';
import type { Conversation } from '@/lib/contract/records';
import { useAttachedProfile, useProfileName } from '@/lib/features/chat/chat-profile';
import { openConversation } from '@/lib/features/chat/chat-store';
import type { ChatAvailability } from '@/lib/features/chat/use-chat-availability';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

import { HistorySheet } from './HistorySheet';
import { UnavailableNotice } from './UnavailableNotice';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

const LOW_REMAINING_COUNT = 3;

function ConnectionStatus({ connection }: { connection: ChatConnection | null }): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View className="flex-row items-center gap-2">
      <View
        className={mergeClasses(
          'mx-0.5 mb-[2px] h-2 w-2 rounded-full border',
          connection ? 'border-accent bg-accent' : 'border-muted bg-page',
        )}
      />
      <Text variant="caption" className="flex-1 font-strong text-foreground">
        {connection
          ? t('status.connected', { provider: connection.provider, model: connection.model })
          : t('status.checking')}
      </Text>
    </View>
  );
}

function ChartOwner({ conversation }: Pick<Props, 'conversation'>): ReactElement | null {
  const { t } = useTranslation('chat');
  const attachedName = useAttachedProfile()?.name;
  const name = useProfileName(conversation?.profileId ?? null) ?? attachedName;
  if (!name) return null;
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="person-outline" size={12} />
      <Text variant="caption" className="flex-1 font-strong text-foreground">
        {t('chartOwner', { name })}
      </Text>
    </View>
  );
}

interface Props {
  availability: ChatAvailability;
  conversation: Conversation | null;
}

export function ChatHeader({ availability, conversation }: Props): ReactElement {
  const { t } = useTranslation('chat');
  const isLargeText = useIsLargeText();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { connection, unavailability } = availability;

  const remainingBadge = connection && (
    <Badge
      className="px-2"
      label={t('remaining', { count: connection.remainingCount })}
      tone={connection.remainingCount <= LOW_REMAINING_COUNT ? 'action' : 'neutral'}
    />
  );

  return (
    // With large text the header scrolls, so that it cannot crowd out the messages.
    <View
      className={mergeClasses(
        'border-b border-border',
        isLargeText && !unavailability ? 'max-h-[33%]' : 'max-h-[55%]',
      )}
    >
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        <View className="gap-1 px-gutter pb-2 pt-1">
          <View className="-mb-1 -mr-2.5 flex-row items-center">
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
              <Text variant="title" className="pt-[3px]">
                {t('title')}
              </Text>
              {!isLargeText && remainingBadge}
            </View>
            <IconAction
              icon="time-outline"
              color="accent"
              label={t('history.title')}
              onPress={() => setIsHistoryOpen(true)}
            />
            <IconAction
              icon="create-outline"
              color="accent"
              label={t('newConversation')}
              disabled={!conversation}
              onPress={() => openConversation(null)}
            />
          </View>
          {unavailability ? (
            <UnavailableNotice {...availability} unavailability={unavailability} />
          ) : (
            <ConnectionStatus connection={connection} />
          )}
          <ChartOwner conversation={conversation} />
          {isLargeText && remainingBadge}
          {!isKeyboardVisible && <Text variant="caption">{t('disclaimer')}</Text>}
        </View>
      </ScrollView>
      {isHistoryOpen && <HistorySheet onClose={() => setIsHistoryOpen(false)} />}
    </View>
  );
}
