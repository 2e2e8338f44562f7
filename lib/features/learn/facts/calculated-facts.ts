import { isSubjectId, type ArticleId } from '@/lib/features/glossary/term-ids';
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';

import { getSubject } from '../subjects';
import { buildBodyFacts } from './body-facts';
import { buildDashaFacts } from './dasha-facts';
import type { ArticleFact } from './fact';
import { GUIDE_FACT_BUILDERS } from './guide-facts';
import { buildHouseArticleFacts } from './house-facts';
import { buildNakshatraFacts, buildSignFacts } from './zodiac-facts';

/** An article's facts that are read from the tables of lib/domain/astrology. */
export function buildCalculatedFacts(id: ArticleId, names: AstrologyNames): ArticleFact[] {
  if (!isSubjectId(id)) return GUIDE_FACT_BUILDERS[id]?.(names) ?? [];

  const subject = getSubject(id);
  switch (subject.kind) {
    case 'sign':
      return buildSignFacts(subject.sign, names);
    case 'body':
      return buildBodyFacts(subject.body, names);
    case 'house':
      return buildHouseArticleFacts(subject.house, names);
    case 'nakshatra':
      return buildNakshatraFacts(subject.nakshatra, names);
    case 'dasha':
      return buildDashaFacts(subject.body, names);
  }
}
