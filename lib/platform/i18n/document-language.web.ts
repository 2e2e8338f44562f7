import type { Locale } from './locale';

/** Screen readers choose their voice, and fonts their letter forms, by the `lang` attribute. */
export function applyDocumentLanguage({ language, t }: Locale): void {
  document.documentElement.lang = language;
  document.title = t('app.name');
}
