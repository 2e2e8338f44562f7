import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveToggle } from '@/components/saved/SaveToggle';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Article } from '@/lib/features/learn/articles';

import { ArticleFigure } from './figures/ArticleFigure';

export function ArticleText({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <View className="gap-5">
      <View className="gap-1">
        <View className="-mr-2 -mt-2.5 flex-row flex-wrap items-center justify-between">
          <SourceBadge source="editorial" />
          <SaveToggle
            item={{
              sourceType: 'editorial',
              refId: `/learn/${article.id}`,
              title: article.title,
              text: article.introduction,
            }}
          />
        </View>
        <Text variant="prose" selectable>
          {article.introduction}
        </Text>
      </View>
      <ArticleFigure id={article.id} />
      {article.sections.map(({ heading, text }) => (
        <View key={heading} className="gap-1">
          <Text variant="heading">{heading}</Text>
          <Text variant="prose" selectable>
            {text}
          </Text>
        </View>
      ))}
      <Card className="gap-1 bg-actionTint">
        <Text variant="eyebrow" className="text-actionText">
          {t('article.question')}
        </Text>
        <Text variant="subheading">{article.question}</Text>
      </Card>
    </View>
  );
}
