import conceptDefinitions from '@/content/en/learn/glossary/concepts.json';
import subjectDefinitions from '@/content/en/learn/glossary/subjects.json';
import {
  HOUSE_IDS,
  isSubjectId,
  TERM_IDS,
  type ArticleId,
  type TermId,
} from '@/lib/features/glossary/term-ids';
import { createAstrologyNames, NAME_STYLES } from '@/lib/platform/i18n/astrology-names';
import type { Locale } from '@/lib/platform/i18n/locale';

import { getTermName } from './term-names';

interface DefinitionContent {
  definition: string;
  /** Present only where the names catalogue has no Sanskrit name for the term. */
  sanskrit?: string;
  devanagari?: string;
  /** Regional names and spellings, for search only. */
  aliases?: string[];
}

export interface GlossaryEntry {
  id: TermId;
  name: string;
  /** The English, Sanskrit and Devanagari names that differ from `name`. */
  otherNames: string[];
  aliases: string[];
  definition: string;
  articleId: ArticleId;
}

const DEFINITIONS: Record<TermId, DefinitionContent> = {
  ...subjectDefinitions,
  ...conceptDefinitions,
};

export function getGlossaryEntry(id: TermId, locale: Locale): GlossaryEntry {
  const { definition, sanskrit, devanagari, aliases = [] } = DEFINITIONS[id];
  const name = getTermName(id, locale);
  const catalogueNames = NAME_STYLES.map((style) =>
    getTermName(id, { ...locale, names: createAstrologyNames(style, locale.t) }),
  );
  const otherNames = [...catalogueNames, sanskrit, devanagari]
    .filter((otherName) => otherName !== undefined)
    .filter((otherName) => otherName !== name);
  // JSON strings are not typed as ids; the content tests check that each one resolves.
  const articleId = isSubjectId(id) ? id : (conceptDefinitions[id].article as ArticleId);
  return { id, name, otherNames, aliases, definition, articleId };
}

/** Every entry in alphabetical order, with the twelve houses in sequence after "House". */
export function listGlossaryEntries(locale: Locale): GlossaryEntry[] {
  const collator = new Intl.Collator(locale.language);
  const houseEntries = HOUSE_IDS.map((id) => getGlossaryEntry(id, locale));
  return TERM_IDS.filter((id) => !houseEntries.some((entry) => entry.id === id))
    .map((id) => getGlossaryEntry(id, locale))
    .sort((first, second) => collator.compare(first.name, second.name))
    .flatMap((entry) => (entry.id === 'house' ? [entry, ...houseEntries] : [entry]));
}
