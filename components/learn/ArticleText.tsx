import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnswerControl } from '@/components/journal/AnswerControl';
import { SharePassageButton } from '@/components/picture/SharePassageButton';
import { SaveToggle } from '@/components/saved/SaveToggle';
import { SourceBadge } from '@/components/saved/SourceBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Article } from '@/lib/features/learn/articles';

import { ArticleFigure } from './figures/ArticleFigure';

export function ArticleText({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation(['learn', 'common']);
  const { title, introduction, question } = article;
  const refId = `/learn/${article.id}`;
  return (
    <View className="gap-5">
      <View className="gap-1">
        <View className="-mr-2 -mt-2.5 flex-row flex-wrap items-center justify-between">
          <SourceBadge source="editorial" />
          <View className="flex-row items-center">
            <SaveToggle item={{ sourceType: 'editorial', refId, title, text: introduction }} />
            <SharePassageButton
              subject={t('common:navigation.learn')}
              headline={title}
              text={introduction}
              question={question}
            />
          </View>
        </View>
        <Text variant="prose" selectable>
          {introduction}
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
      <Card className="gap-1 bg-actionTint pb-1">
        <Text variant="eyebrow" className="text-actionText">
          {t('article.question')}
        </Text>
        <Text variant="subheading">{question}</Text>
        <AnswerControl refId={refId} title={title} question={question} />
      </Card>
    </View>
  );
}
