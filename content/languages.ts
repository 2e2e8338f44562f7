import { ENGLISH } from './en';

type EnglishLoaders = typeof ENGLISH.contentLoaders;
type EnglishArticles = Awaited<ReturnType<EnglishLoaders['articles']>>;
/** The keys of `facts` are labels, which each language writes itself. */
type Articles = {
  [Id in keyof EnglishArticles]: Omit<EnglishArticles[Id], 'facts'> & {
    facts: Record<string, string>;
  };
};

/** Every language has the shape of English, so a missing string or file fails to compile. */
export type LanguagePack = Omit<typeof ENGLISH, 'contentLoaders'> & {
  contentLoaders: Omit<EnglishLoaders, 'articles'> & { articles: () => Promise<Articles> };
};

export type Script = 'latin' | 'devanagari';

interface LanguageEntry {
  /** In the language itself, so that its readers can find it from any other. */
  name: string;
  script: Script;
  loadPack: () => Promise<LanguagePack>;
}

export const LANGUAGE_CODES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGE_CODES)[number];

/** Always bundled: it is shown if another pack fails to load, and its names serve every search. */
export const DEFAULT_LANGUAGE: Language = 'en';
export const DEFAULT_PACK = ENGLISH;

export const LANGUAGES: Record<Language, LanguageEntry> = {
  en: { name: 'English', script: 'latin', loadPack: async () => ENGLISH },
  hi: { name: 'हिंदी', script: 'devanagari', loadPack: async () => (await import('./hi')).HINDI },
};

export type Strings = LanguagePack['strings'];
export type ContentName = keyof LanguagePack['contentLoaders'];
export type Content = {
  [Name in ContentName]: Awaited<ReturnType<LanguagePack['contentLoaders'][Name]>>;
};

export async function loadContent<Name extends ContentName>(
  language: Language,
  name: Name,
): Promise<Content[Name]> {
  const pack = await LANGUAGES[language].loadPack();
  const loaders: { [Key in ContentName]: () => Promise<Content[Key]> } = pack.contentLoaders;
  return loaders[name]();
}
