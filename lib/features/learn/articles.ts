import basics from '@/content/en/learn/articles/basics.json';
import dashas from '@/content/en/learn/articles/dashas.json';
import houses from '@/content/en/learn/articles/houses.json';
import nakshatras from '@/content/en/learn/articles/nakshatras.json';
import planets from '@/content/en/learn/articles/planets.json';
import signs from '@/content/en/learn/articles/signs.json';
import techniques from '@/content/en/learn/articles/techniques.json';
import { isSubjectId, type ArticleId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

import { listDerivedLinks } from './derived-links';
import { buildCalculatedFacts } from './facts/calculated-facts';
import type { ArticleFact } from './facts/fact';
import { getGlossaryEntry } from './glossary';
import { getReadingPosition } from './reading-order';
import { getSubject } from './subjects';
import { getTermName } from './term-names';

const CONTENT = {
  ...basics,
  ...signs,
  ...planets,
  ...houses,
  ...nakshatras,
  ...dashas,
  ...techniques,
};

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

export function getArticlePreview(id: ArticleId, locale: Locale): ArticlePreview {
  const title = isSubjectId(id) ? getTermName(id, locale) : CONTENT[id].title;
  return { id, title, summary: CONTENT[id].summary };
}

/** Facts that the calculation does not hold, such as a symbol or a deity. */
export function getEditorialFacts(id: ArticleId): ArticleFact[] {
  return Object.entries<string>(CONTENT[id].facts).map(([label, value]) => ({ label, value }));
}

function listRelatedIds(id: ArticleId): ArticleId[] {
  const derivedLinks = isSubjectId(id) ? listDerivedLinks(getSubject(id)) : [];
  // JSON strings are not typed as ids; the content tests check that each one resolves.
  return [...new Set([...derivedLinks, ...(CONTENT[id].related as ArticleId[])])];
}

export function getArticle(id: ArticleId, locale: Locale): Article {
  const { introduction, sections, question } = CONTENT[id];
  const { previousId, nextId } = getReadingPosition(id);
  return {
    ...getArticlePreview(id, locale),
    otherNames: isSubjectId(id) ? getGlossaryEntry(id, locale).otherNames : [],
    introduction,
    sections,
    question,
    facts: [...getEditorialFacts(id), ...buildCalculatedFacts(id, locale)],
    related: listRelatedIds(id).map((relatedId) => getArticlePreview(relatedId, locale)),
    previous: previousId && getArticlePreview(previousId, locale),
    next: nextId && getArticlePreview(nextId, locale),
  };
}
