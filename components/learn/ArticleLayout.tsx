import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute } from '@/components/navigation/open-route';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Article } from '@/lib/features/learn/articles';
import { getReadingPosition } from '@/lib/features/learn/reading-order';

import { ArticleHero } from './ArticleHero';
import { ArticlePager } from './ArticlePager';
import { ArticleRow } from './ArticleRow';
import { ArticleText } from './ArticleText';
import { FactTable } from './FactTable';

export function ArticleLayout({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('learn');
  const { category } = getReadingPosition(article.id);
  return (
    <View className="gap-5">
      <ArticleHero article={article} />
      <View className="gap-5 md:flex-row md:items-start md:gap-8">
        <View className="md:flex-[3]">
          <ArticleText article={article} />
        </View>
        <View className="gap-5 md:flex-[2]">
          <FactTable facts={article.facts} />
          <RowGroup title={t('article.related')}>
            {article.related.map((related) => (
              <ArticleRow key={related.id} article={related} />
            ))}
          </RowGroup>
        </View>
      </View>
      <ArticlePager previous={article.previous} next={article.next} />
      <Button
        variant="plain"
        icon="library-outline"
        className="-mt-2 max-w-full self-center"
        label={t('article.browse', { category: t(`categories.${category}.name`) })}
        onPress={() => openRoute(`/learn?category=${category}`)}
      />
    </View>
  );
}
