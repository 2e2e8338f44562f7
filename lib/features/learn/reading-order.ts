import {
  ARTICLE_IDS,
  ARTICLE_IDS_BY_CATEGORY,
  CATEGORY_IDS,
  type ArticleId,
  type CategoryId,
} from '@/lib/features/glossary/term-ids';

interface ReadingPosition {
  category: CategoryId;
  /** Counted from 1 within the category. */
  position: number;
  articleCount: number;
  /** The neighbours continue across categories; only the first and last articles lack one. */
  previousId: ArticleId | undefined;
  nextId: ArticleId | undefined;
}

const CATEGORY_POSITIONS = CATEGORY_IDS.flatMap((category) =>
  ARTICLE_IDS_BY_CATEGORY[category].map((_id, index, ids) => ({
    category,
    position: index + 1,
    articleCount: ids.length,
  })),
);

export function getReadingPosition(id: ArticleId): ReadingPosition {
  const index = ARTICLE_IDS.indexOf(id);
  return {
    ...CATEGORY_POSITIONS[index],
    previousId: ARTICLE_IDS[index - 1],
    nextId: ARTICLE_IDS[index + 1],
  };
}
