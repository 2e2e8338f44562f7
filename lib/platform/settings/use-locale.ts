import type { Locale } from '@/lib/platform/i18n/locale';

import { selectLocale } from './select-locale';
import { useSettings } from './settings-store';

export function useLocale(): Locale {
  return useSettings(selectLocale);
}

/** For actions that run outside React. A presenter takes its `Locale` as a parameter. */
export function getLocale(): Locale {
  return selectLocale(useSettings.getState());
}
