import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { blockSecondTap } from '@/components/ui/double-tap';
import { IconAction } from '@/components/ui/IconAction';
import { Text } from '@/components/ui/Text';
import type { SavedItem } from '@/lib/contract/records';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { IncompleteBadge } from './IncompleteBadge';
import { SavedText } from './SavedText';
import { SourceBadge } from './SourceBadge';

interface Props {
  item: SavedItem;
  onDelete: (refId: string) => void;
}

export function SavedItemCard({ item, onDelete }: Props): ReactElement {
  const { t } = useTranslation('saved');
  const { formatDeviceTime } = useLocale();
  return (
    <Card className="mt-3 gap-2 pb-1">
      <View className="flex-row flex-wrap items-center gap-2">
        <SourceBadge source={item.sourceType} />
        <IncompleteBadge reason={item.incompleteReason} />
        <Text variant="caption" className="ml-auto">
          {formatDeviceTime(new Date(item.savedAt), 'medium')}
        </Text>
      </View>
      <Text variant="heading">{item.title}</Text>
      <SavedText text={item.text} />
      <View className="-mx-2 flex-row items-center justify-between">
        <Button
          variant="plain"
          className="shrink"
          icon="arrow-redo-outline"
          label={t('open')}
          aria-label={t('openItem', { title: item.title })}
          onPress={() => openRoute(item.refId as Href)}
        />
        <IconAction
          icon="trash-outline"
          color="muted"
          label={t('deleteItem', { title: item.title })}
          onPress={() => {
            blockSecondTap();
            onDelete(item.refId);
          }}
        />
      </View>
    </Card>
  );
}
