import type { Content } from '@/content/languages';
import { isSubjectId, type ArticleId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

import { listDerivedLinks } from './derived-links';
import { buildCalculatedFacts } from './facts/calculated-facts';
import type { ArticleFact } from './facts/fact';
import { getGlossaryEntry } from './glossary';
import { getReadingPosition } from './reading-order';
import { getSubject } from './subjects';
import { getTermName } from './term-names';

export type LearnContent = Pick<Content, 'articles' | 'glossary'>;

export interface ArticlePreview {
  id: ArticleId;
  title: string;
  summary: string;
}

export interface Article extends ArticlePreview {
  otherNames: string[];
  introduction: string;
  sections: { heading: string; text: string }[];
  question: string;
  facts: ArticleFact[];
  related: ArticlePreview[];
  previous: ArticlePreview | undefined;
  next: ArticlePreview | undefined;
}

export function getArticlePreview(
  id: ArticleId,
  { articles }: LearnContent,
  locale: Locale,
): ArticlePreview {
  const title = isSubjectId(id) ? getTermName(id, locale) : articles[id].title;
  return { id, title, summary: articles[id].summary };
}

/** Facts that the calculation does not hold, such as a symbol or a deity. */
export function getEditorialFacts(id: ArticleId, { articles }: LearnContent): ArticleFact[] {
  return Object.entries<string>(articles[id].facts).map(([label, value]) => ({ label, value }));
}

function listRelatedIds(id: ArticleId, { articles }: LearnContent): ArticleId[] {
  const derivedLinks = isSubjectId(id) ? listDerivedLinks(getSubject(id)) : [];
  // JSON strings are not typed as ids; the content tests check that each one resolves.
  return [...new Set([...derivedLinks, ...(articles[id].related as ArticleId[])])];
}

export function getArticle(id: ArticleId, content: LearnContent, locale: Locale): Article {
  const { introduction, sections, question } = content.articles[id];
  const { previousId, nextId } = getReadingPosition(id);
  return {
    ...getArticlePreview(id, content, locale),
    otherNames: isSubjectId(id) ? getGlossaryEntry(id, content.glossary, locale).otherNames : [],
    introduction,
    sections,
    question,
    facts: [...getEditorialFacts(id, content), ...buildCalculatedFacts(id, locale)],
    related: listRelatedIds(id, content).map((relatedId) =>
      getArticlePreview(relatedId, content, locale),
    ),
    previous: previousId && getArticlePreview(previousId, content, locale),
    next: nextId && getArticlePreview(nextId, content, locale),
  };
}
