import conceptDefinitions from '@/content/en/learn/glossary/concepts.json';
import subjectDefinitions from '@/content/en/learn/glossary/subjects.json';
import {
  HOUSE_IDS,
  isSubjectId,
  TERM_IDS,
  type ArticleId,
  type TermId,
} from '@/lib/features/glossary/term-ids';
import { createAstrologyNames, type AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { i18n } from '@/lib/platform/i18n/i18n';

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

const NAME_STYLES = [createAstrologyNames('english'), createAstrologyNames('sanskrit')];

export function getGlossaryEntry(id: TermId, names: AstrologyNames): GlossaryEntry {
  const { definition, sanskrit, devanagari, aliases = [] } = DEFINITIONS[id];
  const name = getTermName(id, names);
  const catalogueNames = NAME_STYLES.map((style) => getTermName(id, style));
  const otherNames = [...catalogueNames, sanskrit, devanagari]
    .filter((otherName) => otherName !== undefined)
    .filter((otherName) => otherName !== name);
  // JSON strings are not typed as ids; the content tests check that each one resolves.
  const articleId = isSubjectId(id) ? id : (conceptDefinitions[id].article as ArticleId);
  return { id, name, otherNames, aliases, definition, articleId };
}

/** Every entry in alphabetical order, with the twelve houses in sequence after "House". */
export function listGlossaryEntries(names: AstrologyNames): GlossaryEntry[] {
  const collator = new Intl.Collator(i18n.language);
  const houseEntries = HOUSE_IDS.map((id) => getGlossaryEntry(id, names));
  return TERM_IDS.filter((id) => !houseEntries.some((entry) => entry.id === id))
    .map((id) => getGlossaryEntry(id, names))
    .sort((first, second) => collator.compare(first.name, second.name))
    .flatMap((entry) => (entry.id === 'house' ? [entry, ...houseEntries] : [entry]));
}
