import type { ReactElement } from 'react';

import { openArticle } from '@/components/glossary/open-article';
import { GlyphTile } from '@/components/glyphs/GlyphTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ArticlePreview } from '@/lib/features/learn/articles';

import { ArticleEmblem } from './ArticleEmblem';

export function ArticleRow({ article }: { article: ArticlePreview }): ReactElement {
  return (
    <ListRow
      label={article.title}
      description={article.summary}
      leading={
        <GlyphTile>
          <ArticleEmblem id={article.id} size={22} color="accent" />
        </GlyphTile>
      }
      onPress={() => openArticle(article.id)}
    />
  );
}
