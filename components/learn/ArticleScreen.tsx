import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnknownRouteScreen } from '@/components/errors/UnknownRouteScreen';
import { DetailFrame } from '@/components/navigation/DetailFrame';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { isArticleId } from '@/lib/features/glossary/term-ids';
import { useArticleLibrary } from '@/lib/features/learn/use-article-library';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ArticleLayout } from './ArticleLayout';

export function ArticleScreen(): ReactElement {
  const { t } = useTranslation('learn');
  const { id } = useLocalSearchParams();
  const locale = useLocale();
  const libraryQuery = useArticleLibrary();
  if (!isArticleId(id)) return <UnknownRouteScreen />;

  return (
    <DetailFrame title={libraryQuery.data?.getArticlePreview(id, locale).title ?? t('title')}>
      <Screen width="page">
        <QueryContent query={libraryQuery} skeletonHeight={420}>
          {(library) => <ArticleLayout article={library.getArticle(id, locale)} />}
        </QueryContent>
      </Screen>
    </DetailFrame>
  );
}
