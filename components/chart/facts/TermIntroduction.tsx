import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArticleLink } from '@/components/glossary/ArticleLink';
import { GlyphTile } from '@/components/glyphs/GlyphTile';
import { QueryContent } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import type { TermId } from '@/lib/features/glossary/term-ids';
import { getGlossaryEntry } from '@/lib/features/learn/glossary';
import { useContent } from '@/lib/platform/query/use-content';
import { useLocale } from '@/lib/platform/settings/use-locale';

/** A term's definition and article link, beside the glyph given as `children`. */
export function TermIntroduction({
  term,
  children,
}: PropsWithChildren<{ term: TermId }>): ReactElement {
  const { t } = useTranslation('learn');
  const locale = useLocale();
  return (
    <View className="flex-row items-start gap-3 border-b border-border pb-1">
      <GlyphTile>{children}</GlyphTile>
      <View className="flex-1">
        <QueryContent query={useContent('glossary')} skeletonHeight={84}>
          {(glossary) => {
            const { definition, articleId } = getGlossaryEntry(term, glossary, locale);
            return (
              <>
                <Text>{definition}</Text>
                <ArticleLink article={articleId} label={t('glossary.readMore')} />
              </>
            );
          }}
        </QueryContent>
      </View>
    </View>
  );
}
