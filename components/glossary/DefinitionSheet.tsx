import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { getGlossaryEntry } from '@/lib/features/learn/glossary';
import { getTermName } from '@/lib/features/learn/term-names';
import { useContent } from '@/lib/platform/query/use-content';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { ArticleLink } from './ArticleLink';

interface Props {
  term: TermId;
  onClose: () => void;
}

export function DefinitionSheet({ term, onClose }: Props): ReactElement {
  const { t } = useTranslation('learn');
  const locale = useLocale();
  const glossaryQuery = useContent('glossary');
  return (
    <Sheet title={getTermName(term, locale)} onClose={onClose}>
      <QueryContent query={glossaryQuery} skeletonHeight={140}>
        {(glossary) => {
          const { otherNames, definition, articleId } = getGlossaryEntry(term, glossary, locale);
          return (
            <>
              {otherNames.length > 0 && <Text variant="muted">{otherNames.join(' · ')}</Text>}
              <Text variant="prose">{definition}</Text>
              <ArticleLink article={articleId} label={t('glossary.readMore')} />
            </>
          );
        }}
      </QueryContent>
    </Sheet>
  );
}
