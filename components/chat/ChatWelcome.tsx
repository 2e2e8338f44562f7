import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useAttachedProfile } from '@/lib/features/chat/chat-profile';
import type { QuestionSender } from '@/lib/features/chat/use-question-sender';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

/** In a shorter window the icon would push the suggestions out of view. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 740;

function SuggestedQuestions({ sender }: { sender: QuestionSender }): ReactElement {
  const { t } = useTranslation('chat');
  const suggestionsKey = useAttachedProfile() ? 'chartSuggestions' : 'generalSuggestions';
  const hasRoomForIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <View className="gap-2">
      <View className="mb-3 items-center gap-2">
        {hasRoomForIcon && (
          <View className="h-[56px] w-[56px] items-center justify-center rounded-full bg-actionTint">
            <Icon name="sparkles-outline" size={26} color="actionText" />
          </View>
        )}
        <Text variant="heading" className="text-center">
          {t('welcome.title')}
        </Text>
        <Text variant="muted" className="w-full max-w-[420px] text-center">
          {t('welcome.message')}
        </Text>
      </View>
      <Text variant="eyebrow">{t('welcome.suggestionsTitle')}</Text>
      {t(`welcome.${suggestionsKey}`, { returnObjects: true }).map((text) => (
        <Pressable
          key={text}
          role="button"
          disabled={!sender.canSend}
          onPress={() => sender.submitQuestion({ text })}
          className={mergeClasses(
            'min-h-target flex-row items-center gap-3 rounded-card border border-border bg-card px-4 py-3 active:opacity-60',
            !sender.canSend && 'opacity-60',
          )}
        >
          <Text className="flex-1 pt-[2px]">{text}</Text>
          <Icon name="arrow-forward-outline" size={16} />
        </Pressable>
      ))}
    </View>
  );
}

interface Props {
  sender: QuestionSender;
  isUnavailable: boolean;
  /** True when a link from Saved points to a conversation that has been deleted. */
  isLinkBroken: boolean;
}

export function ChatWelcome({ sender, isUnavailable, isLinkBroken }: Props): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow justify-center gap-4 p-gutter"
      keyboardShouldPersistTaps="handled"
    >
      {isLinkBroken && <Notice message={t('welcome.deleted')} />}
      {isUnavailable ? (
        <RowGroup>
          <ListRow
            icon="book-outline"
            label={t('welcome.openLearn')}
            description={t('welcome.unavailableMessage')}
            onPress={() => openRoute('/learn')}
          />
        </RowGroup>
      ) : (
        <SuggestedQuestions sender={sender} />
      )}
    </ScrollView>
  );
}
