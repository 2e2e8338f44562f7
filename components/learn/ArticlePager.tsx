import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { blockSecondTap } from '@/components/ui/double-tap';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { Article, ArticlePreview } from '@/lib/features/learn/articles';
import { mergeClasses } from '@/lib/platform/theme/merge-classes';

const DIRECTION_STYLES = {
  previous: { icon: 'chevron-back-outline', row: 'flex-row', text: 'text-left' },
  next: { icon: 'chevron-forward-outline', row: 'flex-row-reverse', text: 'text-right' },
} as const;

interface PagerButtonProps {
  direction: keyof typeof DIRECTION_STYLES;
  article: ArticlePreview;
}

function PagerButton({ direction, article }: PagerButtonProps): ReactElement {
  const { t } = useTranslation('learn');
  const isLargeText = useIsLargeText();
  const { icon, row, text } = DIRECTION_STYLES[direction];
  return (
    <Pressable
      role="button"
      aria-label={t(`article.${direction}Label`, { title: article.title })}
      onPress={() => {
        blockSecondTap();
        // Replacing keeps Back one step from the list, however many articles were paged through.
        router.replace(`/learn/${article.id}`);
      }}
      className={mergeClasses('active:opacity-60', isLargeText ? 'w-full' : 'flex-1')}
    >
      <Card className={mergeClasses('grow items-center gap-2 p-3', row)}>
        <Icon name={icon} size={16} />
        <View className="flex-1">
          <Text variant="eyebrow" className={text}>
            {t(`article.${direction}`)}
          </Text>
          <Text variant="label" className={text}>
            {article.title}
          </Text>
        </View>
      </Card>
    </Pressable>
  );
}

export function ArticlePager({ previous, next }: Pick<Article, 'previous' | 'next'>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {previous && <PagerButton direction="previous" article={previous} />}
      {next && <PagerButton direction="next" article={next} />}
    </View>
  );
}
