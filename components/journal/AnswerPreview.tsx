import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHasStoredDraft } from '@/lib/features/journal/draft-store';
import { createEditDraft } from '@/lib/features/journal/entry-draft';
import type { AnswerEntry } from '@/lib/features/journal/journal-entry';
import { useLocale } from '@/lib/platform/settings/use-locale';

const PREVIEW_LINE_COUNT = 3;
/** More than fits in those lines. It also bounds the button's accessible name. */
const MAX_PREVIEW_LENGTH = 500;

interface Props {
  answer: AnswerEntry;
  onPress: () => void;
}

export function AnswerPreview({ answer, onPress }: Props): ReactElement {
  const { t, formatDeviceTime } = useLocale();
  const hasUnsavedChanges = useHasStoredDraft(createEditDraft(answer));
  const date = formatDeviceTime(new Date(answer.createdAt), 'medium');
  return (
    <Pressable
      role="button"
      className="mt-2 gap-0.5 rounded-control border border-border bg-page px-3 py-2 active:opacity-70"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="caption" className="flex-1">
          {t(hasUnsavedChanges ? 'journal:answer.changed' : 'journal:answer.written', { date })}
        </Text>
        <Icon name="pencil-outline" size={14} />
      </View>
      <Text numberOfLines={PREVIEW_LINE_COUNT}>{answer.text.slice(0, MAX_PREVIEW_LENGTH)}</Text>
    </Pressable>
  );
}
