import { isSubjectId, type ArticleId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';

import { getSubject } from '../subjects';
import { buildBodyFacts } from './body-facts';
import { buildDashaFacts } from './dasha-facts';
import type { ArticleFact } from './fact';
import { GUIDE_FACT_BUILDERS } from './guide-facts';
import { buildHouseArticleFacts } from './house-facts';
import { buildNakshatraFacts, buildSignFacts } from './zodiac-facts';

/** An article's facts that are read from the tables of lib/domain/astrology. */
export function buildCalculatedFacts(id: ArticleId, locale: Locale): ArticleFact[] {
  if (!isSubjectId(id)) return GUIDE_FACT_BUILDERS[id]?.(locale) ?? [];

  const subject = getSubject(id);
  switch (subject.kind) {
    case 'sign':
      return buildSignFacts(subject.sign, locale);
    case 'body':
      return buildBodyFacts(subject.body, locale);
    case 'house':
      return buildHouseArticleFacts(subject.house, locale);
    case 'nakshatra':
      return buildNakshatraFacts(subject.nakshatra, locale);
    case 'dasha':
      return buildDashaFacts(subject.body, locale);
  }
}
