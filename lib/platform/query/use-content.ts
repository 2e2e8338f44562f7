import type { UseQueryResult } from '@tanstack/react-query';

import type { Content, ContentName } from '@/content/languages';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { useLazyModule } from './use-lazy-module';

/** Long text in the current language. */
export function useContent<Name extends ContentName>(name: Name): UseQueryResult<Content[Name]> {
  const { language, loadContent } = useLocale();
  return useLazyModule(`${language}/${name}`, () => loadContent(name));
}
