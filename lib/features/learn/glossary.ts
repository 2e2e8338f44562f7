import { DEFAULT_LANGUAGE, type Content } from '@/content/languages';
import { HOUSE_IDS, type ArticleId, type TermId } from '@/lib/features/glossary/term-ids';
import type { Locale } from '@/lib/platform/i18n/locale';
import { selectLocale } from '@/lib/platform/settings/select-locale';

import { getTermName } from './term-names';

type Glossary = Content['glossary'];

interface DefinitionContent {
  definition: string;
  /** Absent for a subject, whose article has the term's own id. */
  article?: string;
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

function createEntryBuilder(glossary: Glossary, locale: Locale): (id: TermId) => GlossaryEntry {
  const englishLocale = selectLocale({ language: DEFAULT_LANGUAGE, nameStyle: 'english' });
  const sanskritLocale = selectLocale({ language: DEFAULT_LANGUAGE, nameStyle: 'sanskrit' });
  // In another script, Latin transliterations serve only the search.
  const showsTransliterations = locale.script === 'latin';
  return (id) => {
    const content: DefinitionContent = glossary[id];
    const { definition, article = id, sanskrit, devanagari, aliases = [] } = content;
    const name = getTermName(id, locale);
    const englishName = getTermName(id, englishLocale);
    const transliterations = [getTermName(id, sanskritLocale), ...(sanskrit ? [sanskrit] : [])];
    const latinNames = showsTransliterations ? [englishName, ...transliterations] : [englishName];
    const otherNames = [...new Set([...latinNames, devanagari])]
      .filter((otherName) => otherName !== undefined)
      .filter((otherName) => otherName !== name);
    return {
      id,
      name,
      otherNames,
      aliases: showsTransliterations ? aliases : [...transliterations, ...aliases],
      definition,
      // JSON strings are not typed as ids; the content tests check that each one resolves.
      articleId: article as ArticleId,
    };
  };
}

export function getGlossaryEntry(id: TermId, glossary: Glossary, locale: Locale): GlossaryEntry {
  return createEntryBuilder(glossary, locale)(id);
}

/** Every entry in alphabetical order, with the twelve houses in sequence after "House". */
export function listGlossaryEntries(glossary: Glossary, locale: Locale): GlossaryEntry[] {
  const collator = new Intl.Collator(locale.language);
  const buildEntry = createEntryBuilder(glossary, locale);
  const houseEntries = HOUSE_IDS.map(buildEntry);
  return (Object.keys(glossary) as TermId[])
    .filter((id) => !houseEntries.some((entry) => entry.id === id))
    .map(buildEntry)
    .sort((first, second) => collator.compare(first.name, second.name))
    .flatMap((entry) => (entry.id === 'house' ? [entry, ...houseEntries] : [entry]));
}
