import type { Locale } from './locale';

/** A phone has no document. */
export function applyDocumentLanguage(_locale: Locale): void {}
