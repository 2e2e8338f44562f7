import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { ArticlePreview } from '@/lib/features/learn/articles';

import { ArticleRow } from './ArticleRow';

/** One column on phones, two from the `md` breakpoint. */
export function ArticleGrid({ articles }: { articles: ArticlePreview[] }): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {articles.map((article) => (
        <View key={article.id} className="w-full p-1 md:w-1/2">
          <Card className="grow justify-center p-0">
            <ArticleRow article={article} />
          </Card>
        </View>
      ))}
    </View>
  );
}
