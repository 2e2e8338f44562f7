import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import {
  ARTICLE_IDS_BY_CATEGORY,
  CATEGORY_IDS,
  type CategoryId,
} from '@/lib/features/glossary/term-ids';
import type { ArticleLibrary } from '@/lib/features/learn/library';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ArticleGrid } from './ArticleGrid';

interface Props {
  library: ArticleLibrary;
  category: CategoryId;
  onChange: (category: CategoryId) => void;
}

export function CategoryBrowser({ library, category, onChange }: Props): ReactElement {
  const { t } = useTranslation('learn');
  const locale = useLocale();
  const options = CATEGORY_IDS.map((value) => ({ value, label: t(`categories.${value}.name`) }));
  const articles = ARTICLE_IDS_BY_CATEGORY[category].map((id) =>
    library.getArticlePreview(id, locale),
  );
  return (
    <>
      <ChipGroup
        label={t('categoryLabel')}
        options={options}
        value={category}
        onChange={onChange}
      />
      <Text variant="muted">{t(`categories.${category}.description`)}</Text>
      <ArticleGrid articles={articles} />
    </>
  );
}
