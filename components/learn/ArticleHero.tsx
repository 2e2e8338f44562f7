import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Article } from '@/lib/learn/articles';
import { getReadingPosition } from '@/lib/learn/reading-order';
import { CORNER_RADII } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/use-palette';

import { ArticleEmblem } from './ArticleEmblem';

export function ArticleHero({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('learn');
  const palette = usePalette();
  const { category, position, articleCount } = getReadingPosition(article.id);
  return (
    <LinearGradient
      colors={[palette.heroStart, palette.heroEnd]}
      style={{ borderRadius: CORNER_RADII.card }}
    >
      <View className="flex-row items-center gap-4 p-4 md:p-6">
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
        <View className="h-[72px] w-[72px] items-center justify-center rounded-full border border-onHeroAccent">
          <ArticleEmblem id={article.id} size={40} color="onHeroAccent" />
        </View>
      </View>
    </LinearGradient>
  );
}
