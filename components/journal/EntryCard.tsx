import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { SavedText } from '@/components/saved/SavedText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import { createEditDraft, type EntryDraft } from '@/lib/features/journal/entry-draft';
import { getEntryHeading, type ListedEntry } from '@/lib/features/journal/journal-entry';
import { useLocale } from '@/lib/platform/settings/use-locale';

interface Props {
  entry: ListedEntry;
  onEdit: (draft: EntryDraft) => void;
  onDelete: (entry: ListedEntry) => void;
}

export function EntryCard({ entry, onEdit, onDelete }: Props): ReactElement {
  const { t, formatCalendarDate, formatDeviceTime } = useLocale();
  const heading = getEntryHeading(entry);
  const isAnswer = entry.kind === 'answer';
  return (
    <Card role="article" aria-label={heading} className="mt-3 gap-2 pb-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={t(`journal:kinds.${entry.kind}`)} tone={isAnswer ? 'accent' : 'action'} />
        <Text variant="caption">
          {isAnswer
            ? formatDeviceTime(new Date(entry.createdAt), 'medium')
            : formatCalendarDate(entry.date, 'medium')}
        </Text>
      </View>
      <View>
        <Text variant="subheading" role="heading" aria-level={2}>
          {heading}
        </Text>
        <Text variant="caption">
          {isAnswer ? entry.title : (entry.profileName ?? t('journal:entry.noProfile'))}
        </Text>
      </View>
      {entry.text !== '' && <SavedText text={entry.text} />}
      <View className="-mx-2 flex-row items-center justify-end">
        {isAnswer && (
          <Button
            variant="plain"
            className="mr-auto shrink"
            icon="arrow-redo-outline"
            label={t('saved:open')}
            aria-label={t('saved:openItem', { title: entry.title })}
            onPress={() => openRoute(entry.refId as Href)}
          />
        )}
        <IconAction
          icon="pencil-outline"
          color="muted"
          label={t('journal:entry.edit', { heading })}
          onPress={() => onEdit(createEditDraft(entry))}
        />
        <IconAction
          icon="trash-outline"
          color="muted"
          label={t('journal:entry.delete', { heading })}
          onPress={() => onDelete(entry)}
        />
      </View>
    </Card>
  );
}
