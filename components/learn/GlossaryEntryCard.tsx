import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { openArticle } from '@/components/glossary/open-article';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { GlossaryEntry } from '@/lib/features/learn/glossary';

export function GlossaryEntryCard({ entry }: { entry: GlossaryEntry }): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <Pressable
      role="button"
      accessibilityHint={t('glossary.entryHint')}
      onPress={() => openArticle(entry.articleId)}
      className="active:opacity-60"
    >
      <Card className="flex-row items-center py-3">
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="subheading">{entry.name}</Text>
            <Text variant="muted" className="shrink">
              {entry.otherNames.join(' · ')}
            </Text>
          </View>
          <Text>{entry.definition}</Text>
        </View>
        <Icon name="chevron-forward-outline" size={16} color="muted" />
      </Card>
    </Pressable>
  );
}
