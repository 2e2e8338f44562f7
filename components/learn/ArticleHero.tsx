import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import type { Article } from '@/lib/features/learn/articles';
import { getReadingPosition } from '@/lib/features/learn/reading-order';

import { ArticleEmblem } from './ArticleEmblem';

export function ArticleHero({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('learn');
  const isLargeText = useIsLargeText();
  const { category, position, articleCount } = getReadingPosition(article.id);
  return (
    <GradientCard>
      <View className="flex-row items-center gap-4 md:p-2">
        <View className="flex-1 gap-1">
          <Text variant="eyebrow" className="text-onHeroAccent">
            {t('article.position', {
              category: t(`categories.${category}.name`),
              position,
              articleCount,
            })}
          </Text>
          <Text variant="heading" className="text-onHero">
            {article.summary}
          </Text>
          {article.otherNames.length > 0 && (
            <Text className="text-onHero">{article.otherNames.join(' · ')}</Text>
          )}
        </View>
        {!isLargeText && (
          <View className="h-[72px] w-[72px] items-center justify-center rounded-full border border-onHeroAccent">
            <ArticleEmblem id={article.id} size={40} color="onHeroAccent" />
          </View>
        )}
      </View>
    </GradientCard>
  );
}
