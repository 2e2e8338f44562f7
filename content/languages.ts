import { ENGLISH } from './en';

/** Every language has the shape of English, so a missing string or file fails to compile. */
type LanguagePack = typeof ENGLISH;

export const LANGUAGES = { en: ENGLISH } satisfies Record<string, LanguagePack>;

export type Language = keyof typeof LANGUAGES;
export type Strings = LanguagePack['strings'];
export type ContentName = keyof LanguagePack['contentLoaders'];
export type Content = {
  [Name in ContentName]: Awaited<ReturnType<LanguagePack['contentLoaders'][Name]>>;
};

export const DEFAULT_LANGUAGE: Language = 'en';

export function loadContent<Name extends ContentName>(
  language: Language,
  name: Name,
): Promise<Content[Name]> {
  const loaders: { [Key in ContentName]: () => Promise<Content[Key]> } =
    LANGUAGES[language].contentLoaders;
  return loaders[name]();
}
