import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import type { Article } from '@/lib/learn/articles';

import { ArticleHero } from './ArticleHero';
import { ArticlePager } from './ArticlePager';
import { ArticleRow } from './ArticleRow';
import { ArticleText } from './ArticleText';
import { FactTable } from './FactTable';

export function ArticleLayout({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('learn');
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
    </View>
  );
}
